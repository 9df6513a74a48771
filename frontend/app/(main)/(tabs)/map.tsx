import {useState, type ReactElement} from 'react';

import Screen from '@/components/common/Screen';
import TabHeader from '@/components/common/TabHeader';
import MapExplorer from '@/components/map/MapExplorer';
import ThemeFilter from '@/components/map/ThemeFilter';
import {useMapStats} from '@/hooks/map/useMapStats';
import {rankThemes} from '@/utils/mapRanking';

export default function MapRoute(): ReactElement {
  const {stats, error, reloadStats} = useMapStats();
  const [chosenTheme, setChosenTheme] = useState<string | null>(null);
  const themes = rankThemes(stats ?? []).map(({label}) => label);
  // A reload can remove the chosen theme.
  const theme = themes.find(name => name === chosenTheme) ?? null;
  return (
    <Screen>
      <TabHeader title="This week’s dreams" />
      <ThemeFilter
        themes={themes}
        selectedTheme={theme}
        onSelect={setChosenTheme}
      />
      <MapExplorer
        stats={stats}
        theme={theme}
        error={error}
        onRetry={reloadStats}
      />
    </Screen>
  );
}
