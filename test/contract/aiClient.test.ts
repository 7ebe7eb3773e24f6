import { createAiClient } from '../../src/adapters/aiClient';
import { ASK_REQUEST } from './fixtures';

// Failures that the real server cannot produce: a stalled connection, a captive portal, no route.

const client = createAiClient({ serverUrl: 'http://127.0.0.1/', compressPhoto: async () => '' });
let fetchSpy: jest.SpiedFunction<typeof fetch>;

beforeEach(() => {
  jest.useFakeTimers();
  fetchSpy = jest.spyOn(globalThis, 'fetch');
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('times out after 20 seconds', async () => {
  fetchSpy.mockImplementation(
    (_url, init) =>
      new Promise((_resolve, reject) => init?.signal?.addEventListener('abort', reject)),
  );
  const onError = jest.fn();
  client.ask(ASK_REQUEST).catch(onError);

  await jest.advanceTimersByTimeAsync(19_999);
  expect(onError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ reason: 'timeout' }));
});

it('times out when the body never arrives', async () => {
  fetchSpy.mockResolvedValue(new Response(new ReadableStream()));
  const onError = jest.fn();
  client.ask(ASK_REQUEST).catch(onError);

  await jest.advanceTimersByTimeAsync(20_000);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ reason: 'timeout' }));
});

it('reports a network error as unreachable', async () => {
  fetchSpy.mockRejectedValue(new TypeError('Network request failed'));

  await expect(client.ask(ASK_REQUEST)).rejects.toMatchObject({ reason: 'unreachable' });
});

it.each(['<html>Museum Wi-Fi</html>', '{"answer":42}', 'null'])(
  'reports the body %s as a malformed reply',
  async (body) => {
    fetchSpy.mockResolvedValue(new Response(body));

    await expect(client.ask(ASK_REQUEST)).rejects.toMatchObject({ reason: 'malformedReply' });
  },
);

it('accepts a server URL that ends with a slash', async () => {
  fetchSpy.mockResolvedValue(new Response('{"answer":"Yes."}'));

  await client.ask(ASK_REQUEST);

  expect(fetchSpy.mock.calls[0]?.[0]).toBe('http://127.0.0.1/v1/ai/ask');
});
