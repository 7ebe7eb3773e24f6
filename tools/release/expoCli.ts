import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Placeholders that satisfy the production profile. No check sends a request to them. */
const PRODUCTION_ENVIRONMENT = {
  BUILD_PROFILE: 'production',
  APP_IDENTIFIER: 'example.releasecheck',
  SERVER_URL: 'https://server.example',
  SUPPORT_EMAIL: 'support@server.example',
  TERMS_URL: 'https://server.example/terms',
  PRIVACY_URL: 'https://server.example/privacy',
};

/** Runs the project's Expo CLI offline, with the production profile's app config. */
export function runExpoCli(args: string[], workingDirectory: string): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      ...PRODUCTION_ENVIRONMENT,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}
