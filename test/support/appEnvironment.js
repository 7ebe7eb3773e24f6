const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

let loadingCanvasKit;

/** Skia's own jest environment has an empty teardown, which leaves timers running. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await (loadingCanvasKit ??= initCanvasKit({}));
  }
};
