import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { selectExportsDirectory } from './exportsDirectory';

let projectRoot: string;

beforeEach(() => {
  projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'release-'));
  fs.mkdirSync(path.join(projectRoot, 'data/sample'), { recursive: true });
});

afterEach(() => fs.rmSync(projectRoot, { recursive: true }));

function selectRelativeDirectory(environment: Record<string, string>): string {
  return path.relative(projectRoot, selectExportsDirectory(projectRoot, environment));
}

it('uses the imported export in the production profile', () => {
  fs.mkdirSync(path.join(projectRoot, 'data/exports'));
  expect(selectRelativeDirectory({ BUILD_PROFILE: 'production' })).toBe('data/exports');
});

it('falls back to the sample in the preview profile', () => {
  expect(selectRelativeDirectory({ BUILD_PROFILE: 'preview' })).toBe('data/sample');
});

it('does not fall back to the sample in the production profile', () => {
  expect(() => selectRelativeDirectory({ BUILD_PROFILE: 'production' })).toThrow(
    'Export directory "data/exports" does not exist',
  );
});

it('refuses an explicit sample directory in the production profile', () => {
  const environment = { BUILD_PROFILE: 'production', EXPORTS_DIRECTORY: 'data/sample' };
  expect(() => selectRelativeDirectory(environment)).toThrow('"data/sample" is the sample');
});

it('rejects an EXPORTS_DIRECTORY that does not exist', () => {
  expect(() => selectRelativeDirectory({ EXPORTS_DIRECTORY: 'data/typo' })).toThrow(
    'Export directory "data/typo" does not exist',
  );
});
