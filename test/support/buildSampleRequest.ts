import {getRoute, type RouteName} from '@core/api/routeTable';
import {z} from 'zod';
import {toUploadFile} from './files';
import {TEST_DATE, toUtc} from './time';

const STRING_SAMPLES = {
  date: TEST_DATE,
  'date-time': toUtc('12:00'),
  email: 'sample@example.test',
};

/** A field named `<record>Id` refers to a stored record. `actionId` is chosen by the client. */
function isReference(fieldName: string) {
  return fieldName.endsWith('Id') && fieldName !== 'actionId';
}

function buildSample(
  schema,
  fieldName: string,
  getId: (fieldName: string) => string,
) {
  if (isReference(fieldName)) {
    return getId(fieldName);
  }
  const fixedValue = schema.examples?.[0] ?? schema.const ?? schema.enum?.[0];
  if (fixedValue !== undefined) {
    return fixedValue;
  }
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) {
    return buildSample(variants[0], fieldName, getId);
  }
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(
            ([name, property]) =>
              schema.required?.includes(name) ||
              /Id"/.test(JSON.stringify({[name]: property})),
          )
          .map(([name, property]) => [
            name,
            buildSample(property, name, getId),
          ]),
      );
    case 'array':
      return [buildSample(schema.items, '', getId)];
    case 'string':
      return fieldName === 'endsAt'
        ? toUtc('13:00')
        : (STRING_SAMPLES[schema.format] ?? 'Sample text');
    case 'boolean':
      return true;
    default:
      return Math.max(schema.minimum ?? 1, 1);
  }
}

/** Builds a valid request for any route from its schemas. `getId` supplies each referenced id, in order. */
export function buildSampleRequest(
  name: RouteName,
  getId: (fieldName: string) => string,
) {
  const {path, query, body, upload} = getRoute(name);
  const buildPart = schema =>
    schema && buildSample(z.toJSONSchema(schema, {io: 'input'}), '', getId);
  return {
    params: Object.fromEntries(
      [...path.matchAll(/:(\w+)/g)].map(([, paramName]) => [
        paramName,
        getId(paramName),
      ]),
    ),
    query: buildPart(query),
    body: buildPart(body),
    file: upload && toUploadFile('Patient,MRN\nSample,1'),
  };
}
