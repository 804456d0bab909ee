import { resolve } from 'node:path';
import ipaddr from 'ipaddr.js';
import * as z from 'zod';
import { SetupError } from './setup-error';

export type Environment = Record<string, string | undefined>;

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

const limit = wholeNumber(1, 1_000_000_000);
const folder = z.string().transform((path) => resolve(path));
const commaList = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const webAddress = z.url({
  protocol: /^https?$/,
  error: 'must be an address that starts with https:// or http://',
  abort: true,
});
const webAddressOrOff = z.preprocess(
  (text) => (/^off$/i.test(String(text)) ? null : text),
  webAddress.nullable(),
);
const origin = webAddress
  .refine((url) => new URL(url).pathname === '/', 'must have no path, as in https://example.org')
  .transform((url) => new URL(url).origin);

const NAMED_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];
const isNetwork = (text: string): boolean =>
  NAMED_NETWORKS.includes(text) ||
  ipaddr.isValid(text) ||
  (ipaddr.isValidCIDR(text) && !text.endsWith('/0'));

/** `true` means one proxy. Trusting every hop would let callers name their own address. */
const proxies = z
  .string()
  .toLowerCase()
  .transform((text) => ({ true: '1', false: '0' })[text] ?? text)
  .transform((text) => (/^\d+$/.test(text) ? Number(text) : commaList.parse(text)))
  .refine(
    (trusted) => typeof trusted === 'number' || trusted.every(isNetwork),
    'must be the number of proxies in front of the server, or a list of their addresses',
  );

const schema = z.object({
  PORT: wholeNumber(0, 65535).default(8787),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: folder.prefault('data'),
  PUBLIC_URL: origin.optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://, or be unset for SQLite')
    .optional(),
  TRUST_PROXY: proxies.default(0),
  WEB_DIR: folder.optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent'))
    .default('info'),
  METRICS_TOKEN: z.string().min(16, 'must be at least 16 characters long').optional(),
  PHOTON_URL: webAddressOrOff.default('https://photon.komoot.io'),
  MAP_STYLE_URL: webAddressOrOff.default('https://tiles.openfreemap.org/styles/liberty'),
  VALHALLA_URL: webAddress.optional(),
  APPLE_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be the team id, a dot and the bundle id')
    .optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_FINGERPRINTS: commaList
    .transform((list) => list.map((fingerprint) => fingerprint.toUpperCase()))
    .refine(
      (list) => list.every((fingerprint) => /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/.test(fingerprint)),
      'must be SHA-256 fingerprints, as keytool prints them, separated by commas',
    )
    .optional(),
  LIMIT_CODE_MISSES: limit.default(30),
  LIMIT_IDENTITIES_PER_ADDRESS: limit.default(1000),
  LIMIT_PENDING_SOCKETS_PER_ADDRESS: limit.default(600),
  LIMIT_SOCKETS_PER_IDENTITY: limit.default(16),
  LIMIT_MEETUPS_PER_IDENTITY: limit.default(100),
  LIMIT_PLANS_PER_HOUR: limit.default(200),
  LIMIT_CALLS_PER_MINUTE: limit.default(600),
  LIMIT_STATUSES_PER_MINUTE: limit.default(300),
});

export type Settings = z.output<typeof schema>;

export function readSettings(env: Environment): Settings {
  const settings = readEnvironment(schema, env);
  if (!settings.ANDROID_PACKAGE !== !settings.ANDROID_FINGERPRINTS) {
    throw new SetupError('Set ANDROID_PACKAGE and ANDROID_FINGERPRINTS together, or neither.');
  }
  return settings;
}

/** A blank value counts as unset, since that is what a Compose file passes for a missing one. */
export function readEnvironment<T>(settings: z.ZodType<T>, env: Environment): T {
  const values = Object.entries(env).map(([name, value]) => [name, value?.trim()]);
  const result = settings.safeParse(Object.fromEntries(values.filter(([, value]) => value)));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join()} ${message}.`);
  throw new SetupError([...new Set(problems)].join(' ').trim());
}
