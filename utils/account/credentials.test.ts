import {emailFormSchema, parseSignInCode} from 'utils/account/credentials';

test.each([
  [' Ada@Example.COM ', 'ada@example.com'],
  ["o'neil+air@example.co.uk", "o'neil+air@example.co.uk"],
  ['ada@bücher.de', 'ada@bücher.de'],
])('accepts the address %p', (email, expected) => {
  expect(emailFormSchema.parse({email})).toEqual({email: expected});
});

test.each(['', 'ada', 'ada@', 'ada lovelace@example.com', `${'a'.repeat(65)}@example.com`])(
  'rejects the address %p',
  email => {
    expect(emailFormSchema.safeParse({email}).error.issues[0].message).toMatch('name@example.com');
  },
);

test.each([
  ['123', '12', '123'],
  ['1', '12', '1'],
  ['123 456', '', '123456'],
  [' 012-345\n', '', '012345'],
  ['１２３４５６', '', '123456'],
  ['Your code is 123456. It works for 10 minutes.', '', '123456'],
  ['98123 456', '98', '123456'],
])('parses the code text %p after %p', (text, previousCode, expected) => {
  expect(parseSignInCode(text, previousCode)).toBe(expected);
});
