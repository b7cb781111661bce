import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createMapboxMap } from './mapbox-map.js';

const mockCalls = [];
const mockSetCamera = jest.fn();

jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => false }));
jest.mock('@rnmapbox/maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    async setAccessToken(token) {
      await Promise.resolve();
      mockCalls.push(`token ${token}`);
    },
    setTelemetryEnabled: (isEnabled) => mockCalls.push(`telemetry ${isEnabled}`),
    MapView(props) {
      mockCalls.push('map');
      return <View testID="map" {...props} />;
    },
    Camera({ ref }) {
      useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
      return null;
    },
    MarkerView: (props) => <View testID="marker" {...props} />,
  };
});

beforeEach(() => {
  jest.useFakeTimers();
  mockCalls.length = 0;
  mockSetCamera.mockClear();
});

async function renderMap({ isStyleLoaded = true } = {}) {
  const MapboxMap = createMapboxMap({ accessToken: 'pk.test' });
  const props = {
    camera: { lat: 38, lon: -9, zoom: 12 },
    markers: [{ key: 'pin', lat: 38.5, lon: -9.5, element: <Text>Pin</Text> }],
    colorScheme: 'dark',
    bottomInset: 0,
    onCameraChange: jest.fn(),
    onLoadError: jest.fn(),
  };
  render(<MapboxMap {...props} />);
  const map = await screen.findByTestId('map');
  if (isStyleLoaded) fireEvent(map, 'didFinishLoadingStyle');
  mockSetCamera.mockClear();
  const setCamera = (camera) => screen.rerender(<MapboxMap {...props} camera={camera} />);
  return { ...props, map, setCamera };
}

test.each([undefined, '', 'sk.secret'])('there is no view for the token %p', (accessToken) => {
  expect(createMapboxMap({ accessToken })).toBeNull();
});

test('touches Mapbox only once the view is rendered', () => {
  createMapboxMap({ accessToken: 'pk.test' });
  expect(mockCalls).toEqual([]);
});

test('sets the token and turns telemetry off before the map exists', async () => {
  await renderMap();
  expect(mockCalls.slice(0, 3)).toEqual(['token pk.test', 'telemetry false', 'map']);
});

test('gives coordinates as longitude, then latitude', async () => {
  await renderMap();
  expect(screen.getByTestId('marker')).toHaveProp('coordinate', [-9.5, 38.5]);
});

test('moves to a new camera', async () => {
  const { setCamera } = await renderMap();
  setCamera({ lat: 1, lon: 2, zoom: 3 });
  expect(mockSetCamera).toHaveBeenCalledWith(
    expect.objectContaining({ centerCoordinate: [2, 1], zoomLevel: 3 }),
  );
});

test('reports where a gesture ends and does not move there again', async () => {
  const { map, onCameraChange, setCamera } = await renderMap();
  fireEvent(map, 'cameraChanged', { properties: { center: [5, 6], zoom: 7 } });
  fireEvent(map, 'cameraChanged', { properties: { center: [2, 1], zoom: 3 } });
  act(() => jest.runOnlyPendingTimers());
  expect(onCameraChange.mock.calls).toEqual([[{ lat: 1, lon: 2, zoom: 3 }]]);
  setCamera(onCameraChange.mock.calls[0][0]);
  expect(mockSetCamera).not.toHaveBeenCalled();
});

test('does not report the end of its own move as a gesture', async () => {
  const { map, onCameraChange } = await renderMap();
  fireEvent(map, 'cameraChanged', { properties: { center: [-9, 38], zoom: 12 } });
  act(() => jest.runOnlyPendingTimers());
  expect(onCameraChange).not.toHaveBeenCalled();
});

test('an error before the style has loaded is a load error', async () => {
  const { map, onLoadError } = await renderMap({ isStyleLoaded: false });
  fireEvent(map, 'mapLoadingError');
  expect(onLoadError).toHaveBeenCalled();
});

test('a style that never loads is a load error', async () => {
  const { onLoadError } = await renderMap({ isStyleLoaded: false });
  act(() => jest.runOnlyPendingTimers());
  expect(onLoadError).toHaveBeenCalled();
});

test('a missing tile on a loaded map is not a load error', async () => {
  const { map, onLoadError } = await renderMap();
  fireEvent(map, 'mapLoadingError');
  expect(onLoadError).not.toHaveBeenCalled();
});
