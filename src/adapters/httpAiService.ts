import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'react-native-compressor';

import type { AiService } from '../services/ai';
import type { AppConfig } from '../services/device';
import { createAiClient } from './aiClient';

const UPLOAD_MAX_SIDE_PX = 1024;
const UPLOAD_JPEG_QUALITY = 0.7;

// On Android, `File.write` ignores a short write on a full disk; a handle throws.
function writeFile(file: File, bytes: Uint8Array): void {
  const handle = file.open(FileMode.WriteOnly);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

// The compressor gets a temporary file because its Android build reads base64 input as a path.
async function compressPhoto(jpegBytes: Uint8Array): Promise<string> {
  const file = new File(Paths.cache, `upload-${randomUUID()}.jpg`);
  file.create();
  try {
    writeFile(file, jpegBytes);
    return await Image.compress(file.uri, {
      compressionMethod: 'auto',
      maxWidth: UPLOAD_MAX_SIDE_PX,
      maxHeight: UPLOAD_MAX_SIDE_PX,
      quality: UPLOAD_JPEG_QUALITY,
      output: 'jpg',
      returnableOutputType: 'base64',
    });
  } finally {
    file.delete();
  }
}

export function createHttpAiService({ serverUrl }: AppConfig): AiService {
  return createAiClient({ serverUrl, compressPhoto });
}
