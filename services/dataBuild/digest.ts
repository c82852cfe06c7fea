import { createHash } from 'node:crypto';

/** MD5, since that is the hash that a phone works out natively. */
export function digestOf(pieces: (string | Buffer)[]): string {
  return pieces.reduce((hash, piece) => hash.update(piece), createHash('md5')).digest('hex');
}
