import { execFileSync, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import { copyPreviewFiles } from './previewFiles';
import { startDevServer } from './server';

const PACK_DIRECTORY = 'assets/pack';
const PHONE_PORT = Number(process.env.PHONE_PORT ?? 8081);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8082);
const SERVER_PORT = Number(process.env.SERVER_PORT ?? 8787);

function getExportsDirectory(): string {
  return (
    process.env.EXPORTS_DIRECTORY ?? (existsSync('data/exports') ? 'data/exports' : 'data/sample')
  );
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ??
    '127.0.0.1'
  );
}

function runScript(name: string, ...args: string[]): void {
  execFileSync('npm', ['run', '--silent', name, '--', ...args], { stdio: 'inherit' });
}

/** `serverHost` is the dev server's address as the bundled app sees it. */
function startMetro(projectRoot: string, port: number, serverHost: string): void {
  const expoCli = require.resolve('expo/bin/cli');
  const metro = spawn(
    process.execPath,
    [expoCli, 'start', projectRoot, '--dev-client', '--port', String(port)],
    {
      // Without a terminal on stdin, the two instances do not compete for key presses.
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_NO_WEB_SETUP: '1',
        SERVER_URL: `http://${serverHost}:${SERVER_PORT}`,
      },
    },
  );
  metro.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  process.on('exit', () => metro.kill());
}

async function main(): Promise<void> {
  runScript('i18n:compile');
  runScript('pack:build', '--exports-dir', getExportsDirectory(), '--output-dir', PACK_DIRECTORY);
  copyPreviewFiles();
  await startDevServer({ port: SERVER_PORT, packDirectory: PACK_DIRECTORY });

  const lanAddress = getLanAddress();
  startMetro('dev/browser', PREVIEW_PORT, 'localhost');
  startMetro('dev/phone', PHONE_PORT, lanAddress);
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

  console.log(`
  Browser preview  http://localhost:${PREVIEW_PORT}   (the first load takes about a minute)
  Screen states    http://localhost:${PREVIEW_PORT}/?scenarios
  Phone            Open the development build (docs/releasing.md) and enter http://${lanAddress}:${PHONE_PORT}
  Server           http://localhost:${SERVER_PORT}   (fake AI model)
`);
}

void main();
