import { availableParallelism } from 'node:os';
import path from 'node:path';

// On glibc, sharp must be loaded by the main thread before any worker thread loads it.
import 'sharp';
import { pool } from 'workerpool';

import type { WorkerMethods } from './worker';

export interface WorkerPool {
  run<Name extends keyof WorkerMethods>(
    name: Name,
    ...args: Parameters<WorkerMethods[Name]>
  ): Promise<void>;
  close(): Promise<void>;
}

/** Starts threads on demand, up to one for each core. */
export function createWorkerPool(): WorkerPool {
  const workers = pool(path.join(__dirname, 'worker.ts'), {
    maxWorkers: availableParallelism(),
    workerType: 'thread',
    workerThreadOpts: { execArgv: ['--require', require.resolve('tsx/cjs')] },
  });
  return {
    run: async (name, ...args) => await workers.exec(name, args),
    close: async () => void (await workers.terminate(true)),
  };
}
