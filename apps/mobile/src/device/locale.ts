import type { DateOrder } from '@planner/shared';
import { getCalendars, getLocales } from 'expo-localization';

/** Found by seeing how the device writes one known date. */
export function deviceDateOrder(): DateOrder {
  const sample = new Date(2033, 10, 22).toLocaleDateString(getLocales()[0].languageTag);
  const [day, month, year] = [sample.indexOf('22'), sample.indexOf('11'), sample.indexOf('33')];
  if (year >= 0 && year < month) return 'ymd';
  return month >= 0 && month < day ? 'mdy' : 'dmy';
}

export const deviceTimeZone = () => getCalendars()[0].timeZone;
