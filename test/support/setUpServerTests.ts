import {parseConfig} from '@server/config';
import {prepareDatabase} from '@server/database/prepareDatabase';
import {dropDatabase} from '../../dev/localDatabase';
import {createTestDatabase, TEST_SECRET} from './databases';

/** Migrates one database per run. Each test file works on its own copy. */
export default async function createTemplateDatabase(project) {
  const templateUrl = await createTestDatabase();
  await prepareDatabase(
    parseConfig({DATABASE_URL: templateUrl, APP_SECRET: TEST_SECRET}),
    'production',
  );
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
