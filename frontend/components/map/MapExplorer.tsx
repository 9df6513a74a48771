import type BottomSheet from '@gorhom/bottom-sheet';
import type {MapStat} from '@moonwake/contracts/mapStats';
import {useIsFocused} from 'expo-router';
import {useMemo, useRef, useState, type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import Notice from '@/components/common/Notice';
import RequestErrorNotice from '@/components/common/RequestErrorNotice';
import SkeletonCards from '@/components/common/SkeletonCards';
import {useHardwareBack} from '@/hooks/useHardwareBack';
import {rankCountries} from '@/utils/mapRanking';
import type {Size} from '@/utils/mapViewport';

import CountryRanking from './CountryRanking';
import CountryThemes from './CountryThemes';
import MapSheet from './MapSheet';
import WorldMap from './WorldMap';

/** Fits a country's name and its five themes. */
const SHEET_HEIGHT = 246;
const MAX_SHEET_WINDOW_RATIO = 0.4;

type Props = {
  stats?: MapStat[];
  theme: string | null;
  error: Error | null;
  onRetry: () => void;
};

export default function MapExplorer({
  stats,
  theme,
  error,
  onRetry,
}: Props): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const [frame, setFrame] = useState<Size | null>(null);
  const [selectedCode, setSelectedCode] = useState<string>();
  const sheetHeight = Math.min(
    SHEET_HEIGHT,
    useWindowDimensions().height * MAX_SHEET_WINDOW_RATIO,
  );
  const countries = useMemo(
    () => rankCountries(stats ?? [], theme),
    [stats, theme],
  );
  const selectedCountry = countries.find(({code}) => code === selectedCode);
  const clearSelection = (): void => setSelectedCode(undefined);
  useHardwareBack(
    clearSelection,
    useIsFocused() && selectedCountry !== undefined,
  );

  function handleSelect(countryCode?: string): void {
    setSelectedCode(countryCode);
    sheetRef.current?.collapse();
  }

  function handleLayout({width, height}: Size): void {
    // An inactive tab can be laid out with no size.
    if (width > 0 && height > 0) {
      setFrame({width, height});
    }
  }

  return (
    <View className="mt-1 flex-1">
      <View
        testID="map-frame"
        className="flex-1"
        style={{marginBottom: sheetHeight}}
        onLayout={event => handleLayout(event.nativeEvent.layout)}
      >
        {frame && (
          <WorldMap
            // The map is fitted to the markers again once there are some.
            key={String(countries.length > 0)}
            frame={frame}
            countries={countries}
            selectedCountry={selectedCountry}
            onSelect={handleSelect}
          />
        )}
      </View>
      <MapSheet
        sheetRef={sheetRef}
        collapsedHeight={sheetHeight}
        contentKey={selectedCountry?.code}
      >
        {!stats &&
          (error ? (
            <RequestErrorNotice error={error} onRetry={onRetry} />
          ) : (
            <SkeletonCards cardCount={1} />
          ))}
        {stats && selectedCountry && (
          <CountryThemes
            country={selectedCountry}
            stats={stats}
            onClose={clearSelection}
          />
        )}
        {stats && !selectedCountry && (
          <>
            {error && (
              <Notice
                title="Showing the last map we loaded"
                actions={[{label: 'Try again', onPress: onRetry}]}
              />
            )}
            <CountryRanking
              countries={countries}
              theme={theme}
              onSelect={handleSelect}
            />
          </>
        )}
      </MapSheet>
    </View>
  );
}
