import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 4;

type Props = {children: ReactNode};

/** Magnifies and moves `children` during a pinch, and restores them afterwards. */
export default function PinchZoom({children}: Props): ReactElement {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onUpdate(event => scale.set(Math.min(MAX_SCALE, Math.max(1, event.scale))))
    .onFinalize(() => scale.set(withTiming(1)));
  const pan = Gesture.Pan()
    .minPointers(2)
    .averageTouches(true)
    .onUpdate(event => {
      offsetX.set(event.translationX);
      offsetY.set(event.translationY);
    })
    .onFinalize(() => {
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: offsetX.get()},
      {translateY: offsetY.get()},
      {scale: scale.get()},
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
