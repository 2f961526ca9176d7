import { directoryOfCountries } from '@/core/calls/countries';

import countries from './countries.json';

/**
 * The start of the SHA-256 of the table, as JSON. A run's record names the table
 * by it, so the table is never changed in place.
 */
export const COUNTRY_TABLE_ID = 'd921b70f';

export const countryDirectory = directoryOfCountries(countries.table);
