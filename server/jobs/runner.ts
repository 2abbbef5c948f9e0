import type { Context, Job, JobRunner } from '../context';

/**
 * Sweeps for due work. Deadlines and retries live in the tables that the jobs read, so nothing is lost with the
 * process. Each job runs on its own, so a dead mail server never holds up a refund.
 */
export function createJobRunner(jobs: readonly Job[], getContext: () => Context): JobRunner {
  const running = new Map<string, Promise<void>>();
  const wanted = new Set<string>();
  const background = new Set<Promise<void>>();
  let timers: NodeJS.Timeout[] = [];
  let stopped = false;

  async function drain(job: Job): Promise<void> {
    while (wanted.delete(job.name) && !stopped) {
      try {
        if (await job.run(getContext())) wanted.add(job.name);
      } catch (error) {
        getContext().log.error({ err: error, job: job.name }, 'job failed');
      }
    }
    running.delete(job.name);
  }

  function wake(name: string): void {
    const job = jobs.find((candidate) => candidate.name === name);
    if (!job) throw new Error(`No job is named ${name}`);
    if (stopped) return;
    wanted.add(name);
    if (!running.has(name)) running.set(name, Promise.resolve(job).then(drain));
  }

  async function idle(): Promise<void> {
    while (running.size + background.size > 0) await Promise.all([...running.values(), ...background]);
  }

  return {
    wake,
    idle,
    finishInBackground(work) {
      const ended = work
        .catch((err: unknown) => getContext().log.error({ err }, 'job failed'))
        .finally(() => background.delete(ended));
      background.add(ended);
      return ended;
    },
    start() {
      timers = jobs.map((job) => setInterval(wake, job.everySeconds * 1000, job.name).unref());
      for (const job of jobs) wake(job.name);
    },
    async runDue() {
      // In the listed order, since one job's result can be the next one's work.
      for (const job of jobs) {
        wake(job.name);
        await idle();
      }
    },
    async stop() {
      stopped = true;
      timers.forEach(clearInterval);
      await idle();
    },
  };
}
