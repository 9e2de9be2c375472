import type { Logger } from 'pino';
import { Piscina } from 'piscina';
import type * as tasks from './worker';

type Tasks = typeof tasks;

export interface WorkerPool {
  /** Calls a function of worker.ts on the next free worker. */
  run<Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  close(): Promise<void>;
}

/** The pool replaces a worker that dies. */
export async function startWorkerPool(
  size: number,
  { worker, threads, logger }: { worker: URL; threads: number; logger: Logger },
): Promise<WorkerPool> {
  const pool = new Piscina({
    filename: worker.href,
    minThreads: size,
    maxThreads: size,
    workerData: { threads },
  });
  pool.on('error', (error) =>
    logger.error({ err: error }, 'A scan worker failed'),
  );

  // An empty label each waits for the workers' models. Closing while they load aborts the process.
  await Promise.all(
    pool.threads.map(() => pool.run([], { name: 'parseLabel' })),
  );

  return {
    run: (name, input) => pool.run(input, { name }),
    close: () => pool.close(),
  };
}
