import {JFK, SFO} from 'test/factories/airports';
import {createStorm} from 'test/factories/forecasts';
import {convertToPosition, createRouteFrame} from 'utils/geometry/routeFrame';

export const SAMPLE_FRAME = createRouteFrame(SFO, JFK);

/** A diamond beside SFO–JFK whose nearest corner is `crossKm` to the right of the route. */
export function createStormAt(alongKm, crossKm, overrides = {}) {
  const outward = crossKm < 0 ? -1 : 1;
  const corners = [
    [0, 0],
    [60, 60],
    [0, 120],
    [-60, 60],
    [0, 0],
  ].map(([aheadKm, outwardKm]) =>
    convertToPosition(SAMPLE_FRAME, {
      alongKm: alongKm + aheadKm,
      crossKm: crossKm + outward * outwardKm,
    }),
  );
  return createStorm({
    ...corners[0],
    outline: corners.map(({lon, lat}) => [lon, lat]),
    alongTrackKm: alongKm,
    atMin: Math.round(alongKm / 14),
    minDistanceKm: Math.abs(crossKm),
    routeSide: crossKm < 0 ? 'left' : 'right',
    ...(Math.abs(crossKm) >= 20 && {routingNote: null}),
    ...overrides,
  });
}

/** A point cell in line with SFO–JFK, `distanceKm` beyond the airport on `routeSide`. */
export function createStormBeyondAirport(routeSide, distanceKm) {
  const isAhead = routeSide === 'ahead';
  const alongTrackKm = isAhead ? SAMPLE_FRAME.lengthKm : 0;
  const alongKm = alongTrackKm + (isAhead ? distanceKm : -distanceKm);
  const {lat, lon} = convertToPosition(SAMPLE_FRAME, {alongKm, crossKm: 0});
  const atMin = isAhead ? 305 : 0;
  return createStormAt(alongTrackKm, distanceKm, {
    lat,
    lon,
    outline: [[lon, lat]],
    routeSide,
    atMin,
  });
}

/** Five clusters of eight storms. The last of each cluster is its closest, 11 km to the left. */
export function createFortyStorms() {
  return [200, 900, 1600, 2300, 3000].flatMap(clusterKm =>
    Array.from({length: 8}, (_, index) =>
      createStormAt(clusterKm + 50 * index, (-1) ** index * (95 - 12 * index)),
    ),
  );
}

export function createAdvisory(overrides = {}) {
  return {
    id: 'advisory-1',
    minDistanceKm: 0,
    atMin: 35,
    startMin: 30,
    endMin: 55,
    routeSide: 'onRoute',
    locationText: 'over Nevada',
    validUntil: '2027-07-15T22:00:00Z',
    topAltitudeFt: 45_000,
    motion: {relativeToRoute: 'across', bearingDeg: 160, speedKmh: 28},
    ...overrides,
  };
}

/** A report made 40 minutes before `SAMPLE_TIME`. */
export function createPilotReport(overrides = {}) {
  return {
    id: 'report-1',
    observedAt: '2027-07-15T15:01:00Z',
    lat: 40.5,
    lon: -107.6,
    altitudeFt: 36_000,
    intensity: 'moderate',
    aircraftType: 'Boeing 737',
    agreement: 'agrees',
    forecastIntensity: 'moderate',
    atMin: 95,
    locationText: 'over Colorado',
    ...overrides,
  };
}
