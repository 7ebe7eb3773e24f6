import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { ASK_REQUEST } from './fixtures';
import { createOutputResponse, startMockProvider } from './mockProvider';
import { spawnServer, startServerProcess } from './serverProcess';

jest.setTimeout(60_000);

it('exits with the names of the missing settings', async () => {
  const child = spawnServer({});

  const [errorOutput, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);

  expect(errorOutput).toMatch(/AI_API_KEY.*AI_MODEL.*PACK_DIRECTORY.*TRUSTED_PROXY_COUNT/s);
  expect(exitCode).toBe(1);
});

it('finishes the request in flight after SIGTERM, then exits', async () => {
  const provider = await startMockProvider();
  const { child, serverUrl, stopping } = await startServerProcess(provider.baseUrl);
  const exit = once(child, 'exit');
  provider.setHandler(async () => {
    child.kill('SIGTERM');
    await stopping;
    return createOutputResponse({ answer: 'In Saint-Rémy.' });
  });

  try {
    const response = await fetch(`${serverUrl}/v1/ai/ask`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(ASK_REQUEST),
    });

    expect(await response.json()).toEqual({ answer: 'In Saint-Rémy.' });
    expect(await exit).toEqual([0, null]);
  } finally {
    child.kill();
    await provider.close();
  }
});
