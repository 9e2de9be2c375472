import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

/** A request that the server turns down, with a reason that the caller may read. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function answerErrors(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);

    const { status, code, message } = toRefusal(error);
    if (status === 500) logger.error({ err: error }, 'A request failed');
    response.status(status).json({ error: code, message });
  };
}

/** The status that Express and its body parser put on their own errors. */
export function statusOf(error: unknown): number {
  return error instanceof Error && 'status' in error
    ? Number(error.status)
    : 500;
}

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;

  const status = statusOf(error);
  return status < 500
    ? new Refusal(status, 'bad-request', 'The request could not be read.')
    : new Refusal(500, 'internal', 'Something went wrong on the server.');
}
