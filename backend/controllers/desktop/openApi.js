import { z } from 'zod';
import { groupBy } from '../../../domain/lists.js';
import { OPERATIONS } from './operations.js';
import { ref } from './resources.js';

const PARAMETER = /:(\w+)/g;

const binary = z.string().meta({ format: 'binary' });

const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    current: z.looseObject({}).optional(),
  })
  .meta({ title: 'Refusal' });

const jsonSchemaOf = (schema) => {
  const { $schema, ...described } = z.toJSONSchema(schema, { io: 'input' });
  return described;
};

const contentOf = (schema, type = 'application/json') => ({
  [type]: { schema: jsonSchemaOf(schema) },
});

const parametersOf = ({ path, query }) =>
  [
    ...[...path.matchAll(PARAMETER)].map(([, name]) => ['path', name, ref]),
    ...Object.entries(query?.shape ?? {}).map((entry) => ['query', ...entry]),
  ].map(([place, name, schema]) => ({
    name,
    in: place,
    required: !schema.safeParse(undefined).success,
    schema: jsonSchemaOf(schema),
  }));

const describe = ({ name, summary, body, hasFile, reply, ...operation }) => ({
  operationId: name,
  tags: [operation.path.split('/')[1]],
  summary,
  parameters: parametersOf(operation),
  requestBody: body && {
    required: true,
    content: hasFile
      ? contentOf(body.extend({ file: binary }), 'multipart/form-data')
      : contentOf(body),
  },
  responses: {
    200: { description: 'Done', content: reply ? contentOf(reply) : contentOf(binary, '*/*') },
    default: { $ref: '#/components/responses/Refusal' },
  },
});

const paths = Object.fromEntries(
  [...groupBy(OPERATIONS, ({ path }) => path)].map(([path, operations]) => [
    path.replace(PARAMETER, '{$1}'),
    Object.fromEntries(operations.map((operation) => [operation.method, describe(operation)])),
  ]),
);

/** The OpenAPI description, from the same schemas that check each request. */
export const describeApi = (publicUrl) => ({
  openapi: '3.1.0',
  info: { title: 'Muniment desktop API', version: '1' },
  servers: [{ url: `${publicUrl}/desktop` }],
  security: [{ apiKey: [] }],
  paths,
  components: {
    securitySchemes: { apiKey: { type: 'http', scheme: 'bearer' } },
    responses: { Refusal: { description: 'Refused', content: contentOf(errorSchema) } },
  },
});
