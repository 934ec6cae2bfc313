const { readFileSync } = require('node:fs');
const path = require('node:path');
const { compileFunction } = require('node:vm');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const CANVASKIT = require.resolve('canvaskit-wasm/bin/full/canvaskit');

/** React Native's environment with a real Skia, so that tests can draw. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // Compiled inside the sandbox, since CanvasKit knows arrays by `instanceof`.
    const source = `${readFileSync(CANVASKIT, 'utf8')}\nreturn CanvasKitInit({});`;
    const load = compileFunction(source, ['require', '__dirname', 'TextDecoder'], {
      parsingContext: this.getVmContext(),
    });
    this.global.CanvasKit = await load(require, path.dirname(CANVASKIT), TextDecoder);
  }
};
