import { PITCH_HZ } from '@/constants/rules';

const BAND_HZ = PITCH_HZ.max - PITCH_HZ.min;

/** So many hertz as a share of the band's width. */
export const acrossBand = (hz: number): `${number}%` =>
  `${(100 * hz) / BAND_HZ}%`;

/** The hertz that lie within this share of the band's width. */
export const hzAcross = (share: number): number => share * BAND_HZ;
