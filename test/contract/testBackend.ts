import { createAiClient } from '../../src/adapters/aiClient';
import type { AiService } from '../../src/services/ai';
import { createAnthropicModel } from '../../server/anthropicModel';
import { createApp } from '../../server/app';
import { startHttpServer } from '../../server/httpServer';
import type { RequestLimits } from '../../server/requestLimiter';
import type { LogEntry } from '../../server/requestLog';
import { DEFAULT_REQUEST_LIMITS } from '../../server/settings';
import { startMockProvider, type MockProvider } from './mockProvider';

interface TestBackendOptions {
  limits?: Partial<RequestLimits>;
  trustedProxyCount?: number;
  providerTimeoutMs?: number;
}

export interface TestBackend {
  serverUrl: string;
  /** The production client, with a compressor that changes nothing. */
  client: AiService;
  provider: MockProvider;
  logEntries: LogEntry[];
  close(): Promise<void>;
}

/** Starts the production server and provider SDK on loopback, in front of a mock provider. */
export async function startTestBackend(options: TestBackendOptions = {}): Promise<TestBackend> {
  // The SDK would add a developer's own headers to the requests that the mock records.
  delete process.env.ANTHROPIC_CUSTOM_HEADERS;

  const provider = await startMockProvider();
  const logEntries: LogEntry[] = [];
  const app = createApp({
    model: createAnthropicModel({
      apiKey: 'dummy-key',
      baseUrl: provider.baseUrl,
      modelName: 'mock-model',
      timeoutMs: options.providerTimeoutMs ?? 18_000,
    }),
    packDirectory: 'build/sample-pack',
    limits: { ...DEFAULT_REQUEST_LIMITS, ...options.limits },
    trustedProxyCount: options.trustedProxyCount ?? 0,
    writeLog: (entry) => logEntries.push(entry),
  });
  const server = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  const serverUrl = `http://127.0.0.1:${server.port}`;

  return {
    serverUrl,
    client: createAiClient({
      serverUrl,
      compressPhoto: async (jpegBytes) => Buffer.from(jpegBytes).toString('base64'),
    }),
    provider,
    logEntries,
    async close() {
      await server.close();
      await provider.close();
    },
  };
}
