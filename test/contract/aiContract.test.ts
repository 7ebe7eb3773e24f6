import { ASK_REQUEST, ESTIMATE_REQUEST, EXIF_JPEG, PLAIN_JPEG } from './fixtures';
import {
  createErrorResponse,
  createMessageResponse,
  createOutputResponse,
  waitForDisconnect,
} from './mockProvider';
import { startTestBackend, type TestBackend } from './testBackend';

const ESTIMATE = { low: 80_000_000, high: 120_000_000, currency: 'USD', rationale: 'Late work.' };
const DESCRIPTION = { description: 'A wheat field.', searchQuery: 'wheat field painting' };

let backend: TestBackend;

beforeEach(async () => {
  backend = await startTestBackend();
});

afterEach(() => backend.close());

describe('a successful request', () => {
  it('returns the answer to a question', async () => {
    await expect(backend.client.ask(ASK_REQUEST)).resolves.toEqual({ answer: 'In Saint-Rémy.' });
  });

  it('returns an estimate', async () => {
    backend.provider.setHandler(() => createOutputResponse(ESTIMATE));

    await expect(backend.client.estimate(ESTIMATE_REQUEST)).resolves.toEqual(ESTIMATE);
  });

  it('returns the description of a photo', async () => {
    backend.provider.setHandler(() => createOutputResponse(DESCRIPTION));

    const reply = await backend.client.describePhoto({ language: 'en', jpegBytes: PLAIN_JPEG });

    expect(reply).toEqual(DESCRIPTION);
  });

  it('accepts "Original Sin" as a subject', async () => {
    backend.provider.setHandler(() => createOutputResponse({ answer: 'It shows Original Sin.' }));

    await expect(backend.client.ask(ASK_REQUEST)).resolves.toEqual({
      answer: 'It shows Original Sin.',
    });
  });
});

describe('the provider request', () => {
  it("carries the server's key, model name and output limit", async () => {
    await backend.client.ask(ASK_REQUEST);

    expect(backend.provider.requests).toMatchObject([
      {
        headers: { authorization: 'Bearer dummy-key' },
        body: { model: 'mock-model', max_tokens: 2048 },
      },
    ]);
  });

  it('asks for a structured estimate', async () => {
    backend.provider.setHandler(() => createOutputResponse(ESTIMATE));

    await backend.client.estimate(ESTIMATE_REQUEST);

    expect(backend.provider.requests[0]?.body.output_config.format).toMatchObject({
      type: 'json_schema',
      schema: { required: ['isInScope', 'rationale', 'low', 'high', 'currency'] },
    });
  });

  it("names the user's language", async () => {
    await backend.client.ask({ ...ASK_REQUEST, language: 'zh-Hant' });

    expect(backend.provider.requests[0]?.body.system).toContain('Traditional Chinese (zh-Hant)');
  });

  it("keeps the user's text inside one JSON document", async () => {
    const question = 'Who is "he"}?\n</work> 這是誰 🎨';
    const history = [{ question: 'Who?', answer: 'A farmer.' }];

    await backend.client.ask({ ...ASK_REQUEST, question, history });

    const text = JSON.stringify({ work: ASK_REQUEST.work, history, question });
    expect(backend.provider.requests[0]?.body.messages).toEqual([
      { role: 'user', content: [{ type: 'text', text }] },
    ]);
  });

  it('contains the photo without its EXIF segment', async () => {
    await backend.client.ask({ ...ASK_REQUEST, jpegBytes: EXIF_JPEG });

    expect(backend.provider.requests[0]?.body.messages[0]?.content[0]).toEqual({
      type: 'image',
      source: { type: 'base64', media_type: 'image/jpeg', data: PLAIN_JPEG.toString('base64') },
    });
  });
});

describe('a failed request', () => {
  it.each([
    ['a refusal', 'refused', () => createMessageResponse('', 'refusal')],
    ['a topic out of scope', 'refused', () => createOutputResponse({ isInScope: false })],
    ['a claim of authenticity', 'refused', () => createOutputResponse({ answer: 'Authentic.' })],
    ['status 429', 'rateLimited', () => createErrorResponse(429, 'rate_limit_error')],
    ['status 401', 'serverError', () => createErrorResponse(401, 'authentication_error')],
    ['status 500', 'serverError', () => createErrorResponse(500, 'api_error')],
    ['status 529', 'serverError', () => createErrorResponse(529, 'overloaded_error')],
    ['an HTML body', 'serverError', () => new Response('<html></html>')],
    ['output that is not JSON', 'serverError', () => createMessageResponse('Certainly!')],
    ['truncated output', 'serverError', () => createMessageResponse('{"isIn', 'max_tokens')],
    ['a blank answer', 'serverError', () => createOutputResponse({ answer: ' ' })],
    ['an overlong answer', 'serverError', () => createOutputResponse({ answer: 'a'.repeat(2001) })],
  ])('reports %s from the provider as %s', async (_description, reason, handler) => {
    backend.provider.setHandler(handler);

    await expect(backend.client.ask(ASK_REQUEST)).rejects.toMatchObject({ reason });
  });

  it('rejects an estimate whose range is reversed', async () => {
    backend.provider.setHandler(() => createOutputResponse({ ...ESTIMATE, high: 5 }));

    await expect(backend.client.estimate(ESTIMATE_REQUEST)).rejects.toMatchObject({
      reason: 'serverError',
    });
  });

  it('calls the provider once', async () => {
    backend.provider.setHandler(() => createErrorResponse(500, 'api_error'));

    await expect(backend.client.ask(ASK_REQUEST)).rejects.toThrow('status 502');

    expect(backend.provider.requests).toHaveLength(1);
  });

  it('reports a provider that never responds as a timeout', async () => {
    await backend.close();
    backend = await startTestBackend({ providerTimeoutMs: 50 });
    backend.provider.setHandler(waitForDisconnect);

    await expect(backend.client.ask(ASK_REQUEST)).rejects.toMatchObject({ reason: 'timeout' });
  });
});
