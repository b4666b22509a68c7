import { getCameraRegion, getMapPadding } from './mapGeometry';

const MAARIF = { lat: 33.585, lng: -7.633 };

test('spans the same distance on both axes around a centre', () => {
  const region = getCameraRegion({ type: 'center', coordinate: MAARIF, spanKm: 2 });

  expect(region.latitudeDelta).toBeCloseTo(0.018, 4);
  expect(region.longitudeDelta).toBeCloseTo(0.0216, 4);
});

test('fits all coordinates with a margin', () => {
  const region = getCameraRegion({
    type: 'fit',
    coordinates: [MAARIF, { lat: 33.605, lng: -7.593 }],
  });

  expect(region).toEqual({
    latitude: expect.closeTo(33.595, 5),
    longitude: expect.closeTo(-7.613, 5),
    latitudeDelta: expect.closeTo(0.03, 5),
    longitudeDelta: expect.closeTo(0.06, 5),
  });
});

test('shows 500 m around a single coordinate', () => {
  expect(getCameraRegion({ type: 'fit', coordinates: [MAARIF] }).latitudeDelta).toBeCloseTo(
    0.0045,
    4,
  );
});

test('has no region when there is nothing to fit', () => {
  expect(getCameraRegion({ type: 'fit', coordinates: [] })).toBeUndefined();
});

test.each([
  [800, { top: 100, bottom: 400 }],
  [250, { top: 40, bottom: 160 }],
  [0, { top: 0, bottom: 0 }],
])('leaves part of a map %i dp high free of padding', (mapHeight, expectedPadding) => {
  expect(getMapPadding({ top: 100, bottom: 400 }, mapHeight)).toMatchObject(expectedPadding);
});
