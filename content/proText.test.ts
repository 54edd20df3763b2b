import {describeProStatus} from 'content/proText';
import {createAccount, createProAccount} from 'test/factories/accounts';

const proExpiresAt = '2027-08-14T01:00:00Z';

test.each([
  ['a guest', null, null, 'The route map'],
  ['a free user', createAccount(), null, 'The route map'],
  [
    'a subscriber',
    createProAccount({proStatus: 'active', proExpiresAt}),
    'Active',
    'paid until Aug 14, 2027',
  ],
  [
    'a grace period',
    createProAccount({proStatus: 'active', proExpiresAt, isProInGrace: true}),
    'Payment due',
    'Pro stays on',
  ],
  ['a lifetime purchase', createProAccount(), 'Lifetime', 'never renews'],
  [
    'an expired subscription',
    createAccount({proStatus: 'expired', proExpiresAt}),
    'Expired',
    'Pro ended on Aug 14, 2027.',
  ],
  [
    'a refunded lifetime purchase',
    createAccount({proStatus: 'expired'}),
    'Expired',
    'Pro has ended.',
  ],
])('describes %s', (_, account, label, text) => {
  expect(describeProStatus(account)).toEqual({label, text: expect.stringContaining(text)});
});
