import type { Job } from '../context';
import { purgeExpired } from '../flows/purge-expired';
import { sendMail } from '../modules/mail';

/** Listed so that a job comes after those that make work for it. */
export const jobs: readonly Job[] = [purgeExpired, sendMail];
