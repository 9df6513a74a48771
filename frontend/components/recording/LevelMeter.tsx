import {useEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';

import {METER_BAR_COUNT, METER_INTERVAL_MS} from '@/constants/recording';
import {useAccount} from '@/hooks/useAccount';

import LevelBar from './LevelBar';

/** Levels go to the UI thread through a shared value, so nothing re-renders. */
export default function LevelMeter(): ReactElement {
  const {meterStore} = useAccount();
  const levels = useSharedValue([...meterStore.getState().levels]);

  useEffect(
    () =>
      meterStore.subscribe(state => {
        levels.set(
          withTiming([...state.levels], {
            duration: METER_INTERVAL_MS,
            easing: Easing.linear,
          }),
        );
      }),
    [levels, meterStore],
  );

  return (
    <View
      accessible
      role="img"
      aria-label="Microphone level"
      className="h-32 min-h-12 w-full shrink flex-row justify-between px-2"
    >
      {Array.from({length: METER_BAR_COUNT}, (_, index) => (
        <LevelBar key={index} index={index} levels={levels} />
      ))}
    </View>
  );
}
