import {getRoute, ROUTE_NAMES} from '@core/api/routeTable';
import {sortBy} from '@core/collections';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildSampleRequest} from '../support/buildSampleRequest';
import {createPopulatedFacility} from '../support/createPopulatedFacility';
import {startTestServer} from '../support/startTestServer';

const server = await startTestServer();
const facility = await createPopulatedFacility(server);

const BAD_VALUES = [
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  1e308,
  '',
  'a\0b',
  'x'.repeat(5000),
  "'; drop table cases; --",
  '2027-02-30',
  '2027-02-30T25:00:00Z',
  '0000-01-01T00:00:00Z',
  '2199-12-31T23:59:59-23:59',
  [],
  [null],
  {},
  {length: 1e9},
];

function listPaths(value, parentPath = []) {
  return value && typeof value === 'object'
    ? Object.entries(value).flatMap(([key, child]) => [
        [...parentPath, key],
        ...listPaths(child, [...parentPath, key]),
      ])
    : [];
}

function replaceValue(target, [key, ...childPath], value) {
  return key === undefined
    ? value
    : Object.assign(Array.isArray(target) ? [...target] : {...target}, {
        [key]: replaceValue(target[key], childPath, value),
      });
}

/** Returns a valid request and every field in it that can be replaced, optional ones included. */
function describeInput(name) {
  const {file, ...request} = buildSampleRequest(name, facility.getId);
  const optionalPaths = ['query', 'body'].flatMap(part =>
    Object.keys(getRoute(name)[part]?.shape ?? {}).map(field => [part, field]),
  );
  return {
    file,
    request,
    paths: [...listPaths(request), ...optionalPaths].filter(
      fieldPath => fieldPath.length > 1,
    ),
  };
}

// Deletions go last, so that the other routes still find their records.
const routeNames = sortBy(
  ROUTE_NAMES.filter(name => describeInput(name).paths.length > 0),
  name => getRoute(name).method === 'DELETE' || name === 'cancelCase',
);

test.each(routeNames)(
  '%s never answers bad input with a server error',
  async name => {
    const {file, request, paths} = describeInput(name);
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...paths),
        fc.constantFrom(...BAD_VALUES),
        async (fieldPath, value) => {
          const {status = 200} = await facility.admin
            .call(name, {...replaceValue(request, fieldPath, value), file})
            .then(
              () => ({}),
              error => error,
            );
          expect(status).toBeLessThan(500);
        },
      ),
      {numRuns: Math.min(40, 6 * paths.length)},
    );
  },
);

test.each([
  '{"name":',
  'null',
  '[]',
  '{"name":"\\ud800"}',
  '{"__proto__":{"name":"x"}}',
])('the body %s is a 422', async body => {
  const headers = {
    'content-type': 'application/json',
    authorization: `Bearer ${facility.admin.session.accessToken}`,
  };
  expect(
    (await fetch(`${server.url}/api/rooms`, {method: 'POST', headers, body}))
      .status,
  ).toBe(422);
});
