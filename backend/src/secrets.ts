import { createHmac, hash, randomBytes } from 'node:crypto';

export const randomSecret = () => randomBytes(32).toString('base64url');

/** For long random secrets, which nobody can guess from their hash. */
export const plainHash = (secret: string) => hash('sha256', secret, 'base64url');

/** The first part names the purpose, so that a hash made for one use serves no other. */
export const keyedHash = (key: string, ...parts: [purpose: string, ...values: string[]]) =>
  createHmac('sha256', key).update(JSON.stringify(parts)).digest('base64url');
