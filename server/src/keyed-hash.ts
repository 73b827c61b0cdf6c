import { createHmac } from 'node:crypto'

/** Codes and phone numbers are few enough to enumerate, so a hash without the secret would hide nothing. */
export const keyedHash = (secret: Buffer, ...parts: string[]) =>
  createHmac('sha256', secret).update(JSON.stringify(parts)).digest().toString('base64url', 0, 18)
