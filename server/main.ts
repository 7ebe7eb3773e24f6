import { createAnthropicModel } from './anthropicModel';
import { createApp } from './app';
import { startHttpServer } from './httpServer';
import { readSettings } from './settings';

function writeLog(entry: object): void {
  console.log(JSON.stringify(entry));
}

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function runServer(): Promise<void> {
  const { host, port, provider, ...appSettings } = readSettings(process.env);
  const app = createApp({ ...appSettings, model: createAnthropicModel(provider), writeLog });
  const shutdownSignal = waitForShutdownSignal();
  const server = await startHttpServer(app, { host, port });
  writeLog({ event: 'listening', port: server.port });

  writeLog({ event: 'stopping', signal: await shutdownSignal });
  await server.close();
}

runServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
