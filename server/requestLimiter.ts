import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError, type ApiErrorCode } from './apiError';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_DAY = 86_400;
const ALL_CLIENTS_KEY = 'all';

export interface RequestLimits {
  clientRequestsPerMinute: number;
  clientRequestsPerDay: number;
  totalRequestsPerDay: number;
}

interface RequestLimiter {
  /** Counts any request, valid or not. */
  countRequest(clientKey: string): Promise<void>;
  /** Counts a request that is about to reach the model. */
  countModelCall(clientKey: string): Promise<void>;
}

async function consumePoint(
  limiter: RateLimiterMemory,
  key: string,
  errorCode: ApiErrorCode,
): Promise<void> {
  await limiter.consume(key).catch(({ msBeforeNext }: RateLimiterRes) => {
    const message = `The limit of ${limiter.points} requests per ${limiter.duration} s is reached`;
    throw new ApiError(errorCode, message, Math.ceil(msBeforeNext / 1000));
  });
}

/** Both methods reject with a 429 `ApiError` past a limit. Counts live in this process's memory. */
export function createRequestLimiter(limits: RequestLimits): RequestLimiter {
  const clientMinuteLimiter = new RateLimiterMemory({
    points: limits.clientRequestsPerMinute,
    duration: SECONDS_PER_MINUTE,
  });
  const clientDayLimiter = new RateLimiterMemory({
    points: limits.clientRequestsPerDay,
    duration: SECONDS_PER_DAY,
  });
  const totalDayLimiter = new RateLimiterMemory({
    points: limits.totalRequestsPerDay,
    duration: SECONDS_PER_DAY,
  });

  return {
    countRequest(clientKey) {
      return consumePoint(clientMinuteLimiter, clientKey, 'client_rate_limited');
    },

    async countModelCall(clientKey) {
      // In this order, a client that is past its own limit cannot use up everyone's.
      await consumePoint(clientDayLimiter, clientKey, 'client_rate_limited');
      await consumePoint(totalDayLimiter, ALL_CLIENTS_KEY, 'daily_cap_reached');
    },
  };
}
