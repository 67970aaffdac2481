import {RateLimiterMemory, type RateLimiterRes} from 'rate-limiter-flexible';
import {ApiError} from '../http/apiError';

export type RequestLimiter = (key: string) => Promise<void>;

/** Counts in this process's memory, which costs a request no round trip. */
export function createRequestLimiter(
  requestsPerMinute: number,
): RequestLimiter {
  const limiter = new RateLimiterMemory({
    points: requestsPerMinute,
    duration: 60,
  });
  return async key => {
    await limiter.consume(key).catch(({msBeforeNext}: RateLimiterRes) => {
      throw new ApiError(
        'rate_limited',
        `This route allows ${requestsPerMinute} requests per minute`,
        {retryAfterMs: msBeforeNext},
      );
    });
  };
}
