import { z } from 'zod';

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });

const databaseEnvironment = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://localhost/asara'),
});

const serverEnvironment = databaseEnvironment.extend({
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.org'),
  MAIL_FROM: z.string('must be a sender such as "Asara <asara@example.org>"').includes('@'),
  PUBLIC_URL: address(/^https?$/, 'https://asara.example.org')
    .regex(/^\w+:\/\/[^/?#]+\/?$/, 'must have no path')
    .transform((url) => new URL(url).origin),
  APP_SECRET: z.string('must be at least 32 random characters').min(32),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          "must list the proxies' addresses or ranges, such as 127.0.0.1",
        ),
      ),
    )
    .optional(),
});

/** A mistake of the operator's, to be told in one line and without a stack. */
export class OperatorError extends Error {}

function read<Schema extends z.ZodType>(schema: Schema, environment: NodeJS.ProcessEnv) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`);
  throw new OperatorError(faults.join('\n'));
}

export const readServerSettings = (environment: NodeJS.ProcessEnv) =>
  read(serverEnvironment, environment);

export const readDatabaseUrl = (environment: NodeJS.ProcessEnv) =>
  read(databaseEnvironment, environment).DATABASE_URL;
