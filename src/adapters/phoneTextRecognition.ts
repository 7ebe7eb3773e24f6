import { requireNativeModule } from 'expo';

import type { TextPass } from '../domain/label/types';
import type { TextRecognitionService } from '../services/textRecognition';

/** Implemented in modules/text-recognition. */
interface TextRecognitionModule {
  recognizeText(jpegBytes: Uint8Array): Promise<TextPass[]>;
}

export function createPhoneTextRecognition(): TextRecognitionService {
  const nativeModule = requireNativeModule<TextRecognitionModule>('TextRecognition');
  return { recognizeText: (photo) => nativeModule.recognizeText(photo.jpegBytes) };
}
