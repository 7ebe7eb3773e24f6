import type { TextRecognitionService } from '../../src/services/textRecognition';
import { recognizeWithTesseract } from './tesseractPasses';

export const NODE_TESSERACT_FILES = {
  langPath: 'node_modules/@tesseract.js-data/eng/4.0.0_best_int',
};

export function createNodeTextRecognition(): TextRecognitionService {
  return {
    recognizeText: (photo) =>
      recognizeWithTesseract(Buffer.from(photo.jpegBytes), NODE_TESSERACT_FILES),
  };
}
