import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { DeliveryMap } from './DeliveryMap';

const mockCommands = { animateToRegion: jest.fn(), animateMarkerToCoordinate: jest.fn() };

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const createComponent =
    testID =>
    ({ ref, ...props }) => {
      useImperativeHandle(ref, () => mockCommands);
      return <View testID={testID} {...props} />;
    };
  return {
    __esModule: true,
    default: createComponent('map'),
    Marker: createComponent('marker'),
    Polyline: createComponent('route'),
    Circle: createComponent('circle'),
  };
});

const START = { lat: 33.585, lng: -7.633 };
const END = { lat: 33.59, lng: -7.62 };
const END_LAT_LNG = { latitude: 33.59, longitude: -7.62 };

function createMap({ center = START, ...props } = {}) {
  return (
    <DeliveryMap
      accessibilityLabel="Map"
      camera={{ type: 'center', coordinate: { ...center }, spanKm: 1 }}
      {...props}
    />
  );
}

async function renderReadyMap(props) {
  await render(createMap(props));
  await fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { height: 600 } } });
  await fireEvent(screen.getByTestId('map'), 'mapReady');
  jest.clearAllMocks();
}

test('leaves the camera alone when a render repeats its values', async () => {
  await renderReadyMap();

  await screen.rerender(createMap());

  expect(mockCommands.animateToRegion).not.toHaveBeenCalled();
});

test('moves the camera when its values change', async () => {
  await renderReadyMap();

  await screen.rerender(createMap({ center: END }));

  expect(mockCommands.animateToRegion.mock.lastCall[0]).toMatchObject(END_LAT_LNG);
});

test('reports the centre after a touch', async () => {
  const onCenterChange = jest.fn();
  await renderReadyMap({ onCenterChange });

  await fireEvent(screen.getByRole('img', { name: 'Map' }), 'touchStart');
  await fireEvent(screen.getByTestId('map'), 'regionChangeComplete', END_LAT_LNG, {});

  expect(onCenterChange).toHaveBeenCalledWith(END);
});

test('does not report its own camera move', async () => {
  const onCenterChange = jest.fn();
  await renderReadyMap({ onCenterChange });

  await fireEvent(screen.getByTestId('map'), 'regionChangeComplete', END_LAT_LNG, {});

  expect(onCenterChange).not.toHaveBeenCalled();
});

test('draws the current leg solid and the other dotted', async () => {
  const leg = { from: START, to: END };
  await renderReadyMap({
    routes: [
      { ...leg, id: 'pickup', isCurrentLeg: true },
      { ...leg, id: 'drop', isCurrentLeg: false },
    ],
  });

  expect(screen.getAllByTestId('route').map(({ props }) => props.lineDashPattern)).toEqual([
    undefined,
    expect.any(Array),
  ]);
});

test('animates a marker before it takes its new coordinate', async () => {
  jest.useFakeTimers();
  const courier = { id: 'courier', content: <Text>Courier</Text> };
  await renderReadyMap({ markers: [{ ...courier, coordinate: START }] });

  await screen.rerender(createMap({ markers: [{ ...courier, coordinate: END }] }));

  expect(mockCommands.animateMarkerToCoordinate).toHaveBeenCalledWith(END_LAT_LNG, 1000);
  expect(screen.getByTestId('marker').props.coordinate).not.toEqual(END_LAT_LNG);
  await act(() => jest.advanceTimersByTime(1000));
  expect(screen.getByTestId('marker').props.coordinate).toEqual(END_LAT_LNG);
  jest.useRealTimers();
});
