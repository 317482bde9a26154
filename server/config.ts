import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

const APPLE_ROOT_NAME = 'Apple Root CA - G3';

const requiredText = z.string('is required').min(1, 'is required');

/** A file path that is read and validated at start-up. */
function createFileSchema<Value>(
  expectedContent: string,
  parseContent: (content: Buffer) => Value,
) {
  return requiredText.transform((path, context) => {
    try {
      return parseContent(readFileSync(path));
    } catch {
      // The parser's own message is omitted because it can quote the key.
      context.addIssue(`must be the path of ${expectedContent}`);
      return z.NEVER;
    }
  });
}

function parseApplePrivateKey(content: Buffer): string {
  z.literal('prime256v1').parse(
    createPrivateKey(content).asymmetricKeyDetails?.namedCurve,
  );
  return content.toString();
}

/** Under any other root, every genuine receipt would fail as a forgery. */
function parseAppleRootCertificate(content: Buffer): Buffer {
  const certificate = new X509Certificate(content);
  z.string().includes(`CN=${APPLE_ROOT_NAME}`).parse(certificate.subject);
  return certificate.raw;
}

function parseServiceAccount(content: Buffer) {
  const account = z
    .object({ client_email: z.email(), private_key: z.string() })
    .parse(JSON.parse(content.toString()));
  z.literal('rsa').parse(
    createPrivateKey(account.private_key).asymmetricKeyType,
  );
  return { email: account.client_email, key: account.private_key };
}

const configSchema = z
  .object({
    HOST: requiredText.default('127.0.0.1'),
    PORT: z.coerce.number().int().min(1).max(65535).default(8080),
    REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(60),
    TRUSTED_PROXIES: z.string().optional(),
    APPLE_APP_ID: requiredText
      .regex(/^\d+$/, 'must be a number')
      .transform(Number),
    APPLE_ISSUER_ID: requiredText,
    APPLE_KEY_ID: requiredText,
    APPLE_PRIVATE_KEY_FILE: createFileSchema(
      'a P-256 private key (.p8)',
      parseApplePrivateKey,
    ),
    APPLE_ROOT_CERTIFICATE_FILE: createFileSchema(
      `the "${APPLE_ROOT_NAME}" certificate`,
      parseAppleRootCertificate,
    ),
    GOOGLE_SERVICE_ACCOUNT_FILE: createFileSchema(
      'a service account key (.json)',
      parseServiceAccount,
    ),
  })
  .transform(values => ({
    host: values.HOST,
    port: values.PORT,
    requestsPerMinute: values.REQUESTS_PER_MINUTE,
    trustedProxies: values.TRUSTED_PROXIES,
    appStore: {
      appAppleId: values.APPLE_APP_ID,
      issuerId: values.APPLE_ISSUER_ID,
      keyId: values.APPLE_KEY_ID,
      privateKey: values.APPLE_PRIVATE_KEY_FILE,
      rootCertificate: values.APPLE_ROOT_CERTIFICATE_FILE,
    },
    googleServiceAccount: values.GOOGLE_SERVICE_ACCOUNT_FILE,
  }));

export type ServerConfig = z.infer<typeof configSchema>;

/** Throws an error that names every missing or invalid variable. */
export function loadConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `  ${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(['Invalid environment variables:', ...lines].join('\n'));
  }
  return result.data;
}
