import { factsOfCountries } from '@/core/calls/countries';

import countries from './countries.json';

/**
 * The start of the SHA-256 of the table, as JSON. A run's list id says by it
 * which table its zones came from.
 */
export const COUNTRY_TABLE_ID = 'e6b12afd';

export const countryFacts = factsOfCountries(countries.table);
