import {getLivery} from 'content/liveries';

test('an unknown airline and a flight without a number share the default colors', () => {
  expect(getLivery('ZZ')).toEqual(getLivery(null));
});

test('known airlines differ from each other and from the default', () => {
  const tailColors = ['BA', 'QF', 'U2', null].map(airlineCode => getLivery(airlineCode).tail);
  expect(new Set(tailColors).size).toBe(4);
});

test('engines take the color of the tail unless the airline has its own', () => {
  expect(getLivery('UA').engines).toBe(getLivery('UA').tail);
  expect(getLivery('EK').engines).not.toBe(getLivery('EK').tail);
});
