import { existsSync, realpathSync } from 'node:fs';
import path from 'node:path';

import { isProductionProfile } from '../../plugins/deploymentSettings';

/**
 * Returns the export directory of the pack that a native build bundles. The production profile
 * never falls back to the sample export.
 */
export function selectExportsDirectory(
  projectRoot: string,
  environment: Record<string, string | undefined>,
): string {
  const sampleDirectory = path.join(projectRoot, 'data/sample');
  const requestedPath = environment.EXPORTS_DIRECTORY || 'data/exports';
  const directory = path.resolve(projectRoot, requestedPath);
  const isProduction = isProductionProfile(environment);

  if (!existsSync(directory)) {
    if (!isProduction && !environment.EXPORTS_DIRECTORY) return sampleDirectory;
    throw new Error(`Export directory "${requestedPath}" does not exist; run npm run data:import`);
  }
  if (isProduction && realpathSync(directory) === realpathSync(sampleDirectory)) {
    throw new Error(
      `Export directory "${requestedPath}" is the sample, which BUILD_PROFILE "production" refuses`,
    );
  }
  return directory;
}
