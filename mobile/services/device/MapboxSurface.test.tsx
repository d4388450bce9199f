import Mapbox from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import '@/locales';
import { MapboxSurface, startMapbox } from './MapboxSurface';
import { MapEngine } from './MapEngine';

const mockSetCamera = jest.fn();
jest.mock('@rnmapbox/maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function Camera({ ref }) {
    useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
  }
  return {
    Camera,
    MapView: (props) => <View testID="mapbox" {...props} />,
    MarkerView: (props) => <View testID="marker" {...props} />,
    setAccessToken: jest.fn(async () => {}),
    setTelemetryEnabled: jest.fn(),
  };
});

const props = {
  camera: { lat: 35.7, lng: 139.6, zoom: 12 },
  markers: [{ key: 'a', lat: 35.71, lng: 139.61, view: <Text>pin</Text> }],
  onMoved: jest.fn(),
  fallback: <Text>plain ground</Text>,
};

it('never starts Mapbox when there are no streets to draw', async () => {
  await render(<MapEngine {...props} streets={false} />);
  expect(screen.getByText('plain ground')).toBeTruthy();
  expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
});

it('turns telemetry off, once the token is set', async () => {
  const started = startMapbox('token');
  expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
  await started;
  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

it("reports the user's moves, and follows the app's without reporting them", async () => {
  jest.useFakeTimers();
  const moveTo = async (center, isGestureActive) => {
    const state = { properties: { center, zoom: 13 }, gestures: { isGestureActive } };
    await fireEvent(screen.getByTestId('mapbox'), 'cameraChanged', state);
    await act(() => jest.runOnlyPendingTimers());
  };
  await render(<MapboxSurface {...props} />);
  expect(screen.getByTestId('marker').props.coordinate).toEqual([139.61, 35.71]);
  await moveTo([139.5, 35.5], true);
  expect(props.onMoved.mock.calls).toEqual([[{ lat: 35.5, lng: 139.5, zoom: 13 }]]);
  await screen.rerender(<MapboxSurface {...props} camera={props.onMoved.mock.lastCall[0]} />);
  expect(mockSetCamera).not.toHaveBeenCalled();

  await screen.rerender(<MapboxSurface {...props} camera={{ lat: 36, lng: 140, zoom: 15 }} />);
  expect(mockSetCamera.mock.lastCall).toMatchObject([
    { centerCoordinate: [140, 36], zoomLevel: 15 },
  ]);
  await moveTo([139.9, 35.9], false);
  expect(props.onMoved).toHaveBeenCalledTimes(1);
  jest.useRealTimers();
});

it('falls back to the plain ground when the style is refused', async () => {
  await render(<MapboxSurface {...props} />);
  await fireEvent(screen.getByTestId('mapbox'), 'mapLoadingError');
  expect(screen.getByText('plain ground')).toBeTruthy();
});
