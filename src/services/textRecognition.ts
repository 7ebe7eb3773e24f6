import type { TextPass } from '../domain/label/types';
import type { Photo } from '../domain/types';

export interface TextRecognitionService {
  /**
   * Runs on the device, off the JavaScript thread. An engine returns several passes when no single
   * configuration reads every label. A photo without text gives empty passes, not an error.
   */
  recognizeText(photo: Photo): Promise<TextPass[]>;
}
