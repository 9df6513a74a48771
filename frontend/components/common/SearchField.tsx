import type {ReactElement} from 'react';

import TextField from './TextField';

type Props = {
  label: string;
  query: string;
  autoFocus?: boolean;
  onChangeQuery: (query: string) => void;
};

export default function SearchField({
  label,
  query,
  autoFocus,
  onChangeQuery,
}: Props): ReactElement {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={query}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      returnKeyType="search"
      onChangeText={onChangeQuery}
    />
  );
}
