import '../../../../test/support/googleMapsModule';

import { act, render, screen } from '@testing-library/react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';

import { GoogleMapView } from './GoogleMapView';

const VERONA = { lat: 45.4384, lng: 10.9916 };
const LAZISE = { lat: 45.5057, lng: 10.7326 };
const CAMERA = { center: VERONA, zoom: 10 };
const STOP = {
  id: 'stop',
  kind: 'stop',
  pinText: '1',
  coordinate: LAZISE,
  accessibilityLabel: 'Lazise',
};
const LINE = { id: 'route', coordinates: [VERONA, LAZISE], color: 'primary', width: 5, zIndex: 1 };

const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera').mockReturnValue(undefined);
const getCamera = jest
  .spyOn(MapView.prototype, 'getCamera')
  .mockResolvedValue({ center: { latitude: 45.5, longitude: 10.7 }, zoom: 12 });

function createMap(props = {}) {
  return (
    <GoogleMapView
      camera={CAMERA}
      markers={[]}
      lines={[]}
      topInset={100}
      bottomInset={400}
      onGestureEnd={jest.fn()}
      {...props}
    />
  );
}

function getLibraryProps(Component) {
  return screen.UNSAFE_getByType(Component).props;
}

async function emitNativeEvent(handlerName, nativeEvent = {}) {
  await act(async () => screen.root.props[handlerName]({ nativeEvent }));
}

function waitForCameraCommand() {
  act(() => jest.advanceTimersByTime(50));
}

async function renderReadyMap(props) {
  render(createMap(props));
  await emitNativeEvent('onMapReady');
  waitForCameraCommand();
  animateCamera.mockClear();
}

afterEach(() => animateCamera.mockClear());

it('uses the Google provider', () => {
  render(createMap());

  expect(getLibraryProps(MapView).provider).toBe('google');
});

it("pads the map by the insets, which keeps Google's logo above the sheet", () => {
  render(createMap());

  expect(getLibraryProps(MapView).mapPadding).toEqual({ top: 100, right: 0, bottom: 400, left: 0 });
});

it('sends no camera command before the map is ready', () => {
  render(createMap());
  waitForCameraCommand();

  expect(animateCamera).not.toHaveBeenCalled();
});

it('animates to a new camera', async () => {
  await renderReadyMap();

  screen.rerender(createMap({ camera: { center: LAZISE, zoom: 12 } }));
  waitForCameraCommand();

  expect(animateCamera).toHaveBeenCalledWith(
    { center: { latitude: 45.5057, longitude: 10.7326 }, zoom: 12, heading: 0, pitch: 0 },
    { duration: 350 }
  );
});

it('sends no camera command in the frame that changes the padding', async () => {
  await renderReadyMap();

  screen.rerender(createMap({ bottomInset: 500 }));
  act(() => jest.advanceTimersByTime(17));

  expect(animateCamera).not.toHaveBeenCalled();
});

it('repeats the camera command when the map is ready again', async () => {
  await renderReadyMap();

  await emitNativeEvent('onMapReady');
  waitForCameraCommand();

  expect(animateCamera).toHaveBeenCalledTimes(1);
});

it('does not move when only the lines change', async () => {
  await renderReadyMap();

  screen.rerender(createMap({ lines: [LINE] }));
  waitForCameraCommand();

  expect(animateCamera).not.toHaveBeenCalled();
});

it('passes unchanged coordinates as the same array', async () => {
  await renderReadyMap({ lines: [LINE] });
  const { coordinates } = getLibraryProps(Polyline);

  screen.rerender(createMap({ lines: [{ ...LINE }] }));

  expect(getLibraryProps(Polyline).coordinates).toBe(coordinates);
});

it('calls the action of a tapped line', async () => {
  const action = { accessibilityLabel: 'Show route 2', onPress: jest.fn() };
  await renderReadyMap({ lines: [{ ...LINE, action }] });

  getLibraryProps(Polyline).onPress({ nativeEvent: { action: 'polyline-press' } });

  expect(getLibraryProps(Polyline).tappable).toBe(true);
  expect(action.onPress).toHaveBeenCalledTimes(1);
});

it('anchors a pin at its tip', async () => {
  await renderReadyMap({ markers: [STOP] });

  expect(getLibraryProps(Marker)).toMatchObject({
    coordinate: { latitude: 45.5057, longitude: 10.7326 },
    anchor: { x: 0.5, y: 1 },
  });
});

it("stops tracking a marker's view after 1 s", async () => {
  await renderReadyMap({ markers: [STOP] });

  act(() => jest.advanceTimersByTime(1000));

  expect(getLibraryProps(Marker).tracksViewChanges).toBe(false);
});

it('draws a pin again when its number changes', async () => {
  await renderReadyMap({ markers: [STOP] });
  act(() => jest.advanceTimersByTime(1000));

  screen.rerender(createMap({ markers: [{ ...STOP, pinText: '2' }] }));

  expect(getLibraryProps(Marker).tracksViewChanges).toBe(true);
});

it.each([
  { isGesture: true, expectedCalls: [[{ lat: 45.5, lng: 10.7 }]] },
  { isGesture: false, expectedCalls: [] },
])(
  'reports the centre only after a gesture (isGesture $isGesture)',
  async ({ isGesture, expectedCalls }) => {
    const onGestureEnd = jest.fn();
    await renderReadyMap({ onGestureEnd });

    await emitNativeEvent('onRegionChangeComplete', { region: {}, isGesture });

    expect(onGestureEnd.mock.calls).toEqual(expectedCalls);
  }
);

it('reports no gesture when the native map no longer exists', async () => {
  const onGestureEnd = jest.fn();
  await renderReadyMap({ onGestureEnd });
  getCamera.mockRejectedValueOnce(new Error('map view is null'));

  await getLibraryProps(MapView).onRegionChangeComplete({}, { isGesture: true });

  expect(onGestureEnd).not.toHaveBeenCalled();
});
