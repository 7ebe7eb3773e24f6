import type { TextRecognitionService } from '../../src/services/textRecognition';
import { runTesseractPasses } from './tesseractPasses';

const LANGUAGE_DIRECTORY = 'node_modules/@tesseract.js-data/eng/4.0.0_best_int';

/** Each call starts and ends its own worker thread, so the service needs no cleanup. */
export function createNodeTextRecognition(): TextRecognitionService {
  return {
    recognizeText: (photo) =>
      runTesseractPasses(Buffer.from(photo.jpegBytes), { langPath: LANGUAGE_DIRECTORY }),
  };
}
