import {getRoute, ROUTE_NAMES} from '@core/api/routeTable';
import {expect, test} from 'vitest';
import {buildSampleRequest} from '../support/buildSampleRequest';
import {createPopulatedFacility} from '../support/createPopulatedFacility';
import {startTestServer} from '../support/startTestServer';

const server = await startTestServer();
const ownFacility = await createPopulatedFacility(server);
const otherFacility = await createPopulatedFacility(server);
const nurse = await ownFacility.joinAs('nurse');
const surgeon = await ownFacility.joinAs('surgeon');

const listRoutes = (...accessLevels) =>
  ROUTE_NAMES.filter(name => accessLevels.includes(getRoute(name).access));
const privateRoutes = listRoutes('member', 'surgeon', 'admin');
const buildOwnRequest = name => buildSampleRequest(name, ownFacility.getId);

const idFields = privateRoutes.flatMap(name => {
  const fieldNames = [];
  buildSampleRequest(name, fieldName => fieldNames.push(fieldName));
  return fieldNames.map((fieldName, fieldIndex) => ({
    name,
    fieldName,
    fieldIndex,
  }));
});

test.each(privateRoutes)('%s answers 401 without a token', async name => {
  await expect(
    server.backend.sendRequest(name, buildOwnRequest(name)),
  ).rejects.toMatchObject({status: 401});
});

test.each(idFields)(
  '$name answers 404 when $fieldName belongs to another facility',
  async ({name, fieldIndex}) => {
    let index = 0;
    const request = buildSampleRequest(name, fieldName =>
      (index++ === fieldIndex ? otherFacility : ownFacility).getId(fieldName),
    );
    await expect(ownFacility.admin.call(name, request)).rejects.toMatchObject({
      status: 404,
    });
  },
);

test.each(listRoutes('surgeon', 'admin'))(
  '%s answers 403 to a nurse',
  async name => {
    await expect(nurse.call(name, buildOwnRequest(name))).rejects.toMatchObject(
      {status: 403},
    );
  },
);

test.each(listRoutes('admin'))('%s answers 403 to a surgeon', async name => {
  await expect(surgeon.call(name, buildOwnRequest(name))).rejects.toMatchObject(
    {status: 403},
  );
});

test.each(
  listRoutes('member').filter(name =>
    /:(case|message)Id/.test(getRoute(name).path),
  ),
)('%s answers 404 to a member who is not on the case', async name => {
  await expect(nurse.call(name, buildOwnRequest(name))).rejects.toMatchObject({
    status: 404,
  });
});
