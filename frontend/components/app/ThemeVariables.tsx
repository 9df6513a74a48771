import {vars} from 'nativewind';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {useTheme} from '@/hooks/useTheme';

type Props = {children: ReactNode};

/** Defines the CSS variables that the colour classes read. */
export default function ThemeVariables({children}: Props): ReactElement {
  const {colors} = useTheme();
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(colors).map(([name, value]) => [
            `--color-${name}`,
            value,
          ]),
        ),
      ),
    [colors],
  );
  return (
    <View style={variables} className="flex-1">
      {children}
    </View>
  );
}
