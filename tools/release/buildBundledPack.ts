import { spawnSync } from 'node:child_process';

import { PROJECT_ROOT } from './expoCli';
import { selectExportsDirectory } from './exportsDirectory';

function buildBundledPack(): number {
  // A development build loads the bundle and its assets from Metro.
  if (process.env.BUILD_PROFILE === 'development') return 0;
  const exportsDirectory = selectExportsDirectory(PROJECT_ROOT, process.env);
  const options = ['--exports-dir', exportsDirectory, '--output-dir', 'assets/pack'];
  const { status } = spawnSync('npm', ['run', '--silent', 'pack:build', '--', ...options], {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
  });
  return status ?? 1;
}

try {
  process.exitCode = buildBundledPack();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
