import {geoCentroid, geoInterpolate, geoPath} from 'd3-geo';
import type {FlightSummary} from 'types/generated/api';
import {getArrivalAirport} from 'utils/flights/flightSummary';
import type {LonLat} from 'utils/geometry/polyline';
import {computeAngleDeg, getAirportPosition} from 'utils/geometry/sphere';
import {
  createHorizonCamera,
  createPointProjector,
  createProjection,
  type GlobeCamera,
  measureClearance,
  type Size,
} from 'utils/globe/camera';

const NORTH_ATLANTIC: LonLat = [-45, 38];
/** Globe radii to try, as shares of the canvas width, from the closest view to the widest. */
const RADIUS_SHARES = [1.8, 1.2, 0.85, 0.62, 0.48, 0.38];
const EMPTY_RADIUS_SHARE = 0.62;
const CLUSTER_RADIUS_DEG = 50;
/** The camera is chosen from a sample, so its cost does not grow with the logbook. */
const MAX_SAMPLE_FLIGHT_COUNT = 40;
const VIEW_MARGIN = 12;
const AIRPORT_RADIUS = 2.5;

export interface LogbookLayout {
  canvas: Size;
  horizonY: number;
  /** The lower edge of the part of the globe that nothing covers. */
  bottomY: number;
}

/** The paths are clipped to the near side. */
export interface LogbookScene {
  camera: GlobeCamera;
  routeCount: number;
  routesPath: string;
  airportsPath: string;
}

type Route = [LonLat, LonLat];

function getRoute(flight: FlightSummary): Route {
  return [getAirportPosition(flight.origin), getAirportPosition(getArrivalAirport(flight))];
}

/** One route for each pair of airports, whichever way and however often it was flown. */
function listUniqueRoutes(flights: FlightSummary[]): Route[] {
  const flightByAirportPair = new Map<string, FlightSummary>();
  for (const flight of flights) {
    const codes = [flight.origin.icao, getArrivalAirport(flight).icao];
    flightByAirportPair.set(codes.sort().join(), flight);
  }
  return [...flightByAirportPair.values()].map(getRoute);
}

function listUniqueAirports(flights: FlightSummary[]): LonLat[] {
  const airports = flights.flatMap(flight => [flight.origin, getArrivalAirport(flight)]);
  const airportByCode = new Map(airports.map(airport => [airport.icao, airport]));
  return [...airportByCode.values()].map(getAirportPosition);
}

/** The center of the largest cluster of routes. The mean of all could lie where none is. */
function findFocus(routes: Route[]): LonLat {
  const midpoints = routes.map(([start, end]) => geoInterpolate(start, end)(0.5));
  const coordinates = midpoints
    .map(center => midpoints.filter(other => computeAngleDeg(center, other) <= CLUSTER_RADIUS_DEG))
    .reduce((largest, cluster) => (cluster.length > largest.length ? cluster : largest));
  return geoCentroid({type: 'MultiPoint', coordinates});
}

function createCamera(layout: LogbookLayout, focus: LonLat, radiusShare: number): GlobeCamera {
  const {canvas, horizonY, bottomY} = layout;
  const radius = canvas.width * radiusShare;
  const focusY = Math.min((horizonY + bottomY) / 2, horizonY + radius - VIEW_MARGIN);
  return createHorizonCamera({canvas, radius, horizonY, focus, focusY, headingDeg: 0});
}

function countAirportsInView(camera: GlobeCamera, airports: LonLat[], bottomY: number): number {
  const width = camera.canvas.width - 2 * VIEW_MARGIN;
  const view = {x: VIEW_MARGIN, y: 0, width, height: bottomY - VIEW_MARGIN};
  return airports
    .map(createPointProjector(camera))
    .filter(point => point !== null && measureClearance(view, point) === 0).length;
}

/** The closest of the views that show the most airports. */
function chooseCamera(flights: FlightSummary[], layout: LogbookLayout): GlobeCamera {
  if (flights.length === 0) {
    return createCamera(layout, NORTH_ATLANTIC, EMPTY_RADIUS_SHARE);
  }
  const stride = Math.ceil(flights.length / MAX_SAMPLE_FLIGHT_COUNT);
  const routes = flights.filter((_, index) => index % stride === 0).map(getRoute);
  const focus = findFocus(routes);
  return RADIUS_SHARES.map(radiusShare => createCamera(layout, focus, radiusShare))
    .map(camera => ({camera, score: countAirportsInView(camera, routes.flat(), layout.bottomY)}))
    .reduce((best, candidate) => (candidate.score > best.score ? candidate : best)).camera;
}

export function buildLogbookScene(flights: FlightSummary[], layout: LogbookLayout): LogbookScene {
  const camera = chooseCamera(flights, layout);
  const routes = listUniqueRoutes(flights);
  const projection = createProjection(camera).precision(0.3);
  const createPath = geoPath(projection).digits(1).pointRadius(AIRPORT_RADIUS);
  return {
    camera,
    routeCount: routes.length,
    routesPath: createPath({type: 'MultiLineString', coordinates: routes}) ?? '',
    airportsPath: createPath({type: 'MultiPoint', coordinates: listUniqueAirports(flights)}) ?? '',
  };
}
