import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import { KJUR } from 'jsrsasign';

const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const CA_EXTENSION = { extname: 'basicConstraints', cA: true };
const DER_NULL = '0500';

const PEM_ENCODING = {
  publicKeyEncoding: { type: 'spki', format: 'pem' },
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
};

export function createEcKeyPair() {
  return generateKeyPairSync('ec', { namedCurve: 'P-256', ...PEM_ENCODING });
}

export function createRsaKeyPair() {
  return generateKeyPairSync('rsa', { modulusLength: 2048, ...PEM_ENCODING });
}

/** The certificate is self-signed when `issuer` is omitted. */
function createCertificate(name, extensions, issuer?) {
  const { publicKey, privateKey } = createEcKeyPair();
  const pem = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '20991231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  }).getPEM();
  return { name, privateKey, der: new X509Certificate(pem).raw };
}

export function encodeJwsPart(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** A three-certificate chain with the extensions that Apple's library requires. */
export function createSigningChain(rootName = 'Test Root') {
  const root = createCertificate(rootName, [CA_EXTENSION]);
  const intermediate = createCertificate(
    'Test Intermediate',
    [CA_EXTENSION, { extname: INTERMEDIATE_OID, extn: DER_NULL }],
    root,
  );
  const leaf = createCertificate(
    'Test Leaf',
    [{ extname: LEAF_OID, extn: DER_NULL }],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ der }) =>
    der.toString('base64'),
  );

  return {
    rootCertificate: root.der,
    signPayload(payload) {
      const content = [{ alg: 'ES256', x5c }, payload]
        .map(encodeJwsPart)
        .join('.');
      const signature = sign('sha256', Buffer.from(content), {
        key: leaf.privateKey,
        dsaEncoding: 'ieee-p1363',
      });
      return `${content}.${signature.toString('base64url')}`;
    },
  };
}
