import {Migrator, sql} from 'kysely';
import {StartupError, type ServerConfig} from '../config';
import {computeKeyedHash} from '../keyedHash';
import {createLogger} from '../logger';
import {connectDatabase, type Database} from './connection';
import {migrationProvider} from './migrations';

type DatabasePurpose = 'production' | 'development';

async function migrateToLatest(database: Database): Promise<void> {
  const {error} = await new Migrator({
    db: database.withoutPlugins(),
    provider: migrationProvider,
  }).migrateToLatest();
  if (error) {
    throw new Error('Database migration failed', {cause: error});
  }
}

/** Keeps test logins out of real data, and real data out of reach of the development entry. */
async function requirePurpose(
  database: Database,
  purpose: DatabasePurpose,
): Promise<void> {
  const {isDevelopment, hasData} = await database
    .selectFrom('installation')
    .select(({exists, selectFrom}) => [
      'isDevelopment',
      exists(selectFrom('facilities').select('id')).as('hasData'),
    ])
    .executeTakeFirstOrThrow();
  if (purpose === 'production' && isDevelopment) {
    throw new StartupError(
      'DATABASE_URL names a development database, which has test logins. Use another database.',
    );
  }
  if (purpose === 'development' && !isDevelopment) {
    if (hasData) {
      throw new StartupError(
        'DATABASE_URL names a database with production data. Use an empty or development database.',
      );
    }
    await database
      .updateTable('installation')
      .set({isDevelopment: true})
      .execute();
  }
}

/** Opt-outs are stored as keyed hashes, so starting with another secret would silently lift them all. */
async function requireSameSecret(
  database: Database,
  config: ServerConfig,
): Promise<void> {
  const secretFingerprint = computeKeyedHash(config, 'fingerprint', '');
  const {numUpdatedRows} = await database
    .updateTable('installation')
    .set({secretFingerprint})
    .where(
      sql<boolean>`secret_fingerprint = ${secretFingerprint} or not exists (select from opt_outs union all select from contacts)`,
    )
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) {
    throw new StartupError(
      'APP_SECRET differs from the one that keyed this database’s phone numbers. Restore the original value.',
    );
  }
}

/** Checks that the database suits `purpose` and migrates it. Several processes may do so at once. */
export async function prepareDatabase(
  config: ServerConfig,
  purpose: DatabasePurpose,
): Promise<void> {
  const database = connectDatabase(
    config.DATABASE_URL,
    createLogger(config.LOG_LEVEL),
  );
  try {
    const {isInstalled} = await database
      .selectNoFrom(
        sql<boolean>`to_regclass('installation') is not null`.as('isInstalled'),
      )
      .executeTakeFirstOrThrow()
      .catch((error: NodeJS.ErrnoException) => {
        throw new StartupError(
          `Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}`,
        );
      });
    // A database of the other purpose must not even be migrated.
    if (isInstalled) {
      await requirePurpose(database, purpose);
    }
    await migrateToLatest(database);
    await requirePurpose(database, purpose);
    await requireSameSecret(database, config);
  } finally {
    await database.destroy();
  }
}
