import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import {
  fitViewport,
  panViewport,
  projectPoint,
  zoomViewport,
  type Point,
  type Size,
  type Viewport,
} from '@/utils/mapViewport';

const TIMING_CONFIG = {duration: 200};

type MapViewport = {
  viewport: SharedValue<Viewport>;
  panAndPinchGesture: ComposedGesture;
  zoomMap: (factor: number) => void;
  centreMap: (mapPoint: Point) => void;
};

export function useMapViewport(
  frame: Size,
  initialPoints: Point[],
): MapViewport {
  const viewport = useSharedValue(fitViewport(frame, initialPoints));
  const centre = {x: frame.width / 2, y: frame.height / 2};

  const panGesture = Gesture.Pan()
    .averageTouches(true)
    .onChange(({changeX, changeY}) => {
      viewport.set(
        panViewport(viewport.get(), frame, {x: changeX, y: changeY}),
      );
    });
  const pinchGesture = Gesture.Pinch().onChange(
    ({scaleChange, focalX, focalY}) => {
      viewport.set(
        zoomViewport(viewport.get(), frame, scaleChange, {
          x: focalX,
          y: focalY,
        }),
      );
    },
  );

  function animateViewport(target: Viewport): void {
    viewport.set(withTiming(target, TIMING_CONFIG));
  }

  return {
    viewport,
    panAndPinchGesture: Gesture.Simultaneous(panGesture, pinchGesture),
    zoomMap: factor =>
      animateViewport(zoomViewport(viewport.get(), frame, factor, centre)),
    centreMap(mapPoint) {
      const {x, y} = projectPoint(viewport.get(), mapPoint);
      animateViewport(
        panViewport(viewport.get(), frame, {x: centre.x - x, y: centre.y - y}),
      );
    },
  };
}
