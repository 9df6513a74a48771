import {COUNTRY_NAMES} from '@moonwake/contracts/countries';
import {useState, type ReactElement} from 'react';

import Field from '@/components/common/Field';
import FullScreenModal from '@/components/common/FullScreenModal';
import Icon from '@/components/common/Icon';
import NavigationBar from '@/components/common/NavigationBar';
import Screen from '@/components/common/Screen';
import SearchableOptions from '@/components/common/SearchableOptions';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';

const ALTERNATIVE_NAMES: Record<string, string> = {
  AE: 'UAE',
  CI: 'Ivory Coast',
  CZ: 'Czech Republic',
  GB: 'UK Great Britain England Scotland Wales Northern Ireland',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA of America',
};

const COUNTRY_OPTIONS = Array.from(COUNTRY_NAMES, ([value, label]) => ({
  value,
  label,
  keywords: ALTERNATIVE_NAMES[value],
}));

type Props = {
  country: string | null;
  error?: string;
  onChange: (country: string) => void;
};

export default function CountryField({
  country,
  error,
  onChange,
}: Props): ReactElement {
  const [isListOpen, setIsListOpen] = useState(false);
  const countryName = COUNTRY_NAMES.get(country ?? '') ?? 'Choose a country';
  const closeList = (): void => setIsListOpen(false);

  function handleSelect(selectedCountry: string): void {
    onChange(selectedCountry);
    closeList();
  }

  return (
    <Field label="Country" error={error}>
      <Touchable
        aria-label={`Country, ${countryName}`}
        className="min-h-[52px] flex-row items-center gap-2 rounded-card border border-outlineVariant bg-surface px-4"
        onPress={() => setIsListOpen(true)}
      >
        <Text
          variant="dream"
          color={country ? 'onSurface' : 'onSurfaceVariant'}
          className="flex-1"
        >
          {countryName}
        </Text>
        <Icon name="chevron-down" size={18} color="onSurfaceVariant" />
      </Touchable>
      {isListOpen && (
        <FullScreenModal onDismiss={closeList}>
          <Screen>
            <NavigationBar leadingAction="close" onLeave={closeList} />
            <SearchableOptions
              title="Your country"
              searchLabel="Search countries"
              options={COUNTRY_OPTIONS}
              selectedValue={country}
              onSelect={handleSelect}
            />
          </Screen>
        </FullScreenModal>
      )}
    </Field>
  );
}
