// The functions marked as worklets run on the UI thread during a gesture.
import worldMap from '@/constants/worldMap.generated.json';

const {width: MAP_WIDTH, height: MAP_HEIGHT} = worldMap;
/** Android rasterises the SVG once, so a higher scale blurs it. */
const MAX_SCALE = 2;
/** In map units, around the outermost markers. */
const FIT_MARGIN = 60;
const MAX_FIT_SCALE = 0.8;

export type Point = {x: number; y: number};
export type Size = {width: number; height: number};
/** The map point `p` is drawn at `(x, y) + p * scale` in the frame. */
export type Viewport = Point & {scale: number};

function clampOffset(
  offset: number,
  frameLength: number,
  mapLength: number,
): number {
  'worklet';
  const slack = frameLength - mapLength;
  return slack >= 0 ? slack / 2 : Math.min(0, Math.max(slack, offset));
}

/** Keeps the map over the frame, or centres it along an axis where it is smaller. */
export function panViewport(
  {x, y, scale}: Viewport,
  frame: Size,
  change: Point,
): Viewport {
  'worklet';
  return {
    scale,
    x: clampOffset(x + change.x, frame.width, MAP_WIDTH * scale),
    y: clampOffset(y + change.y, frame.height, MAP_HEIGHT * scale),
  };
}

/** The map point under `focus` stays there, unless an edge of the map prevents it. */
export function zoomViewport(
  viewport: Viewport,
  frame: Size,
  factor: number,
  focus: Point,
): Viewport {
  'worklet';
  const minScale = Math.min(frame.width / MAP_WIDTH, frame.height / MAP_HEIGHT);
  const scale = Math.min(
    MAX_SCALE,
    Math.max(minScale, viewport.scale * factor),
  );
  const growth = scale / viewport.scale - 1;
  return panViewport({...viewport, scale}, frame, {
    x: (viewport.x - focus.x) * growth,
    y: (viewport.y - focus.y) * growth,
  });
}

export function projectPoint({x, y, scale}: Viewport, point: Point): Point {
  'worklet';
  return {x: x + point.x * scale, y: y + point.y * scale};
}

/** Returns a viewport that shows every point, or the whole map if there are none. */
export function fitViewport(frame: Size, points: Point[]): Viewport {
  function measureAxis(
    axis: keyof Point,
    mapLength: number,
  ): {centre: number; length: number} {
    const values =
      points.length > 0 ? points.map(point => point[axis]) : [0, mapLength];
    const start = Math.max(0, Math.min(...values) - FIT_MARGIN);
    const end = Math.min(mapLength, Math.max(...values) + FIT_MARGIN);
    return {centre: (start + end) / 2, length: end - start};
  }
  const horizontal = measureAxis('x', MAP_WIDTH);
  const vertical = measureAxis('y', MAP_HEIGHT);
  const scale = Math.min(
    MAX_FIT_SCALE,
    frame.width / horizontal.length,
    frame.height / vertical.length,
  );
  return panViewport({x: frame.width / 2, y: frame.height / 2, scale}, frame, {
    x: -horizontal.centre * scale,
    y: -vertical.centre * scale,
  });
}

/** Returns the marker that is drawn nearest to `point`, within `maxDistance`. */
export function findNearestMarker<Marker extends {position: Point}>(
  markers: Marker[],
  viewport: Viewport,
  point: Point,
  maxDistance: number,
): Marker | undefined {
  return markers
    .map(marker => {
      const {x, y} = projectPoint(viewport, marker.position);
      return {marker, distance: Math.hypot(x - point.x, y - point.y)};
    })
    .filter(({distance}) => distance <= maxDistance)
    .sort((first, second) => first.distance - second.distance)[0]?.marker;
}
