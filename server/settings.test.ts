import { readSettings } from './settings';

const REQUIRED_VARIABLES = {
  AI_API_KEY: 'dummy-key',
  AI_MODEL: 'mock-model',
  PACK_DIRECTORY: __dirname,
  TRUSTED_PROXY_COUNT: '1',
};

it('applies defaults to the optional settings', () => {
  expect(readSettings(REQUIRED_VARIABLES)).toMatchObject({
    port: 8080,
    limits: { clientRequestsPerMinute: 20, clientRequestsPerDay: 200, totalRequestsPerDay: 5000 },
  });
});

it('reads a limit as a number', () => {
  const settings = readSettings({ ...REQUIRED_VARIABLES, TOTAL_REQUESTS_PER_DAY: '30' });

  expect(settings.limits.totalRequestsPerDay).toBe(30);
});

it.each([
  ['AI_API_KEY', ''],
  ['AI_BASE_URL', 'provider'],
  ['PACK_DIRECTORY', __filename],
  ['PORT', '70000'],
  ['TOTAL_REQUESTS_PER_DAY', '0'],
  ['TRUSTED_PROXY_COUNT', 'yes'],
])('names %s when its value is invalid', (name, value) => {
  expect(() => readSettings({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
});

it('keeps the API key out of its error', () => {
  expect(() => readSettings({ AI_API_KEY: 'dummy-key' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('dummy-key') }),
  );
});
