import type { BackupFileService } from '../../src/services/backupFiles';

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

function openFilePicker(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export function createBrowserBackupFiles(): BackupFileService {
  return {
    async createFile(fileName) {
      const parts: Blob[] = [];
      return {
        appendBytes: async (bytes) => void parts.push(new Blob([bytes.slice()])),
        close: async () => downloadBlob(new Blob(parts, { type: 'application/x-tar' }), fileName),
        async discard() {},
      };
    },
    async pickFile() {
      const file = await openFilePicker();
      return (
        file && {
          byteLength: file.size,
          readBytes: async (offset, length) =>
            new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
          async close() {},
        }
      );
    },
    async computeSha256(bytes) {
      return new Uint8Array(await crypto.subtle.digest('SHA-256', bytes.slice()));
    },
  };
}
