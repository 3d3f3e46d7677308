import {createHmac} from 'node:crypto';
import type {ServerConfig} from './config';

type HashPurpose =
  | 'phone'
  | 'code'
  | 'refresh-token'
  | 'next-refresh-token'
  | 'throttle'
  | 'fingerprint';

/** Hashes `value` with APP_SECRET, so that a database dump alone cannot be searched by brute force. */
export function computeKeyedHash(
  {APP_SECRET}: ServerConfig,
  purpose: HashPurpose,
  value: string,
): string {
  return createHmac('sha256', APP_SECRET)
    .update(`${purpose}:${value}`)
    .digest('base64url');
}
