import { setTimeout as sleep } from "node:timers/promises";
import { Logger as WorkerLogger, run, type Runner, type Task } from "graphile-worker";
import type { Database } from "../database";
import { unwrapError, type Logger } from "../logger";
import type { Tasks } from "./queue";

const RESTART_DELAY_MS = 1000;

function toWorkerTask(task: (payload: never) => Promise<void>): Task {
  // Payloads were typed when queued. The worker logs and stores the thrown message, so it is unwrapped.
  return (payload) =>
    task(payload as never).catch((error: unknown) => Promise.reject(unwrapError(error)));
}

export async function startWorker(
  database: Database,
  logger: Logger,
  tasks: Tasks,
): Promise<{ stop: () => Promise<void> }> {
  const startRunner = (): Promise<Runner> =>
    run({
      pgPool: database.$client,
      concurrency: 2,
      noHandleSignals: true,
      parsedCronItems: [],
      taskList: Object.fromEntries(
        Object.entries(tasks).map(([name, task]) => [name, toWorkerTask(task)]),
      ),
      logger: new WorkerLogger(
        () => (level, message) =>
          level === "error" ? logger.error(message) : logger.debug(message),
      ),
    });
  const logError = (error: unknown): void => logger.error({ error }, "Job worker failed");

  let isStopping = false;
  let runner: Runner | void = await startRunner();

  // A runner exits when a long database outage leaves it unable to release a job.
  async function restartOnExit(): Promise<void> {
    while (!isStopping) {
      await runner?.promise.catch(logError);
      runner = undefined;
      await sleep(RESTART_DELAY_MS, undefined, { ref: false });
      if (!isStopping) runner = await startRunner().catch(logError);
    }
  }
  void restartOnExit();

  return {
    async stop() {
      isStopping = true;
      await runner?.stop();
    },
  };
}
