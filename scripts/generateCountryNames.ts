// Codes come from world-countries; names come from Unicode CLDR through Intl.
import {writeFile} from 'node:fs/promises';
import countries from 'world-countries';

const displayNames = new Intl.DisplayNames('en', {type: 'region'});

const entries = countries
  .map(({cca2, name}) => [cca2, displayNames.of(cca2) ?? name.common] as const)
  .sort(([, firstName], [, secondName]) =>
    firstName.localeCompare(secondName, 'en'),
  );

await writeFile(
  new URL('../contracts/src/countryNames.generated.json', import.meta.url),
  `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
);
