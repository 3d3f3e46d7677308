import {sql, type Migration, type MigrationProvider} from 'kysely';
import access from './001-access';
import templates from './002-templates';
import patients from './003-patients';
import cases from './004-cases';
import messages from './005-messages';
import notices from './006-notices';
import shifts from './007-shifts';
import replies from './008-replies';
import media from './009-media';
import insights from './010-insights';
import staffing from './011-staffing';

function createMigration(statements: string): Migration {
  return {
    async up(database): Promise<void> {
      await sql.raw(statements).execute(database);
    },
  };
}

/** Append only: a released migration is never edited. */
export const migrationProvider: MigrationProvider = {
  getMigrations: async () => ({
    '001-access': createMigration(access),
    '002-templates': createMigration(templates),
    '003-patients': createMigration(patients),
    '004-cases': createMigration(cases),
    '005-messages': createMigration(messages),
    '006-notices': createMigration(notices),
    '007-shifts': createMigration(shifts),
    '008-replies': createMigration(replies),
    '009-media': createMigration(media),
    '010-insights': createMigration(insights),
    '011-staffing': createMigration(staffing),
  }),
};
