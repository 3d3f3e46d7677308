// Writes docs/api.md and docs/openapi.json from the route table.
import {getRoute, ROUTE_NAMES, type RouteName} from '@core/api/routeTable';
import {sessionSchema} from '@core/api/schemas/access';
import {caseDetailSchema} from '@core/api/schemas/cases';
import {patientDetailSchema} from '@core/api/schemas/patients';
import {idSchema} from '@core/api/schemas/primitives';
import {templateSchema} from '@core/api/schemas/templates';
import {groupBy} from '@core/collections';
import {readFileSync, writeFileSync} from 'node:fs';
import {z} from 'zod';
import {version} from '../package.json';

const ROUTES_HEADING = '## Routes\n';
const ERROR_SCHEMA = z.looseObject({code: z.string(), message: z.string()});

// The large schemas that many routes share are written once.
const sharedSchemas = new Map<z.ZodType, string>([
  [ERROR_SCHEMA, 'Error'],
  [caseDetailSchema, 'Case'],
  [sessionSchema, 'Session'],
  [templateSchema, 'Template'],
  [patientDetailSchema, 'Patient'],
]);

function toJsonSchema(
  schema: z.ZodType,
  io: 'input' | 'output',
): z.core.JSONSchema.BaseSchema {
  return z.toJSONSchema(schema, {io, target: 'openapi-3.0'});
}

function toJsonContent(schema: z.ZodType, io: 'input' | 'output'): object {
  const sharedName = sharedSchemas.get(schema);
  return {
    'application/json': {
      schema: sharedName
        ? {$ref: `#/components/schemas/${sharedName}`}
        : toJsonSchema(schema, io),
    },
  };
}

function toRequestBody(body: z.ZodType, isUpload: boolean): object {
  const formSchema = {
    type: 'object',
    required: ['file'],
    properties: {
      body: toJsonSchema(body, 'input'),
      file: {type: 'string', format: 'binary'},
    },
  };
  return {
    content: isUpload
      ? {'multipart/form-data': {schema: formSchema}}
      : toJsonContent(body, 'input'),
  };
}

function toOperation(name: RouteName): object {
  const route = getRoute(name);
  const {properties = {}, required = []} = route.query
    ? toJsonSchema(route.query, 'input')
    : {};
  return {
    operationId: name,
    summary: route.summary,
    security: route.access === 'public' ? [] : [{bearer: []}],
    parameters: [
      ...[...route.path.matchAll(/:(\w+)/g)].map(([, paramName]) => ({
        name: paramName,
        in: 'path',
        required: true,
        schema: toJsonSchema(idSchema, 'input'),
      })),
      ...Object.entries(properties).map(([paramName, schema]) => ({
        name: paramName,
        in: 'query',
        required: required.includes(paramName),
        schema,
      })),
    ],
    requestBody:
      route.body && toRequestBody(route.body, route.upload !== undefined),
    responses: {
      [route.status ?? 200]: {
        description: 'Success',
        content: route.isDownload
          ? {'image/jpeg': {}, 'video/mp4': {}}
          : toJsonContent(route.response, 'output'),
      },
      default: {
        description: 'Error',
        content: toJsonContent(ERROR_SCHEMA, 'output'),
      },
    },
  };
}

const paths = [
  ...groupBy(ROUTE_NAMES, name =>
    getRoute(name).path.replace(/:(\w+)/g, '{$1}'),
  ),
].map(
  ([routePath, names]) =>
    [
      routePath,
      Object.fromEntries(
        names.map(name => [
          getRoute(name).method.toLowerCase(),
          toOperation(name),
        ]),
      ),
    ] as const,
);
const document = {
  openapi: '3.0.3',
  info: {title: 'Suiteday', version},
  paths: Object.fromEntries(paths),
  components: {
    securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}},
    schemas: Object.fromEntries(
      [...sharedSchemas].map(([schema, name]) => [
        name,
        toJsonSchema(schema, 'output'),
      ]),
    ),
  },
};
writeFileSync('docs/openapi.json', `${JSON.stringify(document, null, 1)}\n`);

const [introduction] = readFileSync('docs/api.md', 'utf8').split(
  ROUTES_HEADING,
);
const tableRows = ROUTE_NAMES.map(getRoute).map(
  route =>
    `| \`${route.method} ${route.path}\` | ${route.access} | ${route.summary} |`,
);
writeFileSync(
  'docs/api.md',
  [
    `${introduction}${ROUTES_HEADING}`,
    '| Route | Access | Purpose |',
    '| --- | --- | --- |',
    ...tableRows,
    '',
  ].join('\n'),
);
