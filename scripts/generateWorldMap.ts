// Shapes: Natural Earth (public domain), through world-atlas. Marker positions:
// world-countries (ODbL 1.0), which also covers countries too small for a shape.
import {readFile, writeFile} from 'node:fs/promises';
import {geoPath, geoProjection} from 'd3-geo';
import {feature} from 'topojson-client';
import countries from 'world-countries';

type Topology = Parameters<typeof feature>[0];

const WIDTH = 1000;
const HEIGHT = 540;
const EQUATOR_Y = 320;
/** Antarctica is outside the map, so its marker is at this latitude. */
const MIN_MARKER_LATITUDE = -60;

// The Miller cylindrical projection.
const projection = geoProjection((longitude, latitude) => [
  longitude,
  1.25 * Math.log(Math.tan(Math.PI / 4 + 0.4 * latitude)),
])
  // Moves the edge to the Bering Strait, so that it does not divide Russia.
  .rotate([-11, 0])
  .scale(WIDTH / (2 * Math.PI))
  .translate([WIDTH / 2, EQUATOR_Y]);

function projectPosition([latitude, longitude]: [number, number]): {
  x: number;
  y: number;
} {
  const point = projection([
    longitude,
    Math.max(latitude, MIN_MARKER_LATITUDE),
  ]);
  if (!point) {
    throw new Error(
      `Cannot project latitude=${latitude} longitude=${longitude}`,
    );
  }
  return {x: Math.round(point[0]), y: Math.round(point[1])};
}

projection.clipExtent([
  [0, 0],
  [WIDTH, projectPosition([MIN_MARKER_LATITUDE, 0]).y],
]);

const topology = JSON.parse(
  await readFile(
    new URL(import.meta.resolve('world-atlas/countries-110m.json')),
    'utf8',
  ),
) as Topology;
if (!topology.objects.countries) {
  throw new Error('world-atlas has no object named countries');
}

const worldMap = {
  credit:
    'Shapes: Natural Earth, public domain. Positions: world-countries by Mohammed Le Doze, ODbL 1.0.',
  width: WIDTH,
  height: HEIGHT,
  path: geoPath(projection).digits(1)(
    feature(topology, topology.objects.countries),
  ),
  positions: Object.fromEntries(
    countries.map(({cca2, latlng}) => [cca2, projectPosition(latlng)]),
  ),
};

await writeFile(
  new URL('../frontend/constants/worldMap.generated.json', import.meta.url),
  `${JSON.stringify(worldMap)}\n`,
);
