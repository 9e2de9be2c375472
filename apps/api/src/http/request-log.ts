import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern and outcome, and so no token, address, barcode or label text. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const start = performance.now();
    response.on('finish', () => {
      logger.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        milliseconds: Math.round(performance.now() - start),
      });
    });
    next();
  };
}
