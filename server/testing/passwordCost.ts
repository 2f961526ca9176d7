import type { Cost } from '../accounts/passwords';

/** A real hash takes a third of a second, which no test should spend idly. */
export const TRIVIAL_COST: Cost = { N: 16, r: 8, p: 1 };
