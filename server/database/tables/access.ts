import type {Topic} from '@core/api/schemas/sync';
import type {Generated} from 'kysely';

export type AccessTables = {
  installation: {isDevelopment: boolean; secretFingerprint: string | null};
  accounts: {
    id: Generated<string>;
    email: string;
    passwordHash: string;
    facilityId: string;
    memberId: string;
    resetCodeHash: string | null;
    resetCodeExpiresAt: string | null;
  };
  sessions: {
    id: Generated<string>;
    accountId: string;
    tokenHash: string;
    previousTokenHash: string | null;
    expiresAt: string;
  };
  invites: {
    facilityId: string;
    memberId: string;
    email: string;
    codeHash: string;
    expiresAt: string;
  };
  throttles: {keyHash: string; attemptCount: number; expiresAt: string};
  revisions: {facilityId: string; topic: Topic; revision: number};
};
