import envPaths from 'env-paths';
import * as z from 'zod';

import { withoutBlanks } from './withoutBlanks';

const allowance = (initial: number) =>
  z.coerce.number().int().min(1).default(initial);

const configSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default(() => envPaths('morse-pileup-trainer', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// address')
    .optional(),
  TRUST_PROXY: z.string().optional(),
  CORS_ORIGIN: z
    .url({ protocol: /^https?$/ })
    .transform((url) => new URL(url).origin)
    .optional(),
  CONTACT_EMAIL: z.email().optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('warn'),
  RATE_LIMIT_WINDOW_SEC: allowance(600),
  RATE_LIMIT_SIGN_UPS: allowance(100),
  RATE_LIMIT_SIGN_INS: allowance(200),
  RATE_LIMIT_GUESSES: allowance(10),
  RATE_LIMIT_GUESSES_ANYWHERE: allowance(50),
  RATE_LIMIT_SCORES: allowance(200),
});

/** The server's settings, under the names of their environment variables. */
export type Config = z.infer<typeof configSchema>;

export function readConfig(env: Record<string, string | undefined>): Config {
  const parsed = configSchema.safeParse(withoutBlanks(env));
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  return parsed.data;
}
