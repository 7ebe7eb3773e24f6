import { statSync } from 'node:fs';

import { type } from 'arktype';

import type { ProviderSettings } from './anthropicModel';
import type { RequestLimits } from './requestLimiter';

export const DEFAULT_REQUEST_LIMITS: RequestLimits = {
  clientRequestsPerMinute: 20,
  clientRequestsPerDay: 200,
  totalRequestsPerDay: 5000,
};

/** Below the app's 20 s timeout, so that the app gets a response. */
const PROVIDER_TIMEOUT_MS = 18_000;

export interface Settings {
  host: string;
  port: number;
  packDirectory: string;
  trustedProxyCount: number;
  provider: ProviderSettings;
  limits: RequestLimits;
}

const integer = type('string.integer.parse');
const positiveInteger = integer.to('number > 0');
const directory = type.string.narrow(
  (path, context) =>
    statSync(path, { throwIfNoEntry: false })?.isDirectory() || context.mustBe('a directory'),
);

const environmentSchema = type({
  AI_API_KEY: 'string',
  AI_MODEL: 'string',
  AI_BASE_URL: "string.url = 'https://api.anthropic.com'",
  PACK_DIRECTORY: directory,
  TRUSTED_PROXY_COUNT: integer.to('number >= 0'),
  HOST: "string = '0.0.0.0'",
  PORT: integer.to('0 <= number <= 65535').default('8080'),
  'CLIENT_REQUESTS_PER_MINUTE?': positiveInteger,
  'CLIENT_REQUESTS_PER_DAY?': positiveInteger,
  'TOTAL_REQUESTS_PER_DAY?': positiveInteger,
});

/** Throws one error that names every missing or invalid variable. An empty value is missing. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value);
  const variables = environmentSchema(Object.fromEntries(nonEmptyEntries));
  if (variables instanceof type.errors) {
    throw new Error(`Invalid server settings:\n${variables.summary}`);
  }
  return {
    host: variables.HOST,
    port: variables.PORT,
    packDirectory: variables.PACK_DIRECTORY,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    provider: {
      apiKey: variables.AI_API_KEY,
      baseUrl: variables.AI_BASE_URL,
      modelName: variables.AI_MODEL,
      timeoutMs: PROVIDER_TIMEOUT_MS,
    },
    limits: {
      clientRequestsPerMinute:
        variables.CLIENT_REQUESTS_PER_MINUTE ?? DEFAULT_REQUEST_LIMITS.clientRequestsPerMinute,
      clientRequestsPerDay:
        variables.CLIENT_REQUESTS_PER_DAY ?? DEFAULT_REQUEST_LIMITS.clientRequestsPerDay,
      totalRequestsPerDay:
        variables.TOTAL_REQUESTS_PER_DAY ?? DEFAULT_REQUEST_LIMITS.totalRequestsPerDay,
    },
  };
}
