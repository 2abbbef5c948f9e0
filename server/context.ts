import type { FastifyBaseLogger } from 'fastify';
import type { DocumentName } from '../core/contract/server-info';
import type { CardProcessor } from './adapters/card-processor';
import type { Clock, MovableClock } from './adapters/clock';
import type { DemoInbox } from './adapters/demo-inbox';
import type { Mailer } from './adapters/mailer';
import type { Database, Db } from './db/types';

/** The settings that the product's rules read. */
export interface Deployment {
  secret: string;
  staffKey: string;
  /** Without a trailing slash. */
  publicUrl: string;
  operatorName: string;
  operatorContact: string;
  retentionYears: number;
  /** The operator's Markdown. */
  documents?: Partial<Record<DocumentName, string>>;
  currency: string;
  /** Takes top-ups by transfer. */
  bankAccount?: { iban: string; holder: string };
  /** The file that lists deleted accounts for `restore`. A database in memory has none. */
  deletionLog?: string;
}

/** Everything outside the server. The demo, the tests and production differ only in these. */
export interface Edges {
  database: Database;
  clock: Clock;
  mailer: Mailer;
  /** Null when the operator has connected none. */
  cardProcessor: CardProcessor | null;
  deployment: Deployment;
  /** Present in demo mode only. */
  demo?: { inbox: DemoInbox; clock: MovableClock };
}

export interface Job {
  name: string;
  everySeconds: number;
  /** Does one bounded batch of what is due, and says whether more may be waiting. Several servers run it at once. */
  run(ctx: Context): Promise<boolean | void>;
}

export interface JobRunner {
  start(): void;
  /** Runs a job now, without waiting for it. Call it after the commit that made the work. */
  wake(name: string): void;
  /** Lets a job go on while slow work of its own ends. `idle` and `stop` wait for it. The result never rejects. */
  finishInBackground(work: Promise<void>): Promise<void>;
  /** Resolves when no job is running. */
  idle(): Promise<void>;
  /** Runs every job until nothing is due. */
  runDue(): Promise<void>;
  stop(): Promise<void>;
}

export interface Context extends Edges {
  db: Db;
  log: FastifyBaseLogger;
  jobs: JobRunner;
  /** The setting IP_RATE_LIMIT. "off" also lifts the caps on one IP's sign-ups and cards. */
  ipRateLimit: number | 'off';
}
