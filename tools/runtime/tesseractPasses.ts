import {
  createWorker,
  OEM,
  PSM,
  type ImageLike,
  type Worker,
  type WorkerOptions,
} from 'tesseract.js';

import type { TextPass } from '../../src/domain/label/types';

const THRESHOLDING_OTSU = '0';
const THRESHOLDING_SAUVOLA = '2';

/** Must equal PASSES in TextRecognitionModule.kt, so that results here predict Android's. */
const PASSES = [
  { tessedit_pageseg_mode: PSM.AUTO, thresholding_method: THRESHOLDING_OTSU },
  { tessedit_pageseg_mode: PSM.AUTO, thresholding_method: THRESHOLDING_SAUVOLA },
  { tessedit_pageseg_mode: PSM.SINGLE_BLOCK, thresholding_method: THRESHOLDING_OTSU },
];

/** `fileLocations` must name local files; tesseract.js otherwise downloads them from a CDN. */
export async function createTesseractWorker(
  fileLocations: Partial<WorkerOptions>,
): Promise<Worker> {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    ...fileLocations,
    cacheMethod: 'none',
    // Without a handler, a failed job also throws outside its promise.
    errorHandler: () => undefined,
  });
  // Tesseract otherwise prints layout diagnostics to the console.
  await worker.setParameters({ debug_file: '/dev/null' });
  return worker;
}

/** Changes the worker's parameters, so a worker takes one image at a time. */
export async function runTesseractPasses(worker: Worker, image: ImageLike): Promise<TextPass[]> {
  const passes: TextPass[] = [];
  for (const parameters of PASSES) {
    await worker.setParameters(parameters);
    const { data } = await worker.recognize(image, {}, { text: false, blocks: true });
    const lines = (data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines);
    passes.push(lines.map(({ text, confidence }) => ({ text, confidence: confidence / 100 })));
  }
  return passes;
}

/** Starts and ends its own worker, so that the caller needs no cleanup. */
export async function recognizeWithTesseract(
  image: ImageLike,
  fileLocations: Partial<WorkerOptions>,
): Promise<TextPass[]> {
  const worker = await createTesseractWorker(fileLocations);
  try {
    return await runTesseractPasses(worker, image);
  } finally {
    await worker.terminate();
  }
}
