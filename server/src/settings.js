import { z } from 'zod';

const DEFAULT_PORT = 4000;
const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const REQUIREMENTS = {
  DATABASE_URL:
    "PostgreSQL's address, such as postgres://brimful:password@127.0.0.1:5432/brimful",
  PUBLIC_URL:
    'the address that phones use, such as https://stock.example.com (https unless it is loopback, and with no path)',
  SMTP_URL:
    "the mail server's address, such as smtps://user:password@mail.example.com:465",
  MAIL_FROM: 'the sender of sign-in codes, such as stock@example.com',
  PORT: 'a port number from 0 to 65535',
  TRUST_PROXY:
    "true, false, or the proxies' addresses separated by commas, such as loopback or 10.0.0.0/8",
};

function isPublicOrigin(text) {
  if (!URL.canParse(text)) {
    return false;
  }
  const { protocol, hostname, origin, href } = new URL(text);
  const isSecure =
    protocol === 'https:' ||
    (protocol === 'http:' && LOOPBACK_HOSTNAME.test(hostname));
  return isSecure && href === `${origin}/`;
}

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

function isProxyList(text) {
  return text
    .split(',')
    .every(proxy => proxySchema.safeParse(proxy.trim()).success);
}

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
  PUBLIC_URL: z.string().refine(isPublicOrigin),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().regex(/\S@\S/),
  PORT: z.coerce.number().int().min(0).max(65535).default(DEFAULT_PORT),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z
    .union([
      z.stringbool({ truthy: ['true'], falsy: ['false'] }),
      z.string().refine(isProxyList),
    ])
    .default(false),
});

/**
 * Returns `{ settings }`, or `{ errors }` with a sentence for each variable that
 * is missing or invalid. No sentence repeats a value, which may hold a password.
 */
export function readSettings(environment) {
  const values = Object.fromEntries(
    Object.keys(environmentSchema.shape).map(name => [
      name,
      environment[name]?.trim() || undefined,
    ]),
  );
  const { data, error } = environmentSchema.safeParse(values);
  if (error) {
    const names = new Set(error.issues.map(issue => issue.path[0]));
    const errors = Array.from(
      names,
      name =>
        `${name} is not ${values[name] ? 'valid' : 'set'}: it must be ${REQUIREMENTS[name]}.`,
    );
    return { errors };
  }
  return {
    settings: {
      databaseUrl: data.DATABASE_URL,
      publicUrl: new URL(data.PUBLIC_URL).origin,
      smtpUrl: data.SMTP_URL,
      mailFrom: data.MAIL_FROM,
      port: data.PORT,
      host: data.HOST,
      trustProxy: data.TRUST_PROXY,
    },
  };
}
