import { PITCH_HZ } from '@/constants/rules';
import { space } from '@/theme/look';

/** With Run's own margin, this keeps a drag clear of Android's Back gesture. */
export const INSET = space(7);

const BAND_HZ = PITCH_HZ.max - PITCH_HZ.min;

/** So many hertz as a share of the band's width. */
export const acrossBand = (hz: number): `${number}%` =>
  `${(100 * hz) / BAND_HZ}%`;

/** The hertz that lie within this share of the band's width. */
export const hzAcross = (share: number): number => share * BAND_HZ;
