import {randomUUID} from 'node:crypto';
import {
  createDatabaseIfMissing,
  getSiblingDatabaseUrl,
} from '../../dev/localDatabase';

export const TEST_SECRET = 'a-secret-that-only-the-tests-use-0123';

export async function createTestDatabase(templateUrl?: string) {
  const databaseUrl = getSiblingDatabaseUrl(
    `suiteday_test_${randomUUID().slice(0, 8)}`,
  );
  await createDatabaseIfMissing(databaseUrl, templateUrl);
  return databaseUrl;
}
