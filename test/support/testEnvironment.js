const {testEnvironment} = require('jest-expo/jest-preset');
const {startDevServer} = require('../../dev/devServer.ts');

const ReactNativeEnvironment = require(testEnvironment);

// Jest loads this module once per worker, so the test files of a worker share one server.
let serverPromise;

async function getDevServerUrl() {
  serverPromise ??= startDevServer({isUnreferenced: true});
  return (await serverPromise).url;
}

/** React Native's environment, with a global that starts the dev server on its first call. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.getDevServerUrl = getDevServerUrl;
  }
};
