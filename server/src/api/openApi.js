import { TABLES } from '@brimful/rules';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

export const OPEN_API_OPTIONS = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Brimful API', version: '1' },
    security: [{ bearerToken: [] }],
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
    },
  },
  transform: jsonSchemaTransform,
};

const FIELD_SCHEMAS = {
  boolean: z.boolean(),
  date: z.string().meta({ format: 'date' }),
  integer: z.int32(),
  json: z.array(z.looseObject({})),
  quantity: z.number(),
  text: z.string(),
  time: z.string().meta({ format: 'date-time' }),
  uuid: z.string().meta({ format: 'uuid' }),
};

export const problemSchema = z.looseObject({
  status: z.int32(),
  code: z.string(),
  detail: z.string().describe('A sentence to show to the user.'),
  field: z.string().optional(),
});

export function createRowSchema(table) {
  const entries = Object.entries(TABLES[table].fields).map(([field, type]) => {
    const schema = FIELD_SCHEMAS[type.replace('?', '')];
    return [field, type.endsWith('?') ? schema.nullable() : schema];
  });
  return z.object(Object.fromEntries(entries));
}

/** Returns a route's `response` schemas: its 200 body, or a problem. */
export function describeResponses(bodySchema) {
  return {
    200: bodySchema,
    default: {
      description: 'An RFC 9457 problem.',
      content: { 'application/problem+json': { schema: problemSchema } },
    },
  };
}
