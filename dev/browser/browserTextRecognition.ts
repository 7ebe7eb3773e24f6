import type { TextRecognitionService } from '../../src/services/textRecognition';
import { runTesseractPasses } from '../../tools/runtime/tesseractPasses';

export function createBrowserTextRecognition(): TextRecognitionService {
  return {
    recognizeText: (photo) =>
      runTesseractPasses(new Blob([new Uint8Array(photo.jpegBytes)], { type: 'image/jpeg' }), {
        workerPath: '/tesseract/worker.min.js',
        corePath: '/tesseract/tesseract-core-simd-lstm.wasm.js',
        langPath: '/tesseract',
      }),
  };
}
