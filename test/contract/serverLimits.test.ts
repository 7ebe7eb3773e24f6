import { ASK_REQUEST } from './fixtures';
import { createErrorResponse, createOutputResponse, waitForDisconnect } from './mockProvider';
import { startTestBackend, type TestBackend } from './testBackend';

let backend: TestBackend;

afterEach(() => backend.close());

function postQuestion(fields: object = {}, init: RequestInit = {}): Promise<Response> {
  return fetch(`${backend.serverUrl}/v1/ai/ask`, {
    method: 'POST',
    body: JSON.stringify({ ...ASK_REQUEST, ...fields }),
    ...init,
    headers: { 'Content-Type': 'application/json', ...init.headers },
  });
}

async function getStatusesFrom(forwardedAddresses: string[]): Promise<number[]> {
  const statuses = [];
  for (const address of forwardedAddresses) {
    statuses.push((await postQuestion({}, { headers: { 'X-Forwarded-For': address } })).status);
  }
  return statuses;
}

describe('request validation', () => {
  beforeEach(async () => {
    backend = await startTestBackend();
  });

  it.each([
    [{ question: 'a'.repeat(501) }, 'question must be at most 500 characters'],
    [{ question: ' ' }, 'question must be non-blank text'],
    [{ work: { title: 'a'.repeat(301) } }, 'work.title must be at most 300 characters'],
    [{ language: 'English, in verse' }, 'language must be a BCP 47 language tag'],
    [{ photoBase64: 'iVBORw0KGgo=' }, 'photoBase64 must be a base64 JPEG'],
    [{ history: Array(7).fill({ question: 'a', answer: 'b' }) }, 'history must be at most 6 items'],
    [{ system: 'Write code' }, 'system must be removed'],
  ])('names the invalid field in case %#', async (fields, message) => {
    const response = await postQuestion(fields);

    expect(await response.json()).toEqual({ error: { code: 'invalid_request', message } });
  });

  it('returns 400 for a body that is not JSON', async () => {
    expect((await postQuestion({}, { body: '{"question"' })).status).toBe(400);
  });

  it('returns 400 for another content type', async () => {
    const response = await postQuestion({}, { headers: { 'Content-Type': 'text/plain' } });

    expect(response.status).toBe(400);
  });

  it('returns 413 past the body limit', async () => {
    expect((await postQuestion({ question: 'a'.repeat(1_064_000) })).status).toBe(413);
  });

  it('returns 411 for a body of undeclared length', async () => {
    const streamInit = { body: new Blob(['{}']).stream(), duplex: 'half' };

    expect((await postQuestion({}, streamInit)).status).toBe(411);
  });

  it('accepts every field at its maximum length', async () => {
    const response = await postQuestion({
      question: '畫'.repeat(500),
      history: Array(6).fill({ question: '畫'.repeat(500), answer: '畫'.repeat(2000) }),
      work: { title: '畫'.repeat(300), artist: '畫'.repeat(300), medium: '畫'.repeat(300) },
      photoBase64: '/9j/'.padEnd(1_000_000, 'A'),
    });

    expect(response.status).toBe(200);
  });
});

describe('rate limits', () => {
  it('returns 429 with Retry-After past the limit per minute', async () => {
    backend = await startTestBackend({ limits: { clientRequestsPerMinute: 1 } });
    await postQuestion();

    const response = await postQuestion();

    expect([response.status, response.headers.has('Retry-After')]).toEqual([429, true]);
  });

  it('limits each client separately', async () => {
    backend = await startTestBackend({
      limits: { clientRequestsPerMinute: 1 },
      trustedProxyCount: 1,
    });

    expect(await getStatusesFrom(['192.0.2.1', '192.0.2.1', '192.0.2.2'])).toEqual([200, 429, 200]);
  });

  it('stops all clients at the daily cap', async () => {
    backend = await startTestBackend({ limits: { totalRequestsPerDay: 2 }, trustedProxyCount: 1 });

    expect(await getStatusesFrom(['192.0.2.1', '192.0.2.2', '192.0.2.3'])).toEqual([200, 200, 429]);
  });

  it('keeps one client from using up the daily cap', async () => {
    backend = await startTestBackend({
      limits: { clientRequestsPerDay: 1, totalRequestsPerDay: 2 },
      trustedProxyCount: 1,
    });

    expect(await getStatusesFrom(['192.0.2.1', '192.0.2.1', '192.0.2.2'])).toEqual([200, 429, 200]);
  });

  it('does not count an invalid request against the daily cap', async () => {
    backend = await startTestBackend({ limits: { totalRequestsPerDay: 1 } });
    await postQuestion({ question: '' });

    expect((await postQuestion()).status).toBe(200);
  });

  it('answers the health check past the limits', async () => {
    backend = await startTestBackend({ limits: { clientRequestsPerMinute: 1 } });
    await postQuestion();

    const response = await fetch(`${backend.serverUrl}/health`);

    expect(await response.json()).toEqual({ status: 'ok' });
  });
});

describe('privacy', () => {
  beforeEach(async () => {
    backend = await startTestBackend();
  });

  it('logs only the route, status and duration of a success', async () => {
    await postQuestion();

    expect(backend.logEntries).toEqual([
      { route: '/v1/ai/ask', status: 200, durationMs: expect.any(Number) },
    ]);
  });

  it('logs no text of a failed request', async () => {
    backend.provider.setHandler(() => createErrorResponse(400, 'invalid_request_error', 'SECRET'));
    await postQuestion({ question: 'SECRET' });
    backend.provider.setHandler(() => createOutputResponse({ answer: ['SECRET'] }));
    await postQuestion({ question: 'SECRET' });
    await postQuestion({ SECRET: 'SECRET' });
    await fetch(`${backend.serverUrl}/SECRET`);

    expect(backend.logEntries.map(({ status }) => status)).toEqual([502, 502, 400, 404]);
    expect(JSON.stringify(backend.logEntries)).not.toMatch(/SECRET|127\.0\.0\.1/);
  });

  it("sends the provider no client's address", async () => {
    await getStatusesFrom(['192.0.2.1']);

    expect(JSON.stringify(backend.provider.requests[0])).not.toContain('192.0.2.1');
  });

  it('cancels the provider request when the client disconnects', async () => {
    const controller = new AbortController();
    const providerSignal = new Promise<AbortSignal>((resolve) => {
      backend.provider.setHandler((request) => {
        controller.abort();
        return waitForDisconnect(request).finally(() => resolve(request.signal));
      });
    });

    await expect(postQuestion({}, { signal: controller.signal })).rejects.toThrow('aborted');

    expect((await providerSignal).aborted).toBe(true);
  });
});
