import { z } from 'zod';

const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$)/;

const required = z.string({ error: 'is missing' });

const providerSchema = z.object({
  issuer: required.min(1),
  audience: required.min(1),
  jwksUrl: z.url().refine((url) => url.startsWith('https://') || LOOPBACK.test(url), 'must start with https://'),
});

const json = required.transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('must be JSON: [{"issuer", "audience", "jwksUrl"}]');
    return z.NEVER;
  }
});

const settingsSchema = z.object({
  DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  HOST: z.string().default('127.0.0.1'),
  PORT: required.refine((port) => /^\d+$/.test(port) && Number(port) < 2 ** 16, 'must be a port').transform(Number),
  IDENTITY_PROVIDERS: json.pipe(z.array(providerSchema).min(1, 'must name a provider')),
});

export type IdentityProvider = z.infer<typeof providerSchema>;

/** Throws an error that names each setting at fault, and never its value. */
export function readSettings(environment: Record<string, string | undefined>): z.infer<typeof settingsSchema> {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) throw new Error(error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'));
  return data;
}
