export interface RequestPolicy {
  /** Requests with the same name share one rate limit. */
  name: string;
  /** The pause between the end of one request and the start of the next. */
  intervalMs: number;
  timeoutMs: number;
  /** The delay before the first retry, which doubles with each further one. */
  backoffMs: number;
  /** A header that repeats the User-Agent. */
  userAgentHeader?: string;
  /** Whether the host signals its rate limit with status 403. */
  isForbiddenTransient?: boolean;
}

const DEFAULTS = { intervalMs: 1000, timeoutMs: 60_000, backoffMs: 5000 };

export const POLICIES = {
  // The documented limit is 80 requests a second, but the firewall rejects bursts of about 30.
  met: { ...DEFAULTS, name: 'The Met', backoffMs: 60_000, isForbiddenTransient: true },
  metImages: { ...DEFAULTS, name: 'The Met images', intervalMs: 250, isForbiddenTransient: true },
  // 60 requests a minute, images included.
  aic: { ...DEFAULTS, name: 'Art Institute of Chicago', userAgentHeader: 'AIC-User-Agent' },
  // The server's own timeouts, 60 s for SPARQL and 180 s for Overpass, must expire first.
  sparql: { ...DEFAULTS, name: 'Wikidata', timeoutMs: 90_000 },
  overpass: { name: 'Overpass', intervalMs: 10_000, timeoutMs: 280_000, backoffMs: 30_000 },
  // 200 requests a minute across Commons and all Wikipedias.
  mediaWiki: { ...DEFAULTS, name: 'Wikimedia API', intervalMs: 350 },
  commonsImages: { ...DEFAULTS, name: 'Wikimedia Commons images', intervalMs: 500 },
} satisfies Record<string, RequestPolicy>;
