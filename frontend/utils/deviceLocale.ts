// Hermes implements Intl only in part, so these come from expo-localization.
import {COUNTRY_NAMES} from '@moonwake/contracts/countries';
import type {Day} from 'date-fns';
import {getCalendars, getLocales} from 'expo-localization';

const MONDAY = 1;

export function getDeviceCountry(): string | null {
  const regionCode = getLocales()[0]?.regionCode;
  return regionCode && COUNTRY_NAMES.has(regionCode) ? regionCode : null;
}

export function getFirstWeekday(): Day {
  // Sunday is 1 in expo-localization and 0 in date-fns.
  const firstWeekday = getCalendars()[0]?.firstWeekday;
  return firstWeekday ? ((firstWeekday - 1) as Day) : MONDAY;
}
