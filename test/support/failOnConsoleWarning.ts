import {format} from 'node:util';

const messages = [];

// Throwing from the call would not fail the test, because the caller may catch the error.
function recordMessage(...values) {
  messages.push(format(...values));
}

Object.assign(console, {error: recordMessage, warn: recordMessage});

function expectNoMessages() {
  if (messages.length > 0) {
    throw new Error(`console.error or console.warn was called:\n${messages.splice(0).join('\n')}`);
  }
}

afterEach(expectNoMessages);
afterAll(expectNoMessages);
