import type { Job } from '../context';

/** Listed so that a job comes after those that make work for it. */
export const jobs: readonly Job[] = [];
