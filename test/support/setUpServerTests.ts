import {parseConfig} from '@server/config';
import {prepareDatabase} from '@server/database/prepareDatabase';
import {dropDatabase} from '../../dev/localDatabase';
import {createTestDatabase, TEST_SECRET} from './databases';
import {buildProductionServer} from './serverProcess';

/** Builds the production server and migrates one database, of which each test file gets a copy. */
export default async function setUpServerTests(project) {
  buildProductionServer();
  const templateUrl = await createTestDatabase();
  await prepareDatabase(
    parseConfig({DATABASE_URL: templateUrl, APP_SECRET: TEST_SECRET}),
    'production',
  );
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
