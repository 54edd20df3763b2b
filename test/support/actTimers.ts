import {act} from '@testing-library/react-native';

// The testing library sets React's flag to true inside `act` and to false inside `waitFor`, and
// then restores it. React treats this third value as true.
const OUTSIDE_ACT_AND_WAIT = 'outside act and waitFor';

function runInAct(callback) {
  // A synchronous `act` inside an asynchronous one would discard the outer one's suspended work.
  if (globalThis.IS_REACT_ACT_ENVIRONMENT === OUTSIDE_ACT_AND_WAIT) {
    act(() => void callback());
  } else {
    callback();
  }
}

/**
 * Runs the callback of each real timer in `act`. The tab bar, lists and queries set state from
 * timers, which can fire between any two steps of a test.
 */
export function wrapTimersInAct() {
  globalThis.IS_REACT_ACT_ENVIRONMENT = OUTSIDE_ACT_AND_WAIT;
  for (const name of ['setTimeout', 'setInterval']) {
    const startTimer = globalThis[name];
    globalThis[name] = (callback, delayMs, ...callbackArguments) =>
      startTimer(() => runInAct(() => callback(...callbackArguments)), delayMs);
  }
}
