import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { useState } from 'react';
import { Platform } from 'react-native';
import { PlayScreen } from '@/features/play/play-screen';
import { buildPage } from '@/tests/builders';
import { buildVenueCard } from '@/tests/game-builders';
import { mockApi } from '@/tests/mock-api';
import { renderScreen } from '@/tests/render-screen';
import { getEnclosingRegion } from './map-region';
import { PinPicker } from './pin-picker';

const mockSetCamera = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
      return <View testID="map" {...props} />;
    },
    Marker: (props: object) => <View {...props} />,
    UrlTile: (props: object) => <View testID="tiles" {...props} />,
  };
});
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const expoConfig = { extra: {} };
  return { ...constants, __esModule: true, default: { ...constants.default, expoConfig } };
});

const TILE_URL = 'https://tiles.example/{z}/{x}/{y}';
const VENUE_NAME = 'Lakeview Shuttle Arena';
const HYDERABAD = { latitude: 17.385, longitude: 78.487 };
const PUNE = { latitude: 18.52, longitude: 73.86 };
const prefetchImage = jest.spyOn(Image, 'prefetch');

/** Sends the platform's events for a movement. Without `gestureEvent`, the app caused it. */
function moveMap(centre: object, gestureEvent?: 'panDrag' | 'doublePress') {
  const map = screen.getByTestId('map');
  const region = { ...centre, latitudeDelta: 0.01, longitudeDelta: 0.01 };
  const isGesture = Platform.OS === 'android' && gestureEvent !== undefined;
  if (gestureEvent) fireEvent(map, gestureEvent);
  fireEvent(map, 'regionChangeComplete', region, { isGesture });
}

beforeEach(() => {
  Constants.expoConfig!.extra = { hasAndroidMapsKey: true };
  prefetchImage.mockResolvedValue(true);
  mockApi({
    'GET /client-config': { mapTileUrl: TILE_URL },
    'GET /venues': ({ query }) =>
      buildPage([buildVenueCard(query.near ? { id: 'venue-2', name: 'Deccan Courts' } : {})]),
  });
});

describe('the court map', () => {
  async function renderCourts() {
    renderScreen(<PlayScreen tab="courts" />);
    await screen.findByText(VENUE_NAME);
  }

  async function openMap() {
    await renderCourts();
    fireEvent.press(await screen.findByText('Map'));
  }

  it("draws the configured tiles in place of the platform's", async () => {
    await openMap();
    expect((await screen.findByTestId('tiles')).props).toMatchObject({
      urlTemplate: TILE_URL,
      shouldReplaceMapContent: true,
    });
    expect(screen.getByTestId('map').props.mapType === 'none').toBe(Platform.OS === 'android');
  });

  it('credits Mapbox and OpenStreetMap', async () => {
    await openMap();
    await screen.findByTestId('map');
    expect(screen.getAllByRole('link').map((link) => link.props.children)).toEqual([
      '© Mapbox',
      '© OpenStreetMap',
      'Improve this map',
    ]);
  });

  it("shows Mapbox's logo", async () => {
    await openMap();
    expect(await screen.findByLabelText('Mapbox')).toBeOnTheScreen();
  });

  it("shows a pin's venue in a card", async () => {
    await openMap();
    fireEvent.press(await screen.findByLabelText(VENUE_NAME));
    expect(screen.getByText('₹400')).toBeOnTheScreen();
  });

  it('adds the venues where the map is moved to', async () => {
    await openMap();
    await screen.findByTestId('map');
    moveMap(PUNE, 'panDrag');
    expect(await screen.findByLabelText('Deccan Courts')).toBeOnTheScreen();
  });

  it('falls back to the list when tiles fail', async () => {
    prefetchImage.mockResolvedValue(false);
    await openMap();
    await screen.findByText('The map did not load, so here is the list.');
    expect(await screen.findByText(VENUE_NAME)).toBeOnTheScreen();
  });

  it('is not offered without a tile URL', async () => {
    mockApi({ 'GET /client-config': { mapTileUrl: null } });
    await renderCourts();
    expect(screen.queryByText('Map')).toBeNull();
  });

  it('needs the renderer key on Android only', async () => {
    Constants.expoConfig!.extra = { hasAndroidMapsKey: false };
    await renderCourts();
    expect(screen.queryByText('Map') === null).toBe(Platform.OS === 'android');
  });
});

describe('PinPicker', () => {
  const onChange = jest.fn();

  function renderPicker(position: typeof HYDERABAD | null = null) {
    renderScreen(
      <PinPicker position={position} fallbackPosition={HYDERABAD} onChange={onChange} />,
    );
  }

  it.each(['panDrag', 'doublePress'] as const)('reports the centre after a %s', async (event) => {
    renderPicker();
    await screen.findByTestId('map');
    moveMap({ latitude: 17.4483123, longitude: 78.3915789 }, event);
    expect(onChange).toHaveBeenCalledWith({ latitude: 17.44831, longitude: 78.39158 });
  });

  it('reports nothing when a gesture keeps the centre', async () => {
    renderPicker();
    await screen.findByTestId('map');
    moveMap({ latitude: 17.385001, longitude: 78.487001 }, 'panDrag');
    expect(onChange).not.toHaveBeenCalled();
  });

  it('centres on the given position', async () => {
    renderPicker(PUNE);
    await waitFor(() => expect(mockSetCamera).toHaveBeenCalledWith({ center: PUNE }));
  });

  it('centres again once the map is ready', async () => {
    renderPicker();
    const map = await screen.findByTestId('map');
    mockSetCamera.mockClear();
    fireEvent(map, 'mapReady');
    expect(mockSetCamera).toHaveBeenCalledWith({ center: HYDERABAD });
  });

  it('ignores a movement without a gesture', async () => {
    renderPicker();
    await screen.findByTestId('map');
    moveMap(PUNE);
    expect(onChange).not.toHaveBeenCalled();
  });

  it('ignores a movement without a gesture after an earlier drag', async () => {
    function ControlledPicker() {
      const [position, setPosition] = useState(HYDERABAD);
      return <PinPicker position={position} fallbackPosition={HYDERABAD} onChange={setPosition} />;
    }
    renderScreen(<ControlledPicker />);
    await screen.findByTestId('map');
    moveMap(PUNE, 'panDrag');
    moveMap({ latitude: 21.1458, longitude: 79.0882 });
    expect(mockSetCamera).toHaveBeenLastCalledWith({ center: PUNE });
  });

  it('asks for typed coordinates when tiles fail', async () => {
    prefetchImage.mockResolvedValue(false);
    renderPicker();
    expect(await screen.findByText(/Type the coordinates instead/)).toBeOnTheScreen();
  });
});

describe('getEnclosingRegion', () => {
  it('frames all points with a margin', () => {
    const points = [
      { latitude: 17, longitude: 78 },
      { latitude: 19, longitude: 74 },
    ];
    expect(getEnclosingRegion(points)).toEqual({
      latitude: 18,
      longitude: 76,
      latitudeDelta: 3,
      longitudeDelta: 6,
    });
  });
});
