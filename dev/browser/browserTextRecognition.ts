import type { TextRecognitionService } from '../../src/services/textRecognition';
import { recognizeWithTesseract } from '../../tools/runtime/tesseractPasses';

export function createBrowserTextRecognition(): TextRecognitionService {
  return {
    recognizeText: (photo) =>
      recognizeWithTesseract(new Blob([new Uint8Array(photo.jpegBytes)], { type: 'image/jpeg' }), {
        workerPath: '/tesseract/worker.min.js',
        corePath: '/tesseract/tesseract-core-simd-lstm.wasm.js',
        langPath: '/tesseract',
      }),
  };
}
