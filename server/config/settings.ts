import { z } from 'zod';
import type { Deployment } from '../context';
import { DEFAULT_DATA_DIR, DEFAULT_PORT } from './defaults';
import { ensureDemoKeys } from './demo-keys';
import { OperatorError } from './operator-error';
import * as rules from './setting-rules';

export type Mode = 'demo' | 'production';

export interface HttpSettings {
  logLevel: string;
  /** Standard output, unless given. */
  logStream?: { write(line: string): void };
  /** How many proxies stand in front of the server, or their IPs. By default, any on this computer. */
  trustProxy?: number | string[];
  /** Requests a minute from one signed-in shopper, or from the guests at one IP. */
  ipRateLimit: number | 'off';
  webDir?: string;
}

export interface Settings extends Deployment, HttpSettings {
  mode: Mode;
  port: number;
  host: string;
  databaseUrl?: string;
  dataDir?: string;
  smtpUrl?: string;
  mailFrom: string;
  cardProcessor?: string;
}

/** Its check digits are right, but its bank does not exist, so no real transfer can reach it. */
const DEMO_IBAN = 'NL93DEMO0123456789';

type Environment = Record<string, string | undefined>;

const shared = z.object({
  PORT: rules.wholeNumber(0, 65_535).default(DEFAULT_PORT),
  HOST: z.string().default('127.0.0.1'),
  DATABASE_URL: rules.databaseUrl.optional(),
  DATA_DIR: z.string().optional(),
  MAIL_FROM: z
    .string()
    .includes('@', 'must be an e-mail address, such as "Corner Shop <orders@shop.example>"')
    .optional(),
  OPERATOR_CONTACT: z.string().optional(),
  TERMS_FILE: rules.textFile.optional(),
  LEGAL_NOTICE_FILE: rules.textFile.optional(),
  RETENTION_YEARS: rules.wholeNumber(1, 100).default(10),
  CURRENCY: rules.currency.default('EUR'),
  BANK_IBAN: rules.iban.optional(),
  BANK_HOLDER: z.string().max(70, 'must have at most 70 characters').optional(),
  CARD_PROCESSOR: z.string().optional(),
  TRUST_PROXY: rules.trustProxy.optional(),
  LOG_LEVEL: rules.logLevel.optional(),
  WEB_DIR: z.string().optional(),
});

const SCHEMAS = {
  demo: shared.extend({
    SECRET: z.string().optional(),
    STAFF_KEY: z.string().optional(),
    SMTP_URL: rules.smtpUrl.optional(),
    PUBLIC_URL: rules.origin(/^https?$/, 'http://192.168.1.20:8080').optional(),
    OPERATOR_NAME: z.string().default('Store Delivery demo'),
    BANK_IBAN: rules.iban.default(DEMO_IBAN),
    OPERATOR_CONTACT: z.string().default('help@example.test'),
    IP_RATE_LIMIT: z.union([z.literal('off'), rules.rateLimit], 'must be "off" or requests a minute').default(3_000),
  }),
  production: shared
    .extend({
      SECRET: rules.strongKey,
      STAFF_KEY: rules.strongKey,
      SMTP_URL: rules.smtpUrl,
      PUBLIC_URL: rules.origin(/^https$/, 'https://shop.example'),
      OPERATOR_NAME: z.string('must name the business that runs this server'),
      IP_RATE_LIMIT: rules.rateLimit.default(600),
    })
    .refine((env) => env.SECRET !== env.STAFF_KEY, { path: ['STAFF_KEY'], error: 'must differ from SECRET' }),
};

/** Reads the settings, or refuses with one line for each that is missing or wrong. Values are never shown. */
export function readSettings(mode: Mode, environment: Environment): Settings {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const { data: env, error } = SCHEMAS[mode].safeParse(given);
  if (error) {
    const lines = error.issues.map(({ path: [name], message }) => {
      return `  ${String(name)} ${given[String(name)] ? '' : 'is not set. It '}${message}.`;
    });
    throw new OperatorError(['The server cannot start with these settings:', ...new Set(lines)].join('\n'));
  }
  const demoKeys = (): ReturnType<typeof ensureDemoKeys> => ensureDemoKeys(env.DATA_DIR ?? DEFAULT_DATA_DIR);
  const publicUrl = env.PUBLIC_URL ?? `http://localhost:${env.PORT}`;
  const mailFrom = env.MAIL_FROM ?? `no-reply@${new URL(publicUrl).hostname}`;
  return {
    mode,
    port: env.PORT,
    host: env.HOST,
    databaseUrl: env.DATABASE_URL,
    dataDir: env.DATA_DIR,
    secret: env.SECRET ?? demoKeys().secret,
    staffKey: env.STAFF_KEY ?? demoKeys().staffKey,
    smtpUrl: env.SMTP_URL,
    mailFrom: mailFrom.includes('<') ? mailFrom : `${JSON.stringify(env.OPERATOR_NAME)} <${mailFrom}>`,
    publicUrl,
    operatorName: env.OPERATOR_NAME,
    operatorContact: env.OPERATOR_CONTACT ?? mailFrom,
    documents: { terms: env.TERMS_FILE, legal: env.LEGAL_NOTICE_FILE },
    retentionYears: env.RETENTION_YEARS,
    currency: env.CURRENCY,
    bankAccount: env.BANK_IBAN ? { iban: env.BANK_IBAN, holder: env.BANK_HOLDER ?? env.OPERATOR_NAME } : undefined,
    cardProcessor: env.CARD_PROCESSOR,
    trustProxy: env.TRUST_PROXY,
    ipRateLimit: env.IP_RATE_LIMIT,
    // Request lines would bury the links and codes that the demo prints.
    logLevel: env.LOG_LEVEL ?? (mode === 'demo' ? 'warn' : 'info'),
    webDir: env.WEB_DIR,
  };
}
