import { writeFileSync } from 'node:fs';
import { groupBy, mapValues, omit, pascalCase } from 'es-toolkit';
import { z } from 'zod';
import { DEFAULT_PORT } from '@/domain/pairing/address';
import { catalogSchema } from '@/domain/catalog/catalog';
import { paymentPartSchema, paymentSchema } from '@/domain/payment/payment';
import { counterSchema, idSchema, timestampSchema } from '@/domain/primitives';
import { receiptSchema } from '@/domain/order/receipt';
import { epochSchema, snapshotSchema } from '@/domain/snapshot';
import { uiReleaseSchema } from '@/domain/ui-release';
import { ENDPOINTS, EVENT_MEDIA_TYPE, formatPath, type Endpoint } from '@/register/http/endpoints';
import { ENVELOPE_MEDIA_TYPE, ENVELOPE_PATH, HEAD_SCHEMAS } from '@/register/http/envelope';
import { jweHeaderSchema } from '@/register/http/jwe';
import { conflictBodySchema, errorBodySchema, eventSchema } from '@/register/http/wire-schemas';
import { PROTOCOL_VERSION } from '@/register/register-client';

const SHARED_SCHEMAS = {
  Id: idSchema,
  Counter: counterSchema,
  Timestamp: timestampSchema,
  Epoch: epochSchema,
  Catalog: catalogSchema,
  Receipt: receiptSchema,
  Snapshot: snapshotSchema,
  UiRelease: uiReleaseSchema,
  PaymentPart: paymentPartSchema,
  Payment: paymentSchema,
  Event: eventSchema,
  Error: errorBodySchema,
  Conflict: conflictBodySchema,
  JweHeader: jweHeaderSchema,
  RequestHead: HEAD_SCHEMAS.request,
  ResponseHead: HEAD_SCHEMAS.response,
  EventHead: HEAD_SCHEMAS.event,
};

const OUTER_TAG = 'HTTP';
const INNER_TAG = 'Inside the envelope';

const registry = z.registry<{ id: string }>();
for (const [id, schema] of Object.entries(SHARED_SCHEMAS)) registry.add(schema, { id });

function formatSchemaUri(id: string): string {
  return `#/components/schemas/${id}`;
}

/** Registers `schema` under defaultName unless it has a name, and returns a reference to it. */
function createReference(schema: z.ZodType, defaultName: string) {
  const metadata = registry.get(schema) ?? { id: pascalCase(defaultName) };
  registry.add(schema, metadata);
  return { $ref: formatSchemaUri(metadata.id) };
}

function describeContent(schema: z.ZodType, defaultName: string) {
  const mediaType = schema === eventSchema ? EVENT_MEDIA_TYPE : 'application/json';
  return { [mediaType]: { schema: createReference(schema, defaultName) } };
}

function describeParameter(location: 'path' | 'header', name: string, schema: z.ZodType) {
  const required = !schema.safeParse(undefined).success;
  return { name, in: location, required, schema: createReference(schema, name) };
}

function describeParameters({ path, headers }: Endpoint) {
  const pathSegments = path.split('/').filter((segment) => segment.startsWith(':'));
  return [
    ...pathSegments.map((segment) => describeParameter('path', segment.slice(1), idSchema)),
    ...Object.entries(headers?.shape ?? {}).map(([name, schema]) =>
      describeParameter('header', name, schema),
    ),
  ];
}

function describeResponses(operationId: string, endpoint: Endpoint) {
  const responses: Record<string, object> = {};
  if (endpoint.response instanceof z.ZodNull) {
    responses[204] = { description: 'Success' };
  } else {
    const content = describeContent(endpoint.response, `${operationId}Response`);
    responses[200] = { description: 'Success', content };
  }
  if (endpoint === ENDPOINTS.getSnapshot) {
    responses[200] = { ...responses[200], headers: { ETag: { schema: { type: 'string' } } } };
    responses[304] = { description: 'If-None-Match equals the current ETag' };
  }
  if (endpoint.path.startsWith('/receipts/') && endpoint !== ENDPOINTS.unlockReceipt) {
    const content = describeContent(conflictBodySchema, 'Conflict');
    responses[409] = {
      description: 'The receipt is closed, locked or at another version',
      content,
    };
  }
  responses.default = { description: 'Error', content: describeContent(errorBodySchema, 'Error') };
  return responses;
}

function describeOperation(operationId: string, endpoint: Endpoint) {
  const { body, authentication } = endpoint;
  return {
    operationId,
    tags: [authentication === 'none' ? OUTER_TAG : INNER_TAG],
    security: authentication ? [] : [{ deviceToken: [] }],
    parameters: describeParameters(endpoint),
    requestBody: body && {
      required: true,
      content: describeContent(body, `${operationId}Request`),
    },
    responses: describeResponses(operationId, endpoint),
  };
}

function describeEnvelopeOperation() {
  const describeJwe = (headName: string) => ({
    schema: {
      type: 'string',
      description: `A compact JWE with JweHeader. Its plaintext is ${headName}, a line feed and the body.`,
    },
  });
  const describeAnswer = (code: string) => ({
    description: `Unencrypted ${code}`,
    content: describeContent(errorBodySchema, 'Error'),
  });
  return {
    operationId: 'sendEnvelope',
    tags: [OUTER_TAG],
    security: [],
    requestBody: { required: true, content: { [ENVELOPE_MEDIA_TYPE]: describeJwe('RequestHead') } },
    responses: {
      200: {
        description: 'The encrypted response, or for GET /events one JWE in each data field',
        content: {
          [ENVELOPE_MEDIA_TYPE]: describeJwe('ResponseHead'),
          [EVENT_MEDIA_TYPE]: describeJwe('EventHead'),
        },
      },
      400: describeAnswer('invalid_request'),
      401: describeAnswer('unknown_device'),
      413: describeAnswer('invalid_request'),
      422: describeAnswer('pairing_code_invalid'),
      503: describeAnswer('plugin_disabled'),
    },
  };
}

export function createOpenApiDocument() {
  const entriesByPath = groupBy(Object.entries(ENDPOINTS), ([, endpoint]) =>
    formatPath(endpoint, (name) => `{${name}}`),
  );
  const paths = mapValues(entriesByPath, (entries) =>
    Object.fromEntries(
      entries.map(([id, endpoint]) => [
        endpoint.method.toLowerCase(),
        describeOperation(id, endpoint),
      ]),
    ),
  );
  // The input form of a schema allows unknown fields, as the protocol does.
  const { schemas } = z.toJSONSchema(registry, { io: 'input', uri: formatSchemaUri });
  return {
    openapi: '3.1.0',
    info: {
      title: 'Tableside Remote register protocol',
      version: String(PROTOCOL_VERSION),
      description: 'Generated by `npm run build:openapi`. protocol.md states the rules.',
    },
    servers: [{ url: `http://127.0.0.1:${DEFAULT_PORT}` }],
    tags: [
      { name: OUTER_TAG, description: 'The register serves these paths.' },
      {
        name: INNER_TAG,
        description: `The register does not serve these paths. Each call travels in POST ${ENVELOPE_PATH}.`,
      },
    ],
    paths: { [ENVELOPE_PATH]: { post: describeEnvelopeOperation() }, ...paths },
    components: {
      securitySchemes: { deviceToken: { type: 'http', scheme: 'bearer' } },
      schemas: mapValues(schemas, (schema) => omit(schema, ['$id', '$schema'])),
    },
  };
}

if (require.main === module) {
  writeFileSync('docs/openapi.json', JSON.stringify(createOpenApiDocument()));
}
