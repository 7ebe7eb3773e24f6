import { MANIFEST_FILE_NAME } from '../pack/manifest';
import type { PackServer } from '../services/pack';
import { runWithTimeout } from './runWithTimeout';

const REQUEST_TIMEOUT_MS = 60_000;

type FetchFunction = (
  url: string,
  init: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<Pick<Response, 'status' | 'arrayBuffer'>>;

export function createHttpPackServer(serverUrl: string, fetchUrl: FetchFunction): PackServer {
  function fetchBytes(
    fileName: string,
    headers: Record<string, string>,
    expectedStatus: number,
  ): Promise<Uint8Array> {
    const url = `${serverUrl.replace(/\/+$/, '')}/packs/${fileName}`;
    async function request(controller: AbortController): Promise<Uint8Array> {
      const response = await fetchUrl(url, { headers, signal: controller.signal });
      if (response.status !== expectedStatus) {
        // A proxy that ignores Range would otherwise keep sending the whole file.
        controller.abort();
        throw new Error(`GET ${url} returned ${response.status}; expected ${expectedStatus}`);
      }
      return new Uint8Array(await response.arrayBuffer());
    }
    const timeoutError = new Error(`GET ${url} exceeded ${REQUEST_TIMEOUT_MS} ms`);
    return runWithTimeout(request, REQUEST_TIMEOUT_MS, timeoutError);
  }

  return {
    fetchManifest: async () =>
      new TextDecoder().decode(await fetchBytes(MANIFEST_FILE_NAME, {}, 200)),
    fetchRange: (packFileName, offset, byteCount) =>
      fetchBytes(packFileName, { Range: `bytes=${offset}-${offset + byteCount - 1}` }, 206),
  };
}
