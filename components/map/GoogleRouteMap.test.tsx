import {act, fireEventAsync, renderAsync, screen} from '@testing-library/react-native';
import {GoogleRouteMap} from 'components/map/GoogleRouteMap';
import {AircraftMarker} from 'components/map/MapMarkers';
import MapView, {Marker, Polygon, Polyline} from 'react-native-maps';
import {HKG, JFK, LAX, SFO, SYD} from 'test/factories/airports';
import {createFlight} from 'test/factories/flights';
import {createForecast, createStorm} from 'test/factories/forecasts';
import {createEdrCodes, createRouteMap} from 'test/factories/routeMaps';
import {DARK_THEME, LIGHT_THEME} from 'theme/colors';
import {FixedTheme} from 'theme/useTheme';
import {createRouteFrame} from 'utils/geometry/routeFrame';
import {buildMapRoute} from 'utils/map/mapRoute';
import {createViewport} from 'utils/map/mapViewport';
import {buildMapWeather} from 'utils/map/mapWeather';
import {layOutStormPins} from 'utils/map/stormPins';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
// On iOS, the library asks at import whether the build has Google's view manager.
jest.mock('react-native-maps', () => {
  require('react-native').UIManager.hasViewManagerConfig = name => name === 'AIRGoogleMap';
  return jest.requireActual('react-native-maps');
});

const ANTIMERIDIAN_ALONG_KM = 8450;
let setCamera;

beforeEach(() => {
  jest.useFakeTimers();
  setCamera = jest.spyOn(MapView.prototype, 'setCamera').mockClear();
});
afterEach(() => jest.useRealTimers());

function createProps({origin = SFO, destination = JFK, alongKm = 2000, frameOverrides = {}} = {}) {
  const forecast = createForecast({origin, destination, storms: [createStorm()]});
  const map = createRouteMap(forecast, {centerAlongKm: alongKm, ...frameOverrides});
  const frame = createRouteFrame(origin, destination);
  const viewport = createViewport(
    {width: 390, height: 620, topInset: 140, bottomInset: 24},
    map.edrGrid,
    frame.lengthKm,
  );
  return {
    viewport,
    route: buildMapRoute(frame, createFlight({origin, destination}), forecast),
    weather: buildMapWeather(map, map.frames[0]),
    stormPins: layOutStormPins(frame, forecast.storms, viewport.pointsPerKm, 'metric'),
    aircraftAlongKm: alongKm,
    onOpenStorm: jest.fn(),
  };
}

function sendMapEvent(name, nativeEvent) {
  const nativeMap = screen.UNSAFE_root.find(
    node => typeof node.type === 'string' && node.props.onMapReady,
  );
  return act(async () => nativeMap.props[name]({nativeEvent}));
}

async function renderMap(options, theme = LIGHT_THEME) {
  const props = createProps(options);
  const wrapper = ({children}) => <FixedTheme value={theme}>{children}</FixedTheme>;
  await renderAsync(<GoogleRouteMap {...props} />, {wrapper});
  await sendMapEvent('onMapReady');
  return props;
}

function listOverlays(...types) {
  return types.flatMap(type => screen.UNSAFE_queryAllByType(type));
}

test.each([
  [LIGHT_THEME, '#E4E8E9'],
  [DARK_THEME, '#222C3D'],
])('the map is Google’s, muted for theme %#', async (theme, color) => {
  await renderMap({}, theme);

  const {provider, customMapStyle} = screen.UNSAFE_getByType(MapView).props;
  expect([provider, customMapStyle[0].stylers]).toEqual(['google', [{color}]]);
});

test('the map is padded by the controls that cover it', async () => {
  await renderMap();

  expect(screen.UNSAFE_getByType(MapView).props.mapPadding).toEqual({
    top: 140,
    bottom: 24,
    left: 0,
    right: 0,
  });
});

test('the route is colored by intensity', async () => {
  await renderMap();

  const {smooth, moderate} = LIGHT_THEME.tones;
  expect(
    listOverlays(Polyline)
      .slice(-3)
      .map(line => line.props.strokeColor),
  ).toEqual([smooth.fill, moderate.fill, smooth.fill]);
});

test('the camera follows the aircraft', async () => {
  const props = await renderMap();

  await screen.rerenderAsync(<GoogleRouteMap {...props} aircraftAlongKm={2660} />);

  const aircraft = listOverlays(Marker).find(
    marker => marker.props.accessibilityLabel === 'Your plane',
  );
  expect(aircraft.props.coordinate.longitude).toBeCloseTo(-91.6, 0);
  expect(setCamera.mock.lastCall[0]).toMatchObject({
    center: aircraft.props.coordinate,
    zoom: expect.closeTo(4.7, 0),
  });
});

test('scrubbing keeps the zoom that the user chose', async () => {
  const props = await renderMap();
  await sendMapEvent('onRegionChangeComplete', {region: {}, isGesture: true});

  await screen.rerenderAsync(<GoogleRouteMap {...props} aircraftAlongKm={2660} />);

  expect(Object.keys(setCamera.mock.lastCall[0])).toEqual(['center']);
  expect(screen.getByText('Weather is shown only inside the outline.')).toBeVisible();
});

test('shapes cross the antimeridian the short way, with valid longitudes', async () => {
  await renderMap({origin: LAX, destination: SYD, alongKm: ANTIMERIDIAN_ALONG_KM});

  for (const type of [Polygon, Polyline]) {
    const lines = listOverlays(type).map(shape =>
      shape.props.coordinates.map(point => point.longitude),
    );
    const stepsDeg = lines.flatMap(line =>
      line.slice(1).map((lon, index) => Math.abs(lon - line[index])),
    );
    expect(Math.max(...lines.flat().map(Math.abs))).toBeLessThanOrEqual(180);
    expect(Math.max(...stepsDeg)).toBeGreaterThan(355);
    expect(stepsDeg.filter(stepDeg => stepDeg > 5 && stepDeg < 355)).toEqual([]);
  }
});

test('the aircraft heads southwest over the antimeridian', async () => {
  await renderMap({origin: LAX, destination: SYD, alongKm: ANTIMERIDIAN_ALONG_KM});

  expect(Math.abs(setCamera.mock.lastCall[0].center.longitude)).toBeGreaterThan(179);
  expect(screen.UNSAFE_getByType(AircraftMarker).props.angleDeg).toBe(140);
});

test('at most 200 overlays are mounted in scattered weather', async () => {
  const edrCodes = createEdrCodes((column, row) => (column % 2 || row % 2 ? 0 : 4));

  const {weather} = await renderMap({frameOverrides: {edrCodes}});

  expect(weather.areas.length).toBeGreaterThan(300);
  expect(listOverlays(Marker, Polygon, Polyline).length).toBeLessThanOrEqual(200);
});

test('a new frame replaces every shape and keeps every marker', async () => {
  const props = await renderMap();
  const instances = listOverlays(Marker, Polygon, Polyline).map(overlay => overlay.instance);

  await screen.rerenderAsync(
    <GoogleRouteMap {...props} weather={{...props.weather, id: 'next'}} />,
  );

  const keptOverlays = listOverlays(Marker, Polygon, Polyline).filter(overlay =>
    instances.includes(overlay.instance),
  );
  expect(keptOverlays.map(overlay => overlay.type)).toEqual([Marker, Marker, Marker, Marker]);
});

test('markers stop tracking their views once they are drawn', async () => {
  await renderMap();

  await act(async () => jest.advanceTimersByTime(500));

  expect(listOverlays(Marker).map(marker => marker.props.tracksViewChanges)).toEqual([
    false,
    false,
    false,
    false,
  ]);
});

test.each([
  ['outline', Polygon],
  ['pin', Marker],
])('a storm’s %s opens it', async (_, type) => {
  const {onOpenStorm} = await renderMap();

  await fireEventAsync.press(listOverlays(type).find(overlay => overlay.props.onPress));

  expect(onOpenStorm).toHaveBeenCalledWith(0);
});

test('a polar route gets the drawn map', async () => {
  await renderAsync(<GoogleRouteMap {...createProps({origin: JFK, destination: HKG})} />);

  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  expect(
    screen.getByRole('img', {name: 'Map of the route from New York to Hong Kong'}),
  ).toBeVisible();
});
