import type { AskRequest, EstimateRequest } from '../../src/services/aiProtocol';

const WORK = { title: 'Wheat Field with Cypresses', artist: 'Vincent van Gogh', date: '1889' };

export const ASK_REQUEST: AskRequest = {
  language: 'en',
  work: WORK,
  question: 'Where was it painted?',
  history: [],
};

export const ESTIMATE_REQUEST: EstimateRequest = { language: 'en', work: WORK, sales: [] };

/** Start of image, a JFIF segment, start of scan, scan data and end of image. */
export const PLAIN_JPEG = Buffer.from('ffd8' + 'ffe000064a464946' + 'ffda00020102ffd9', 'hex');

/** `PLAIN_JPEG` with an APP1 segment that reads "Exif\0\0GPS". */
export const EXIF_JPEG = Buffer.from(
  'ffd8' + 'ffe000064a464946' + 'ffe1000b457869660000475053' + 'ffda00020102ffd9',
  'hex',
);
