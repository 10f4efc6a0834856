import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { SecureContextOptions } from 'node:tls';
import { InputError, reasonOf } from '../common/errors.js';
import type { Settings } from '../config/settings.js';

export interface Certificate {
  context: SecureContextOptions & { cert: string };
  validTo: Date;
}

const readPem = async <T>(
  setting: keyof Settings,
  path: string,
  parse: (pem: string) => T,
): Promise<[pem: string, parsed: T]> => {
  try {
    const pem = await readFile(path, 'utf8');
    return [pem, parse(pem)];
  } catch (error) {
    throw new InputError(
      `${setting} cannot be read as PEM: ${reasonOf(error)}`,
    );
  }
};

/** Undefined when a proxy speaks TLS for the server. */
export const readCertificate = async ({
  TLS_CERT_FILE,
  TLS_KEY_FILE,
}: Settings): Promise<Certificate | undefined> => {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return undefined;
  const [cert, leaf] = await readPem(
    'TLS_CERT_FILE',
    TLS_CERT_FILE,
    (pem) => new X509Certificate(pem),
  );
  const [key, privateKey] = await readPem(
    'TLS_KEY_FILE',
    TLS_KEY_FILE,
    createPrivateKey,
  );
  if (!leaf.checkPrivateKey(privateKey)) {
    throw new InputError('TLS_KEY_FILE is not the key of TLS_CERT_FILE');
  }
  return {
    context: { cert, key, minVersion: 'TLSv1.2' },
    validTo: new Date(leaf.validTo),
  };
};
