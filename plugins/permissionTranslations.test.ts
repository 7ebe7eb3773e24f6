import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { readPermissionTranslations } from './permissionTranslations';

const CAMERA_PROMPT = 'The camera identifies paintings and reads wall labels.';

let catalogueDirectory: string;

beforeEach(() => {
  catalogueDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'catalogues-'));
});

afterEach(() => fs.rmSync(catalogueDirectory, { recursive: true }));

function readGermanCameraPrompt(translation: string): string | undefined {
  const catalogue = `msgid ""\nmsgstr ""\n\nmsgid "${CAMERA_PROMPT}"\nmsgstr ${JSON.stringify(translation)}\n`;
  fs.writeFileSync(path.join(catalogueDirectory, 'de.po'), catalogue);
  return readPermissionTranslations(catalogueDirectory, ['de']).de?.ios.NSCameraUsageDescription;
}

it('reads a prompt from the catalogue of its language', () => {
  expect(readGermanCameraPrompt('Die Kamera erkennt Gemälde.')).toBe('Die Kamera erkennt Gemälde.');
});

it('falls back to English for an empty translation', () => {
  expect(readGermanCameraPrompt('')).toBe(CAMERA_PROMPT);
});

it('escapes double quotes for InfoPlist.strings', () => {
  expect(readGermanCameraPrompt('Die "Kamera"')).toBe('Die \\"Kamera\\"');
});
