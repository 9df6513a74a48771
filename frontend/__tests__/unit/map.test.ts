import {COUNTRY_NAMES} from '@moonwake/contracts/countries';
import {expect, it} from 'vitest';

import worldMap from '@/constants/worldMap.generated.json';
import {listTopThemes, rankCountries} from '@/utils/mapRanking';
import {
  findNearestMarker,
  fitViewport,
  panViewport,
  projectPoint,
  zoomViewport,
} from '@/utils/mapViewport';

const FRAME = {width: 400, height: 300};
const VIEWPORT = {x: -200, y: -100, scale: 1};

function isInside({x, y}, {width, height}) {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

it('has a marker position on the map for every country', () => {
  const misplacedCodes = [...COUNTRY_NAMES.keys()].filter(
    code => !isInside(worldMap.positions[code], worldMap),
  );

  expect(misplacedCodes).toEqual([]);
});

it('fits distant markers into the frame', () => {
  const points = ['US', 'NZ', 'IS'].map(code => worldMap.positions[code]);

  const viewport = fitViewport(FRAME, points);

  expect(
    points.filter(point => !isInside(projectPoint(viewport, point), FRAME)),
  ).toEqual([]);
});

it('keeps the focus of a pinch in position', () => {
  const viewport = zoomViewport(VIEWPORT, FRAME, 2, {x: 100, y: 50});

  expect(projectPoint(viewport, {x: 300, y: 150})).toEqual({x: 100, y: 50});
});

it('stops zooming out when the whole map is visible', () => {
  expect(zoomViewport(VIEWPORT, FRAME, 0.01, {x: 0, y: 0})).toMatchObject({
    x: 0,
    scale: 0.4,
  });
});

it('stops panning at the edge of the map', () => {
  expect(panViewport(VIEWPORT, FRAME, {x: -5000, y: 5000})).toEqual({
    x: -600,
    y: 0,
    scale: 1,
  });
});

it('selects the nearest of two overlapping markers', () => {
  const markers = [{position: {x: 200, y: 100}}, {position: {x: 210, y: 100}}];

  expect(findNearestMarker(markers, VIEWPORT, {x: 7, y: 0}, 28)).toBe(
    markers[1],
  );
});

it('ranks a country without themes by its total', () => {
  const stats = [{country: 'MT', theme: null, count: 5, dreamCount: 5}];

  expect(rankCountries(stats, null)).toMatchObject([{name: 'Malta', count: 5}]);
  expect(listTopThemes(stats, 'MT')).toEqual([]);
});
