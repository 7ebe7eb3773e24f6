import { type } from 'arktype';

/** Increment when a released app could not read the new files. */
export const PACK_FORMAT_VERSION = 1;

/** Files are downloaded and verified in chunks of this size; it is part of the format. */
export const CHUNK_BYTE_COUNT = 512 * 1024;

export const MANIFEST_FILE_NAME = 'manifest.json';
export const INDEX_FILE_NAME = 'recognition.bin';
export const DATABASE_FILE_NAMES = ['museums.db', 'catalogue.db', 'images.db'] as const;
export const PACK_FILE_NAMES = [...DATABASE_FILE_NAMES, INDEX_FILE_NAME] as const;

export type PackFileName = (typeof PACK_FILE_NAMES)[number];

const sha256Schema = type('string').matching(/^[0-9a-f]{64}$/);

const fileSchema = type({
  byteCount: 'number.integer > 0',
  sha256: sha256Schema,
  chunkSha256: sha256Schema.array(),
}).narrow(
  (file, context) =>
    file.chunkSha256.length === Math.ceil(file.byteCount / CHUNK_BYTE_COUNT) ||
    context.mustBe(`described by one chunkSha256 for each ${CHUNK_BYTE_COUNT} bytes`),
);

const manifestSchema = type({
  formatVersion: 'number.integer',
  modelVersion: 'string',
  /** Identifies the pack's content. */
  version: sha256Schema,
  /** Milliseconds since the Unix epoch. */
  builtAt: '0 <= number.integer <= 8640000000000000',
  /** The production build refuses a pack that was built from the sample export. */
  isSample: 'boolean',
  recordCount: 'number.integer >= 0',
  museumCount: 'number.integer >= 0',
  countryCount: 'number.integer >= 0',
  checklistCount: 'number.integer >= 0',
  // Only the fixed names are accepted, so no manifest can name a path outside the pack directory.
  files: {
    '+': 'reject',
    'museums.db': fileSchema,
    'catalogue.db': fileSchema,
    'images.db': fileSchema,
    'recognition.bin': fileSchema,
  },
});

export type PackManifest = typeof manifestSchema.infer;
export type PackFile = typeof fileSchema.infer;

export type PackErrorReason =
  | 'format-mismatch'
  | 'model-mismatch'
  | 'invalid-manifest'
  | 'corrupt-file'
  | 'network'
  | 'download-stopped'
  | 'storage';

export class PackError extends Error {
  constructor(
    readonly reason: PackErrorReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'PackError';
  }
}

const jsonSchema = type('string.json.parse').to({ formatVersion: 'number.integer' });

/** Throws `PackError` unless `json` describes a pack that works with `modelVersion`. */
export function parseManifest(json: string, modelVersion: string): PackManifest {
  // The version is checked first because another format can have other fields.
  const header = jsonSchema(json);
  if (header instanceof type.errors) {
    throw new PackError('invalid-manifest', `${MANIFEST_FILE_NAME} is invalid: ${header.summary}`);
  }
  if (header.formatVersion !== PACK_FORMAT_VERSION) {
    throw new PackError(
      'format-mismatch',
      `Pack formatVersion is ${header.formatVersion}; expected ${PACK_FORMAT_VERSION}`,
    );
  }
  const manifest = manifestSchema(header);
  if (manifest instanceof type.errors) {
    throw new PackError(
      'invalid-manifest',
      `${MANIFEST_FILE_NAME} is invalid: ${manifest.summary}`,
    );
  }
  if (manifest.modelVersion !== modelVersion) {
    throw new PackError(
      'model-mismatch',
      `Pack modelVersion is "${manifest.modelVersion}"; expected "${modelVersion}"`,
    );
  }
  return manifest;
}

export function getPackByteCount(manifest: PackManifest): number {
  return PACK_FILE_NAMES.reduce((total, name) => total + manifest.files[name].byteCount, 0);
}
