import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import Card from '@/components/common/Card';
import IconButton from '@/components/common/IconButton';
import {useMapViewport} from '@/hooks/map/useMapViewport';
import type {RankedCountry} from '@/utils/mapRanking';
import {findNearestMarker, type Size} from '@/utils/mapViewport';

import CountryMarker from './CountryMarker';
import CountryShapes from './CountryShapes';

const ZOOM_FACTOR = 1.8;
const TAP_RADIUS = 28;

type Props = {
  frame: Size;
  /** Ordered by count, so smaller markers are drawn on top. */
  countries: RankedCountry[];
  selectedCountry?: RankedCountry;
  onSelect: (countryCode?: string) => void;
};

export default function WorldMap({
  frame,
  countries,
  selectedCountry,
  onSelect,
}: Props): ReactElement {
  const {viewport, panAndPinchGesture, zoomMap, centreMap} = useMapViewport(
    frame,
    countries.map(({position}) => position),
  );

  const selectedPosition = selectedCountry?.position;
  const handleSelection = useEffectEvent(centreMap);
  useEffect(() => {
    if (selectedPosition) {
      handleSelection(selectedPosition);
    }
  }, [selectedPosition]);

  // The targets of neighbouring markers overlap, so a tap selects the nearest one.
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(point =>
      onSelect(
        findNearestMarker(countries, viewport.get(), point, TAP_RADIUS)?.code,
      ),
    );

  return (
    <>
      <GestureDetector gesture={Gesture.Race(panAndPinchGesture, tapGesture)}>
        <View
          accessible
          role="img"
          aria-label="World map. The list below has the same countries."
          collapsable={false}
          className="flex-1 overflow-hidden"
        >
          <CountryShapes viewport={viewport} />
          {countries.map(country => (
            <CountryMarker
              key={country.code}
              country={country}
              maxCount={countries[0]?.count ?? country.count}
              isSelected={country === selectedCountry}
              viewport={viewport}
            />
          ))}
        </View>
      </GestureDetector>
      <Card className="absolute bottom-2.5 left-2.5">
        <IconButton
          icon="add"
          label="Zoom in"
          size={22}
          onPress={() => zoomMap(ZOOM_FACTOR)}
        />
        <IconButton
          icon="remove"
          label="Zoom out"
          size={22}
          onPress={() => zoomMap(1 / ZOOM_FACTOR)}
        />
      </Card>
    </>
  );
}
