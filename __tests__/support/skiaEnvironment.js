const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** Gives each test file real Skia, which the library's Jest setup then wraps. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await loadCanvasKit();
    // CanvasKit checks these with instanceof, so both sides need the same ones.
    Object.assign(this.global, {ArrayBuffer, Float32Array, Uint8Array});
  }
};
