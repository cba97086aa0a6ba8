import {
  COMMANDS,
  idSchema,
  stopAtFirstInvalidElement,
  timeSchema,
} from '@brimful/rules';
import { z } from 'zod';
import { GroupCommitter } from '../changes/GroupCommitter.js';
import { applyChanges } from '../changes/applyChanges.js';
import { parseBatchChange, parseChange } from '../changes/parseChange.js';
import { formatProblem, sendProblem } from '../http/problems.js';
import { createRowSchema, describeResponses } from './openApi.js';

const MAX_BATCH_CHANGE_COUNT = 200;
const MAX_CHANGE_BYTES = 8 * 1024 * 1024;
const MAX_BATCH_BYTES = 16 * 1024 * 1024;

const BATCH_ENTRY_MESSAGE = 'Each change needs a key, a method and a path.';

const batchEntrySchema = z.object(
  {
    key: z.string(BATCH_ENTRY_MESSAGE),
    method: z.string(BATCH_ENTRY_MESSAGE),
    path: z.string(BATCH_ENTRY_MESSAGE),
    body: z.unknown().optional(),
  },
  BATCH_ENTRY_MESSAGE,
);

const batchSchema = z.object(
  {
    changes: stopAtFirstInvalidElement(
      z
        .array(batchEntrySchema, 'The batch needs a list of changes.')
        .max(
          MAX_BATCH_CHANGE_COUNT,
          `A batch can have up to ${MAX_BATCH_CHANGE_COUNT} changes.`,
        ),
    ),
  },
  'The body must be a JSON object.',
);

const batchResponseSchema = z.object({
  results: z.array(
    z.object({ key: z.string(), status: z.int32(), body: z.looseObject({}) }),
  ),
});

function createBodySchema(argsSchema, pathFields) {
  if (argsSchema.options) {
    return z.union(
      argsSchema.options.map(option => createBodySchema(option, pathFields)),
    );
  }
  return argsSchema
    .omit(Object.fromEntries(pathFields.map(field => [field, true])))
    .extend({ at: timeSchema.nullish().describe('When the change was made.') });
}

function describeCommand(name, { route, schema, roles, table }) {
  const pathFields = route.path.match(/(?<=:)\w+/g) ?? [];
  return {
    operationId: name,
    description: `Roles: ${roles.join(', ')}.`,
    headers: z.object({ 'idempotency-key': idSchema }),
    params: z.object(
      Object.fromEntries(pathFields.map(field => [field, idSchema])),
    ),
    body: createBodySchema(schema, pathFields),
    response: describeResponses(createRowSchema(table).partial()),
  };
}

/** Adds a route for each of the rules' COMMANDS, and `/batch`. */
export async function addChangeRoutes(app, { pool }) {
  const groupCommitter = new GroupCommitter();
  const getContext = ({ session, log }) => ({ pool, log, ...session });

  for (const [name, command] of Object.entries(COMMANDS)) {
    app.route({
      method: command.route.method,
      url: command.route.path,
      bodyLimit: MAX_CHANGE_BYTES,
      schema: describeCommand(name, command),
      // The rules check the role and arguments, so that a refusal gets a receipt.
      validatorCompiler: () => () => true,
      async handler(request, reply) {
        const parsedChange = parseChange({
          command: name,
          key: request.headers['idempotency-key'],
          params: request.params,
          body: request.body,
        });
        const { result, problem } = await groupCommitter.applyChange(
          getContext(request),
          parsedChange,
        );
        return problem ? sendProblem(reply, problem) : result;
      },
    });
  }

  app.route({
    method: 'POST',
    url: '/batch',
    bodyLimit: MAX_BATCH_BYTES,
    schema: {
      summary: 'Apply changes in order',
      body: batchSchema,
      response: describeResponses(batchResponseSchema),
    },
    async handler(request) {
      const { changes } = request.body;
      const outcomes = await applyChanges(
        getContext(request),
        changes.map(parseBatchChange),
      );
      return {
        results: outcomes.map(({ result, problem }, index) => ({
          key: changes[index].key,
          status: problem?.status ?? 200,
          body: problem ? formatProblem(problem) : result,
        })),
      };
    },
  });
}
