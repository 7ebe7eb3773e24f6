import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { TextDecoder } from 'node:util';

import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';

import type { ModelName, ModelRunner } from '../../src/recognition/modelRunner';
import { createLiteRtModelRunner } from './liteRtModelRunner';

type ModuleFactory = (options: object) => Promise<unknown>;

const MODEL_DIRECTORY = path.resolve(__dirname, '../../assets/models');
const WASM_DIRECTORY = path.join(
  path.dirname(require.resolve('@litertjs/core/package.json')),
  'wasm',
);

/**
 * LiteRT loads its Emscripten script as a web worker would. The script is CommonJS inside an ES
 * module package, so `require` cannot load it.
 */
function importScripts(scriptPath: string): void {
  const scope = { require, __dirname: WASM_DIRECTORY, __filename: scriptPath, TextDecoder };
  const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
  const evaluateScript = new Function(...Object.keys(scope), source);
  const createModule = evaluateScript(...Object.values(scope)) as ModuleFactory;
  Object.assign(globalThis, {
    ModuleFactory: () => createModule({ print: printRuntimeLog, printErr: printRuntimeLog }),
  });
}

/** Keeps LiteRT's start-up notices out of the output of commands and tests. */
function printRuntimeLog(line: string): void {
  if (!/^(INFO|WARNING):/.test(line)) process.stderr.write(`${line}\n`);
}

/** `loadLiteRt` has no option to skip its WebGPU probe, which always fails in Node and warns. */
async function loadRuntime(): Promise<void> {
  Object.assign(globalThis, { self: globalThis, importScripts });
  const { warn } = console;
  console.warn = (...values: unknown[]) => {
    if (!String(values[0]).includes('WebGPU')) warn(...values);
  };
  try {
    await loadLiteRt(`${WASM_DIRECTORY}/`);
  } finally {
    console.warn = warn;
  }
}

export function getModelPath(name: ModelName): string {
  return path.join(MODEL_DIRECTORY, `${name}.tflite`);
}

/** Runs the committed models on one thread. LiteRT loads on the first run. */
export function createNodeModelRunner(): ModelRunner {
  return createLiteRtModelRunner(async (name) => {
    await (getGlobalLiteRtPromise() ?? loadRuntime());
    return new Uint8Array(await readFile(getModelPath(name)));
  });
}
