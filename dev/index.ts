import {DEV_API_URL} from 'dev/apiUrl';
import {createAdjustableClock, followServerClock} from 'dev/fakes/adjustableClock';
import {createFakeBilling} from 'dev/fakes/fakeBilling';
import {selectRouteMap} from 'dev/routeMap';
import {createNativeServices} from 'nativeServices';
import {registerApp} from 'registerApp';

const clock = createAdjustableClock();
followServerClock(clock, DEV_API_URL);

registerApp({
  ...createNativeServices(DEV_API_URL),
  billing: createFakeBilling(),
  clock,
  RouteMap: selectRouteMap(),
});
