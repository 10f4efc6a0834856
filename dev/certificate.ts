import 'reflect-metadata';

import { KeyObject, X509Certificate } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { BlockList, isIP } from 'node:net';
import { join } from 'node:path';

import { DAY_MS } from '@badator/contract';
import { AsnConvert } from '@peculiar/asn1-schema';
import * as asn1 from '@peculiar/asn1-x509';
import * as x509 from '@peculiar/x509';

/** A certificate and its private key, as PEM. */
export interface Credentials {
  cert: string;
  key: string;
}

export interface CertificateFiles {
  /** The authority's certificate as PEM, for a client to trust. */
  ca: string;
  caFile: string;
  certFile: string;
  keyFile: string;
}

const PRIVATE_NETWORKS = ['10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16'];

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '::1'];
const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const AUTHORITY_DAYS = 3650;
const SERVER_DAYS = 90;
const USER_ONLY = { mode: 0o600 };

/** Whether the authority may vouch for this IPv4 address on a local network. */
export const isPrivateAddress = (address: string): boolean => {
  const networks = new BlockList();
  for (const network of PRIVATE_NETWORKS) {
    const [base, bits] = network.split('/');
    networks.addSubnet(base, Number(bits));
  }
  return networks.check(address);
};

const newKeys = (): Promise<CryptoKeyPair> =>
  crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);

/** Starts a day back, since a phone's clock may be behind. */
const validFor = (days: number): { notBefore: Date; notAfter: Date } => ({
  notBefore: new Date(Date.now() - DAY_MS),
  notAfter: new Date(Date.now() + days * DAY_MS),
});

const toPem = (cert: x509.X509Certificate, key: CryptoKey): Credentials => ({
  cert: `${cert.toString('pem')}\n`,
  key: String(KeyObject.from(key).export({ type: 'pkcs8', format: 'pem' })),
});

/** With this, a stolen authority key cannot pose as any public site. */
const localNamesOnly = (): x509.Extension => {
  const names = [
    { dNSName: 'localhost' },
    ...['127.0.0.0/8', '::1/128', ...PRIVATE_NETWORKS].map((iPAddress) => ({
      iPAddress,
    })),
  ];
  const permittedSubtrees = new asn1.GeneralSubtrees(
    names.map(
      (name) => new asn1.GeneralSubtree({ base: new asn1.GeneralName(name) }),
    ),
  );
  return new x509.Extension(
    asn1.id_ce_nameConstraints,
    true,
    AsnConvert.serialize(new asn1.NameConstraints({ permittedSubtrees })),
  );
};

export const createAuthority = async (): Promise<Credentials> => {
  const keys = await newKeys();
  const cert = await x509.X509CertificateGenerator.createSelfSigned({
    name: 'CN=Badator development CA',
    keys,
    signingAlgorithm: ALGORITHM,
    ...validFor(AUTHORITY_DAYS),
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
      localNamesOnly(),
    ],
  });
  return toPem(cert, keys.privateKey);
};

export const issueCertificate = async (
  authority: Credentials,
  hosts: readonly string[] = LOOPBACK_HOSTS,
): Promise<Credentials> => {
  const keys = await newKeys();
  const issuer = new x509.X509Certificate(authority.cert);
  const cert = await x509.X509CertificateGenerator.create({
    subject: 'CN=Badator development server',
    issuer: issuer.subjectName,
    publicKey: keys.publicKey,
    signingKey: await crypto.subtle.importKey(
      'pkcs8',
      x509.PemConverter.decodeFirst(authority.key),
      ALGORITHM,
      false,
      ['sign'],
    ),
    signingAlgorithm: ALGORITHM,
    ...validFor(SERVER_DAYS),
    extensions: [
      new x509.BasicConstraintsExtension(false, undefined, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
      new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
      await x509.AuthorityKeyIdentifierExtension.create(issuer.publicKey),
      new x509.SubjectAlternativeNameExtension(
        hosts.map((value): x509.JsonGeneralName => ({
          type: isIP(value) ? 'ip' : 'dns',
          value,
        })),
      ),
    ],
  });
  return toPem(cert, keys.privateKey);
};

const keptAuthority = async (
  certFile: string,
  keyFile: string,
): Promise<Credentials> => {
  if (existsSync(certFile) && existsSync(keyFile)) {
    const cert = await readFile(certFile, 'utf8');
    const expiry = new Date(new X509Certificate(cert).validTo);
    if (expiry > validFor(SERVER_DAYS).notAfter) {
      return { cert, key: await readFile(keyFile, 'utf8') };
    }
  }
  const authority = await createAuthority();
  await writeFile(keyFile, authority.key, USER_ONLY);
  await writeFile(certFile, authority.cert);
  return authority;
};

/**
 * Writes a new server certificate for loopback and `otherHosts`. The authority
 * in `folder` is made once and then kept, so that it is trusted only once.
 */
export const writeCertificates = async (
  folder: string,
  otherHosts: readonly string[] = [],
): Promise<CertificateFiles> => {
  await mkdir(folder, { recursive: true });
  const caFile = join(folder, 'ca.crt');
  const certFile = join(folder, 'server.crt');
  const keyFile = join(folder, 'server.key');
  const authority = await keptAuthority(caFile, join(folder, 'ca.key'));
  const server = await issueCertificate(authority, [
    ...LOOPBACK_HOSTS,
    ...otherHosts,
  ]);
  await writeFile(keyFile, server.key, USER_ONLY);
  await writeFile(certFile, server.cert);
  return { ca: authority.cert, caFile, certFile, keyFile };
};
