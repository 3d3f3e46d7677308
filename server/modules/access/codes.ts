import {CODE_LENGTH} from '@core/api/schemas/access';
import {DAY_MS, toInstant} from '@core/rules/spans';
import type {ServerContext} from '@server/context';
import {computeKeyedHash} from '@server/keyedHash';
import {randomInt} from 'node:crypto';

// Omits the look-alike characters 0, O, 1, I and L.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const INVITE_LIFETIME_DAYS = 7;

type ExpiringCode = {code: string; codeHash: string; expiresAt: string};

export function hashCode({config}: ServerContext, code: string): string {
  return computeKeyedHash(config, 'code', code);
}

export function generateCode(
  context: ServerContext,
  lifetimeMs: number = INVITE_LIFETIME_DAYS * DAY_MS,
): ExpiringCode {
  const code = Array.from({length: CODE_LENGTH}, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
  return {
    code,
    codeHash: hashCode(context, code),
    expiresAt: toInstant(context.clock.now() + lifetimeMs),
  };
}

/** Generates a code that no facility has. */
export async function generateFacilityCode(
  context: ServerContext,
): Promise<{inviteCode: string; inviteCodeExpiresAt: string}> {
  const {code, expiresAt} = generateCode(context);
  const owner = await context.database
    .selectFrom('facilities')
    .select('id')
    .where('inviteCode', '=', code)
    .executeTakeFirst();
  return owner
    ? generateFacilityCode(context)
    : {inviteCode: code, inviteCodeExpiresAt: expiresAt};
}
