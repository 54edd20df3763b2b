import {BOS, HKG, JFK, LAX, SFO} from 'test/factories/airports';
import {createFlight} from 'test/factories/flights';
import {createForecast} from 'test/factories/forecasts';
import {createRouteFrame} from 'utils/geometry/routeFrame';
import {buildMapRoute, interpolateScreenAngleDeg, listAirportPoints} from 'utils/map/mapRoute';

const FRAME = createRouteFrame(SFO, JFK);

test.each([JFK, BOS])(
  'a diverted flight’s route ends where its forecast does, at $iata',
  airport => {
    const forecast = createForecast({destination: {lat: airport.lat, lon: airport.lon}});

    expect(buildMapRoute(FRAME, createFlight({divertedTo: BOS}), forecast).destination).toBe(
      airport,
    );
  },
);

test('an airport’s code is on the side away from the route', () => {
  const route = {origin: SFO, destination: LAX, frame: createRouteFrame(SFO, LAX)};

  expect(listAirportPoints(route).map(airport => airport.isLabelAbove)).toEqual([true, false]);
});

test('a polar flight points up at departure and down at arrival', () => {
  const frame = createRouteFrame(JFK, HKG);

  const yComponents = [0, frame.lengthKm].map(alongKm =>
    Math.sin((interpolateScreenAngleDeg(frame, alongKm) * Math.PI) / 180),
  );

  expect(yComponents.map(Math.round)).toEqual([-1, 1]);
});
