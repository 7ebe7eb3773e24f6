import { type } from 'arktype';

import { describeError, NotFoundError, QueryTimeoutError, TransientError } from './errors';
import type { RequestPolicy } from './policies';
import type { ResponseCache } from './responseCache';

const MAX_ATTEMPT_COUNT = 6;
const MAX_URL_LENGTH_IN_MESSAGE = 160;

export interface Clock {
  getTime(): number;
  sleep(durationMs: number): Promise<void>;
}

interface HttpRequest {
  policy: RequestPolicy;
  url: string;
  query?: Record<string, string>;
  /** Makes the request a POST. */
  form?: Record<string, string>;
  accept?: string;
  /** Detects a server-side timeout, which can come with any status. */
  isQueryTimeout?(body: string): boolean;
}

interface HttpClientOptions {
  userAgent: string;
  cache: ResponseCache;
  clock: Clock;
  logWarning(message: string): void;
}

/** `header` is a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: string | null, now: number): number {
  if (!header) return 0;
  return (/^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now) || 0;
}

function buildUrl({ url, query }: HttpRequest): string {
  return query ? `${url}?${new URLSearchParams(query)}` : url;
}

function describeRequest(request: HttpRequest): string {
  return `${request.policy.name} (${buildUrl(request).slice(0, MAX_URL_LENGTH_IN_MESSAGE)})`;
}

function parseJson(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    // Firewalls answer with an HTML page and status 200.
    throw new TransientError(`the response is not JSON: ${body.toString().slice(0, 80)}`);
  }
}

/** Applies each source's rate limit and retry rules. Callers send one request at a time. */
export class HttpClient {
  private readonly nextRequestTimes = new Map<string, number>();

  constructor(private readonly options: HttpClientOptions) {}

  /** Caches a response once `parse` has accepted it. `parse` can throw `TransientError`. */
  async fetchJson<Result>(
    request: HttpRequest,
    parse: (json: unknown) => Result | type.errors,
  ): Promise<Result> {
    const parseBody = (body: Buffer): Result => {
      const result = parse(parseJson(body));
      if (!(result instanceof type.errors)) return result;
      throw new Error(`${describeRequest(request)} has an unexpected format: ${result.summary}`);
    };
    const cacheKey = JSON.stringify([buildUrl(request), request.form]);
    const cachedBody = await this.options.cache.readBody(cacheKey);
    if (cachedBody) return parseBody(cachedBody);
    return this.runWithRetries(request, async (body) => {
      const result = parseBody(body);
      await this.options.cache.writeBody(cacheKey, body);
      return result;
    });
  }

  fetchBytes(request: HttpRequest): Promise<Buffer> {
    return this.runWithRetries(request, async (body) => body);
  }

  private async runWithRetries<Result>(
    request: HttpRequest,
    handleBody: (body: Buffer) => Promise<Result>,
  ): Promise<Result> {
    const { clock, logWarning } = this.options;
    const { name, intervalMs, backoffMs } = request.policy;
    for (let attempt = 1; ; attempt++) {
      await clock.sleep(Math.max(0, (this.nextRequestTimes.get(name) ?? 0) - clock.getTime()));
      let pauseMs = intervalMs;
      try {
        return await handleBody(await this.sendRequest(request));
      } catch (error) {
        if (!(error instanceof TransientError)) throw error;
        pauseMs = Math.max(error.retryAfterMs, backoffMs * 2 ** (attempt - 1));
        if (attempt === MAX_ATTEMPT_COUNT) {
          throw new Error(`${describeRequest(request)} failed ${attempt} times`, { cause: error });
        }
        logWarning(`${name}: ${error.message}; retrying in ${Math.round(pauseMs / 1000)} s`);
      } finally {
        this.nextRequestTimes.set(name, clock.getTime() + pauseMs);
      }
    }
  }

  private async sendRequest(request: HttpRequest): Promise<Buffer> {
    const { response, body } = await this.readResponse(request);
    if (request.isQueryTimeout?.(body.toString())) {
      throw new QueryTimeoutError(`${describeRequest(request)} reported a query timeout`);
    }
    const { ok, status, headers } = response;
    if (ok) return body;
    if (
      status === 429 ||
      status >= 500 ||
      (status === 403 && request.policy.isForbiddenTransient)
    ) {
      const now = this.options.clock.getTime();
      throw new TransientError(
        `HTTP ${status}`,
        parseRetryAfterMs(headers.get('Retry-After'), now),
      );
    }
    const message = `${describeRequest(request)} returned HTTP ${status}`;
    throw status === 404 || status === 410 ? new NotFoundError(message) : new Error(message);
  }

  private async readResponse(request: HttpRequest): Promise<{ response: Response; body: Buffer }> {
    const { userAgent } = this.options;
    const { policy, form, accept = '*/*' } = request;
    const headers: Record<string, string> = { 'User-Agent': userAgent, Accept: accept };
    if (policy.userAgentHeader) headers[policy.userAgentHeader] = userAgent;
    try {
      const response = await fetch(buildUrl(request), {
        method: form ? 'POST' : 'GET',
        headers,
        body: form && new URLSearchParams(form),
        signal: AbortSignal.timeout(policy.timeoutMs),
      });
      return { response, body: Buffer.from(await response.arrayBuffer()) };
    } catch (error) {
      throw new TransientError(describeError(error));
    }
  }
}
