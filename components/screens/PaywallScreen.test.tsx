import {act, screen, waitFor} from '@testing-library/react-native';
import {ERROR_TEXT} from 'content/errorText';
import {AccessibilityInfo} from 'react-native';
import {disconnectedBilling} from 'services/billing';
import {createAccount, createProAccount} from 'test/factories/accounts';
import {completeSignIn, createSignedOutDevice, getRequestBodies} from 'test/support/accountActions';
import {startWithStubApi} from 'test/support/startWithStubApi';
import {createErrorResponse} from 'test/support/stubApi';
import {pressButton, pressControl} from 'test/support/userActions';

const PURCHASE_ROUTE = 'POST /account/purchases';
const PURCHASE_LABEL = 'Get Lullwing Pro';
const UNLOCKED_TITLE = 'You have Lullwing Pro';
const USED_RECEIPT = 'dev:lifetime:used';

function acceptReceipts(api) {
  api.routes[PURCHASE_ROUTE] = ({body}) => {
    if (body.receipt === USED_RECEIPT) {
      return createErrorResponse(409, 'purchaseAlreadyUsed');
    }
    api.routes['GET /account'] = createProAccount();
    return createProAccount();
  };
}

async function openPaywall(options) {
  const {api, device} = await startWithStubApi('pro', options);
  acceptReceipts(api);
  await screen.findByText('$59.99');
  return {api, device};
}

describe('purchase', () => {
  test('unlocks Pro with the receipt of the chosen plan', async () => {
    const {api} = await openPaywall();
    await pressControl('radio', /Monthly/);
    expect(screen.getByText(/Renews at \$4.99 a month/)).toBeOnTheScreen();
    await pressButton(PURCHASE_LABEL);
    await screen.findByText(UNLOCKED_TITLE);
    expect(getRequestBodies(api, PURCHASE_ROUTE)).toEqual([
      {receipt: expect.stringMatching(/^dev:monthly:\w+$/)},
    ]);
  });

  test('announces the unlock to a screen reader', async () => {
    await openPaywall();
    AccessibilityInfo.announceForAccessibility.mockClear();
    await pressButton(PURCHASE_LABEL);
    await screen.findByText(UNLOCKED_TITLE);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Lullwing Pro is unlocked',
    );
  });

  test('shows a failure of the store', async () => {
    const {device} = await openPaywall();
    device.billing.setOutcome('failure');
    await pressButton(PURCHASE_LABEL);
    expect(await screen.findByRole('alert')).toHaveTextContent(/didn’t go through/);
  });

  test('shows no error after a cancellation', async () => {
    const {device} = await openPaywall();
    device.billing.setOutcome('cancellation');
    await pressButton(PURCHASE_LABEL);
    await screen.findByRole('button', {name: PURCHASE_LABEL, disabled: false});
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('stays locked when the server rejects the receipt', async () => {
    const {api} = await openPaywall();
    api.routes[PURCHASE_ROUTE] = () => createErrorResponse(402, 'purchaseRejected');
    await pressButton(PURCHASE_LABEL);
    expect(await screen.findByRole('alert')).toHaveTextContent(ERROR_TEXT.purchaseRejected);
  });

  test.each([
    ['a press', () => pressButton('Finish unlocking')],
    ['a restart', device => device.restartApp('pro')],
  ])('resubmits an unverified receipt on %s, without a second payment', async (_, retry) => {
    const {api, device} = await openPaywall();
    api.routes[PURCHASE_ROUTE] = () => createErrorResponse(503, 'serviceUnavailable');
    await pressButton(PURCHASE_LABEL);
    await screen.findByText(/you won’t pay again/);
    acceptReceipts(api);
    await retry(device);
    await screen.findByText(UNLOCKED_TITLE);
    expect(device.billing.receipts).toHaveLength(1);
  });

  test('refetches the flights once a change that the store reports unlocks Pro', async () => {
    const {api, device} = await openPaywall();
    api.requests.length = 0;
    await act(async () => device.billing.emitEntitlementChange('dev:monthly:approved-later'));
    await screen.findByText(UNLOCKED_TITLE);
    await waitFor(() => expect(getRequestBodies(api, 'GET /flights')).toHaveLength(1));
  });
});

describe('the lifetime offer to a subscriber', () => {
  const LIFETIME_LABEL = 'Get lifetime for $59.99';

  async function openOffer() {
    const account = createProAccount({proStatus: 'active'});
    const {api} = await startWithStubApi('settings', {account});
    await pressButton('Switch to lifetime');
    return api;
  }

  test('ends with a reminder to cancel the subscription', async () => {
    acceptReceipts(await openOffer());
    await pressButton(LIFETIME_LABEL);
    await screen.findByText(/Yours for good/);
    expect(screen.getByText(/^Your monthly plan keeps renewing/)).toBeOnTheScreen();
  });

  test('takes no second payment while the first is unverified', async () => {
    await openOffer();
    await pressButton(LIFETIME_LABEL);
    await screen.findByRole('button', {name: 'Finish unlocking'});
    expect(screen.queryByText(LIFETIME_LABEL)).toBeNull();
  });

  test('does not follow the purchase of the subscription', async () => {
    const {api} = await openPaywall();
    api.routes[PURCHASE_ROUTE] = createProAccount({proStatus: 'active'});
    await pressControl('radio', /Monthly/);
    await pressButton(PURCHASE_LABEL);
    await screen.findByText(UNLOCKED_TITLE);
    expect(screen.queryByText(LIFETIME_LABEL)).toBeNull();
  });
});

describe('restore', () => {
  test.each([
    ['unlocks Pro when any receipt is valid', [USED_RECEIPT, 'dev:monthly:1'], UNLOCKED_TITLE],
    ['reports that there is no purchase', [], /Nothing to restore/],
    ['reports a purchase of another account', [USED_RECEIPT], ERROR_TEXT.purchaseAlreadyUsed],
  ])('%s', async (_, receipts, expectedText) => {
    const {device} = await openPaywall();
    device.billing.receipts.push(...receipts);
    await pressButton('Restore');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

test.each([PURCHASE_LABEL, 'Restore'])(
  'a guest who presses %s signs in and returns to the chosen plan',
  async label => {
    const {device} = createSignedOutDevice();
    await device.startApp('pro');
    await pressControl('radio', /Monthly/);
    await pressButton(label);
    await completeSignIn();
    expect(await screen.findByRole('radio', {name: /Monthly/})).toBeChecked();
    expect(device.billing.receipts).toEqual([]);
  },
);

describe('states', () => {
  test('a grace period keeps Pro and names the payment', async () => {
    await startWithStubApi('pro', {
      account: createProAccount({proStatus: 'active', isProInGrace: true}),
    });
    await screen.findByText(UNLOCKED_TITLE);
    expect(screen.getByText(/check your payment method/)).toBeOnTheScreen();
  });

  test('an expired account sees the plans and that its data is kept', async () => {
    await openPaywall({account: createAccount({proStatus: 'expired'})});
    expect(screen.getByText(/flights and logbook are all still here/)).toBeOnTheScreen();
  });

  test.each([
    ['device', {services: {billing: disconnectedBilling}}],
    ['server', {routes: {'GET /capabilities': {hasFlightSearch: true, hasStore: false}}}],
  ])('nothing is on sale when the %s has no store', async (_, options) => {
    await startWithStubApi('pro', options);
    await screen.findByText(/no store is connected/);
    expect(screen.queryByRole('button', {name: /Get Lullwing Pro|Restore/})).toBeNull();
  });

  test('Retry loads the prices after a failure', async () => {
    let resolveResponse;
    const response = new Promise(resolve => (resolveResponse = resolve));
    const {api} = await startWithStubApi('pro', {routes: {'GET /capabilities': () => response}});
    await screen.findByLabelText('Loading prices');
    await act(async () => resolveResponse(createErrorResponse(503, 'serviceUnavailable')));
    await screen.findByText(ERROR_TEXT.storeUnavailable);
    api.routes['GET /capabilities'] = {hasFlightSearch: true, hasStore: true};
    await pressButton('Retry');
    expect(await screen.findByText('$59.99')).toBeOnTheScreen();
  });
});
