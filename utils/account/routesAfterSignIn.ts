import type {RootStackParams, SignInPurpose} from 'routes';

export interface SignInResult {
  /** The id in the account of each guest flight id, or null while the merge is incomplete. */
  flightIds: Record<string, string> | null;
  /** Another account was signed in before, and its data is gone from the device. */
  hasReplacedAccount: boolean;
}

interface StackRoute {
  name: keyof RootStackParams;
  params?: object;
}

const SIGN_IN_SCREENS: StackRoute['name'][] = ['Welcome', 'SignInEmail', 'SignInCode'];

function getFlightId({params}: StackRoute): string | undefined {
  return params && 'flightId' in params ? String(params.flightId) : undefined;
}

/** A route whose flight id is unchanged keeps its key, and so the state of its screen. */
function replaceFlightId(route: StackRoute, flightIds: Record<string, string>): StackRoute {
  const guestFlightId = getFlightId(route);
  const flightId = guestFlightId && flightIds[guestFlightId];
  return flightId && flightId !== guestFlightId
    ? {name: route.name, params: {...route.params, flightId}}
    : route;
}

/** Returns to `target` if it is in the stack, and pushes it otherwise. */
function openRoute(routes: StackRoute[], target: StackRoute): StackRoute[] {
  const index = routes.findIndex(
    route => route.name === target.name && getFlightId(route) === getFlightId(target),
  );
  return index === -1 ? [...routes, target] : routes.slice(0, index + 1);
}

/** The stack that resumes `purpose`, without the sign-in screens. */
export function buildRoutesAfterSignIn(
  currentRoutes: StackRoute[],
  {flightIds, hasReplacedAccount}: SignInResult,
  purpose?: SignInPurpose,
): StackRoute[] {
  if (!flightIds) {
    return [{name: 'Tabs'}];
  }
  const keptRoutes = currentRoutes
    .filter(route => !SIGN_IN_SCREENS.includes(route.name))
    .filter(route => !hasReplacedAccount || getFlightId(route) === undefined)
    .map(route => replaceFlightId(route, flightIds));
  const routes: StackRoute[] = keptRoutes.length > 0 ? keptRoutes : [{name: 'Tabs'}];
  if (purpose?.kind === 'upgrade') {
    return openRoute(routes, {name: 'Paywall'});
  }
  if (purpose?.kind === 'share' && !hasReplacedAccount) {
    const params = {flightId: flightIds[purpose.flightId] ?? purpose.flightId};
    const otherRoutes = routes.filter(route => route.name !== 'ShareFlight');
    return [
      ...openRoute(otherRoutes, {name: 'FlightDetail', params}),
      {name: 'ShareFlight', params},
    ];
  }
  return routes;
}
