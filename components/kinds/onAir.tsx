import { pileup } from './pileup';
import type { KindView } from './view';

export const onAir: KindView = { ...pileup, Cards: undefined };
