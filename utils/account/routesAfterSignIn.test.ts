import {buildRoutesAfterSignIn} from 'utils/account/routesAfterSignIn';

const TABS = {key: 'tabs', name: 'Tabs'};
const DETAIL = {key: 'detail', name: 'FlightDetail', params: {flightId: 'guest-id'}};
const PAYWALL = {key: 'paywall', name: 'Paywall'};
const SHARE_PURPOSE = {kind: 'share', flightId: 'guest-id'};

function buildRoutes(routes, {purpose, flightIds = {}, hasReplacedAccount = false} = {}) {
  const currentRoutes = [...routes, {name: 'SignInEmail'}, {name: 'SignInCode'}];
  return buildRoutesAfterSignIn(currentRoutes, {flightIds, hasReplacedAccount}, purpose);
}

test('replaces Welcome with the tabs', () => {
  expect(buildRoutes([{name: 'Welcome'}])).toEqual([{name: 'Tabs'}]);
});

test('returns to the previous screen without a purpose', () => {
  const flightIds = {'guest-id': 'guest-id'};
  expect(buildRoutes([TABS, DETAIL], {flightIds})).toEqual([TABS, DETAIL]);
});

test('returns to the paywall that is in the stack', () => {
  expect(buildRoutes([TABS, PAYWALL], {purpose: {kind: 'upgrade'}})).toEqual([TABS, PAYWALL]);
});

test('pushes the paywall when it is not in the stack', () => {
  expect(buildRoutes([TABS], {purpose: {kind: 'upgrade'}})).toEqual([TABS, {name: 'Paywall'}]);
});

test.each([
  ['its detail', [TABS, DETAIL]],
  ['its share screen', [TABS, {name: 'ShareFlight', params: DETAIL.params}]],
])('shares the merged flight above its detail, starting from %s', (_, routes) => {
  const params = {flightId: 'account-id'};
  expect(
    buildRoutes(routes, {purpose: SHARE_PURPOSE, flightIds: {'guest-id': 'account-id'}}),
  ).toEqual([TABS, {name: 'FlightDetail', params}, {name: 'ShareFlight', params}]);
});

test('drops the flights of a replaced account', () => {
  expect(buildRoutes([TABS, DETAIL], {purpose: SHARE_PURPOSE, hasReplacedAccount: true})).toEqual([
    TABS,
  ]);
});

test('opens the flight list while the merge is incomplete', () => {
  expect(buildRoutes([TABS, DETAIL], {purpose: SHARE_PURPOSE, flightIds: null})).toEqual([
    {name: 'Tabs'},
  ]);
});
