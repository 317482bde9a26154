import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { loadConfig } from '../../server/config';
import {
  createEcKeyPair,
  createRsaKeyPair,
  createSigningChain,
} from './support/certificates';

const directory = mkdtempSync(join(tmpdir(), 'coatpeg-config-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeTemporaryFile(name, content) {
  const path = join(directory, name);
  writeFileSync(path, content);
  return path;
}

const rsaKey = createRsaKeyPair().privateKey;
const ENVIRONMENT = {
  APPLE_APP_ID: '1234',
  APPLE_ISSUER_ID: 'issuer',
  APPLE_KEY_ID: 'key',
  APPLE_PRIVATE_KEY_FILE: writeTemporaryFile(
    'key.p8',
    createEcKeyPair().privateKey,
  ),
  APPLE_ROOT_CERTIFICATE_FILE: writeTemporaryFile(
    'root.cer',
    createSigningChain('Apple Root CA - G3').rootCertificate,
  ),
  GOOGLE_SERVICE_ACCOUNT_FILE: writeTemporaryFile(
    'account.json',
    JSON.stringify({ client_email: 'server@example.com', private_key: rsaKey }),
  ),
};

test('loads the required variables and applies the defaults', () => {
  expect(loadConfig(ENVIRONMENT)).toMatchObject({
    host: '127.0.0.1',
    port: 8080,
    requestsPerMinute: 60,
    appStore: { appAppleId: 1234, issuerId: 'issuer', keyId: 'key' },
    googleServiceAccount: { email: 'server@example.com', key: rsaKey },
  });
});

test.each([
  ['PORT', 'not a number', 'http'],
  ['APPLE_APP_ID', 'the bundle identifier', 'app.coatpeg'],
  ['APPLE_KEY_ID', 'empty', ''],
  ['APPLE_PRIVATE_KEY_FILE', 'a missing file', join(directory, 'missing')],
  [
    'APPLE_PRIVATE_KEY_FILE',
    'an RSA key',
    writeTemporaryFile('rsa.p8', rsaKey),
  ],
  [
    'APPLE_ROOT_CERTIFICATE_FILE',
    'another root',
    writeTemporaryFile(
      'g2.cer',
      createSigningChain('Apple Root CA - G2').rootCertificate,
    ),
  ],
  [
    'GOOGLE_SERVICE_ACCOUNT_FILE',
    'not a key',
    writeTemporaryFile('empty.json', '{}'),
  ],
])('names %s when it is %s', (name, _description, value) => {
  expect(() => loadConfig({ ...ENVIRONMENT, [name]: value })).toThrow(
    `${name}:`,
  );
});

test('the server exits and names every missing variable', () => {
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'server/main.ts'],
    { env: {}, encoding: 'utf8' },
  );
  expect(status).toBe(1);
  for (const name of Object.keys(ENVIRONMENT)) {
    expect(stderr).toContain(`${name}: is required`);
  }
});
