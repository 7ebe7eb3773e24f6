import { Hono } from 'hono';

import { startHttpServer } from '../../server/httpServer';

export interface ProviderRequest {
  headers: Record<string, string>;
  body: {
    model: string;
    max_tokens: number;
    system: string;
    messages: {
      role: string;
      content: { type: string; text?: string; source?: { data: string } }[];
    }[];
    output_config: { format: { type: string; schema: { required: string[] } } };
  };
  /** Aborts when the caller disconnects. */
  signal: AbortSignal;
}

export type ProviderHandler = (request: ProviderRequest) => Response | Promise<Response>;

export interface MockProvider {
  baseUrl: string;
  requests: ProviderRequest[];
  setHandler(handler: ProviderHandler): void;
  close(): Promise<void>;
}

/** A Messages API response, after the SDK's `Message` type. */
export function createMessageResponse(text: string, stopReason = 'end_turn'): Response {
  return Response.json({
    id: 'msg_mock',
    type: 'message',
    role: 'assistant',
    model: 'mock-model',
    content: [{ type: 'text', text, citations: null }],
    stop_reason: stopReason,
    stop_sequence: null,
    usage: { input_tokens: 500, output_tokens: 50 },
  });
}

export function createOutputResponse(fields: object): Response {
  return createMessageResponse(JSON.stringify({ isInScope: true, ...fields }));
}

export function createErrorResponse(status: number, type: string, message = 'Mock'): Response {
  return Response.json({ type: 'error', error: { type, message } }, { status });
}

/** A handler that sends nothing until the caller has disconnected. */
export function waitForDisconnect({ signal }: ProviderRequest): Promise<Response> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve(new Response())));
}

/** Starts a loopback mock of the provider's Messages API. */
export async function startMockProvider(): Promise<MockProvider> {
  const requests: ProviderRequest[] = [];
  let handler: ProviderHandler = () => createOutputResponse({ answer: 'In Saint-Rémy.' });

  const app = new Hono().post('/v1/messages', async ({ req }) => {
    const request = { headers: req.header(), body: await req.json(), signal: req.raw.signal };
    requests.push(request);
    return handler(request);
  });
  const server = await startHttpServer(app, { host: '127.0.0.1', port: 0 });

  return {
    baseUrl: `http://127.0.0.1:${server.port}`,
    requests,
    setHandler(nextHandler) {
      handler = nextHandler;
    },
    close: server.close,
  };
}
