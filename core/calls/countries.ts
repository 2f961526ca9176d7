import type { Facts, FactSource } from '@/core/calls/directory';

import { districtOfState, isDistrict } from './districts';
import { homeCallOf, isCall } from './shape';

/**
 * Each key is a CQ zone and a country, followed in the US and Canada by the
 * letters of its districts, as in `4 K W`. Its value lists the prefixes that are
 * there, and the whole calls, each after a `=`, that are there despite their prefix.
 */
export type CountryTable = Readonly<Record<string, string>>;

/** The last digit of a call's prefix, and whatever follows it. */
const DISTRICT_DIGIT = /(\d)[A-Z]*$/;
const US_CALL = /^(?:A[A-L]|[KNW])/;
/** Guantanamo Bay has only the KG4 calls with two more letters. */
const MAINLAND_KG4 = /^KG4(?:[A-Z]|[A-Z]{3})$/;
/** These say how a station works, as `/P` and `/QRP` do, and not where. */
const NO_PLACE = /^(?:[A-Z]|AM|MM|LH|YL|AG|AE|[A-Z]{3,}|\d{2,}|)$/;

/** The texts whose prefix may tell where a portable call is, likeliest first. */
function whereabouts(call: string): string[] {
  const parts = call
    .split('/')
    .filter((part, i) => i === 0 || !NO_PLACE.test(part));
  const home = homeCallOf(parts.filter(isCall).join('/'));
  const away = parts.find((part) => part !== home);
  if (!away) return [home];
  const isUs = US_CALL.test(home);
  if (/^\d$/.test(away)) {
    return [isUs ? `W${away}` : home.replace(/\d(?=[A-Z]*$)/, away), home];
  }
  // After a US call, NC is North Carolina, and OH is not Finland.
  const district = isUs && away !== parts[0] && districtOfState(away);
  return [district || away, home];
}

/** Gives the zone and country of any call that the table knows, and its district if any. */
export function factsOfCountries(table: CountryTable): FactSource {
  const places = new Map<string, string[]>();
  for (const [place, keys] of Object.entries(table)) {
    const fields = place.split(' ');
    for (const key of keys.split(' ')) places.set(key, fields);
  }

  function byPrefix(text: string): string[] | undefined {
    const call = MAINLAND_KG4.test(text) ? 'W4' : text;
    for (let length = call.length; length > 0; length--) {
      const place = places.get(call.slice(0, length));
      if (place) return place;
    }
  }

  return (call): Facts => {
    const listed = places.get(`=${call}`);
    for (const text of call.includes('/') ? whereabouts(call) : [call]) {
      const [zone, country, letters] =
        listed ?? places.get(`=${text}`) ?? byPrefix(text) ?? [];
      if (!zone) continue;
      if (!letters) return { zone, country };
      const numbered = letters + DISTRICT_DIGIT.exec(text)?.[1];
      return { zone, country, district: [numbered, letters].find(isDistrict) };
    }
    return {};
  };
}
