import * as core from '@reelbout/core';
import { accountEndpoints, errorBodySchema, hasBody, healthEndpoint, type Endpoint } from '@reelbout/core';
import { Document, isCollection, visit } from 'yaml';
import * as z from 'zod';
import project from '../../package.json';
import { withComponents, type JsonSchema } from './schemas';

export const OPENAPI_FILE = new URL('../../docs/openapi.yaml', import.meta.url);

/** Anything shorter than this as JSON is written on one line. */
const ONE_LINE = 100;

interface Operation {
  area: string;
  operationId: string;
  endpoint: Endpoint;
}

/** From every `<area>Endpoints` that core exports. */
function operations(): Operation[] {
  return Object.entries({ ...core, healthEndpoints: { check: healthEndpoint } })
    .filter(([name]) => name.endsWith('Endpoints'))
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .flatMap(([name, endpoints]) => {
      const area = name.replace('Endpoints', '');
      return Object.entries(endpoints as Record<string, Endpoint>).map(([key, endpoint]) => ({
        area,
        operationId: `${area}.${key}`,
        endpoint,
      }));
    });
}

const isInPath = ({ path }: Endpoint, field: string): boolean => path.split('/').includes(`:${field}`);
const fieldsOf = ({ properties }: JsonSchema): Record<string, JsonSchema> =>
  properties as Record<string, JsonSchema>;
const asJson = (schema: JsonSchema): object => ({ 'application/json': { schema } });

function partsOf(endpoint: Endpoint): z.ZodObject {
  const fields = Object.entries(endpoint.input.shape);
  const inBody = fields.filter(([name]) => hasBody(endpoint) && !isInPath(endpoint, name));
  return z.object({
    address: z.object(Object.fromEntries(fields.filter((field) => !inBody.includes(field)))),
    body: z.object(Object.fromEntries(inBody)),
    answer: endpoint.answer,
  });
}

function requestContent(endpoint: Endpoint, body: JsonSchema): object | undefined {
  const file = { type: 'string', contentMediaType: 'image/*' };
  if (endpoint === accountEndpoints.uploadAvatar)
    return {
      'multipart/form-data': { schema: { type: 'object', properties: { file }, required: ['file'] } },
    };
  return Object.keys(fieldsOf(body)).length > 0 ? asJson(body) : undefined;
}

function describe({ area, operationId, endpoint }: Operation, parts: JsonSchema): object {
  const { address, body, answer } = fieldsOf(parts);
  const parameters = Object.entries(fieldsOf(address)).map(([name, schema]) => ({
    name,
    in: isInPath(endpoint, name) ? 'path' : 'query',
    required: address.required?.includes(name) || undefined,
    schema,
  }));
  const content = requestContent(endpoint, body);
  const isImage = endpoint.answer instanceof z.ZodUnknown;
  return {
    operationId,
    tags: [area],
    summary: endpoint.summary,
    security: endpoint.access === 'anyone' ? [{}, { session: [] }] : undefined,
    parameters: parameters.length > 0 ? parameters : undefined,
    requestBody: content && { required: true, content },
    responses: {
      200: { description: 'OK', content: isImage ? { 'image/*': {} } : asJson(answer) },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

export function openApiYaml(): string {
  const all = operations();
  const parts = Object.fromEntries(all.map(({ operationId, endpoint }) => [operationId, partsOf(endpoint)]));
  const { root, components } = withComponents(z.object({ ...parts, refusal: errorBodySchema }));
  const paths: Record<string, Record<string, object>> = {};
  for (const operation of all) {
    const { method, path } = operation.endpoint;
    const methods = (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {});
    methods[method.toLowerCase()] = describe(operation, fieldsOf(root)[operation.operationId]);
  }

  const refusal =
    'A 4xx or 5xx, with a message fit to show to the user. A 429 has Retry-After where the wait is known.';
  const document = new Document(
    {
      openapi: '3.1.0',
      info: { title: 'Reelbout', version: project.version },
      servers: [{ url: '/api' }],
      security: [{ session: [] }],
      paths,
      components: {
        securitySchemes: {
          session: { type: 'http', scheme: 'bearer', description: 'The token from POST /auth/verify.' },
        },
        responses: { Refusal: { description: refusal, content: asJson(fieldsOf(root).refusal) } },
        schemas: components,
      },
    },
    { aliasDuplicateObjects: false },
  );
  document.commentBefore = ' Written by `npm run openapi` from the schemas in core/src.';
  visit(document, (_key, node) => {
    if (isCollection(node)) node.flow = JSON.stringify(node).length < ONE_LINE;
  });
  return document.toString({ lineWidth: 0, singleQuote: true });
}
