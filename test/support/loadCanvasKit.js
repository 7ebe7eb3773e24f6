const { TextDecoder: NodeTextDecoder } = require('node:util');

const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/**
 * Skia's own jest environment loads CanvasKit outside the sandbox, where its `instanceof Array`
 * checks reject gradient colours.
 */
module.exports = async function loadCanvasKit() {
  // CanvasKit creates a UTF-16 decoder as it loads. The app keeps Expo's, which reads only UTF-8.
  const ExpoTextDecoder = global.TextDecoder;
  global.TextDecoder = NodeTextDecoder;
  global.CanvasKit = await initCanvasKit({});
  global.TextDecoder = ExpoTextDecoder;
};
