import { DAILY_LIMITS } from '@local-bus-timetable/rules';
import { isIP } from 'node:net';
import * as z from 'zod';

import { CommandError } from './commandError.js';
import { isPostgresUrl } from '../database/open.js';

const wholeNumber = (min, max, error) =>
  z
    .string()
    .regex(/^\d+$/, error)
    .transform(Number)
    .pipe(z.number().min(min, error).max(max, error));

const PRIVATE_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];

const isProxy = (text) =>
  PRIVATE_NETWORKS.includes(text) ||
  isIP(text) > 0 ||
  z.union([z.cidrv4(), z.cidrv6()]).safeParse(text).success;

// Trusting every sender would let a client name any address as its own.
const proxiesOf = (text) => {
  if (/^(true|1)$/i.test(text)) return PRIVATE_NETWORKS;
  return /^(false|0)$/i.test(text) ? [] : text.split(/\s*,\s*/);
};

const SETTINGS = {
  PORT: wholeNumber(0, 65_535, 'must be a number from 0 to 65535').default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATABASE_URL: z
    .string()
    .refine(
      (url) => isPostgresUrl(url) || !/^([a-z]+:\/\/|(sqlite|file):)/i.test(url),
      "must be a SQLite file's path, or start with postgres://"
    )
    .default('timetable.sqlite'),
  REQUESTS_PER_MINUTE: wholeNumber(0, 1e9, 'must be a whole number, or 0 for no limit').default(
    6000
  ),
  ROUTES_PER_DAY: wholeNumber(1, 1e6, 'must be a number from 1 to 1000000').default(
    DAILY_LIMITS.route
  ),
  TRUST_PROXY: z
    .string()
    .transform(proxiesOf)
    .refine(
      (proxies) => proxies.every(isProxy),
      "must be true, false, or the proxies' addresses or ranges, separated by commas"
    )
    .default([]),
  CONTACT: z.string().optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
};

/** A setting from the environment. An empty one has its default. */
export const setting = (name) => {
  const { data, error } = SETTINGS[name].safeParse(process.env[name]?.trim() || undefined);
  if (error) throw new CommandError(`${name} ${error.issues[0].message}.`);
  return data;
};
