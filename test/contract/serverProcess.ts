import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  child: ChildProcessWithoutNullStreams;
  serverUrl: string;
  /** Resolves when the server logs that it has begun to shut down. */
  stopping: Promise<unknown>;
}

/** Runs the production entry point with only these variables, so that no real key reaches it. */
export function spawnServer(variables: Record<string, string>): ChildProcessWithoutNullStreams {
  return spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: { NODE_ENV: 'production', ...variables },
  });
}

export async function startServerProcess(
  providerBaseUrl: string,
  variables: Record<string, string> = {},
): Promise<ServerProcess> {
  const child = spawnServer({
    AI_API_KEY: 'dummy-key',
    AI_BASE_URL: providerBaseUrl,
    AI_MODEL: 'mock-model',
    PACK_DIRECTORY: 'data/sample',
    TRUSTED_PROXY_COUNT: '0',
    HOST: '127.0.0.1',
    PORT: '0',
    ...variables,
  });
  child.stderr.pipe(process.stderr);
  const lines = createInterface(child.stdout);

  function waitForEvent(event: string): Promise<{ port: number }> {
    return new Promise((resolve, reject) => {
      lines.on('line', (line) => {
        const entry = JSON.parse(line);
        if (entry.event === event) resolve(entry);
      });
      lines.on('close', () => reject(new Error(`The server exited before event "${event}"`)));
    });
  }

  const { port } = await waitForEvent('listening');
  return { child, serverUrl: `http://127.0.0.1:${port}`, stopping: waitForEvent('stopping') };
}
