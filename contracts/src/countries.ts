import countryNames from './countryNames.generated.json';

/** English names by ISO 3166-1 alpha-2 code, in alphabetical order of name. */
export const COUNTRY_NAMES: ReadonlyMap<string, string> = new Map(
  Object.entries(countryNames),
);
