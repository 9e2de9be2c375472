import type { Request, RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';
import { RateLimiterRes } from 'rate-limiter-flexible';
import { z } from 'zod';
import { Refusal } from './errors';
import type { RateLimit } from './rate-limits';

const tokenSchema = z.guid();

/** Lets a request through if it has an install token and is within its rate limits. */
export function admit(limit: RateLimit): RequestHandler {
  return async (request, response, next) => {
    const token = installToken(request);
    if (!token) {
      response.set('WWW-Authenticate', 'Bearer');
      throw new Refusal(
        401,
        'no-token',
        'Send the install token, a UUID, as a bearer token.',
      );
    }

    try {
      // The address goes first, so that made-up tokens cannot fill the table.
      await limit.byAddress.consume(network(request));
      await limit.byToken.consume(token);
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      response.set('Retry-After', String(Math.ceil(error.msBeforeNext / 1000)));
      throw new Refusal(
        429,
        'rate-limited',
        'Too many requests. Try again later.',
      );
    }
    next();
  };
}

function installToken(request: Request): string | undefined {
  const header = request.get('Authorization')?.toLowerCase() ?? '';
  return tokenSchema.safeParse(/^bearer +(.+)$/.exec(header)?.[1]).data;
}

/** One IPv6 customer holds a whole /64, so that counts as one address. */
function network({ ip = 'unknown' }: Request): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
