import { COMMANDS } from '@brimful/rules';
import { z } from 'zod';
import { NETWORK_FAULTS } from './networkFaults.js';

/** No transition leads back to this status, so the rules always refuse it. */
const UNREACHABLE_VARIANT = 'updateRequest status=raised';

/** Returns every value of a literal, enum or boolean schema, or else none. */
function listSchemaValues(schema) {
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodDefault) {
    return listSchemaValues(schema.unwrap());
  }
  if (schema instanceof z.ZodLiteral) {
    return Array.from(schema.values);
  }
  if (schema instanceof z.ZodEnum) {
    return schema.options;
  }
  return schema instanceof z.ZodBoolean ? [true, false] : [];
}

function listSchemaVariants(command, schema) {
  if (schema.options) {
    return schema.options.flatMap(each => listSchemaVariants(command, each));
  }
  return Object.entries(schema.shape).flatMap(([field, fieldSchema]) => [
    `${command} ${field}`,
    ...listSchemaValues(fieldSchema).map(
      value => `${command} ${field}=${value}`,
    ),
  ]);
}

/** Every argument of every command, and every value of each kind, action or flag. */
export const REQUIRED_VARIANTS = new Set(
  Object.entries(COMMANDS)
    .flatMap(([command, { schema }]) => listSchemaVariants(command, schema))
    .filter(variant => variant !== UNREACHABLE_VARIANT),
);

export function listChangeVariants({ command, args }) {
  return Object.entries(args)
    .filter(([, value]) => value !== undefined && value !== null)
    .flatMap(([field, value]) => [
      `${command} ${field}`,
      `${command} ${field}=${value}`,
    ])
    .filter(variant => REQUIRED_VARIANTS.has(variant));
}

export const REQUIRED_FAULTS = [
  ...Object.keys(NETWORK_FAULTS),
  'error500InTransaction',
  'tenFailedAttempts',
  'expiredAccessToken',
  'expiredSession',
  'droppedRefreshResponse',
  ...['getMany', 'getAllKeys', 'setMany', 'removeMany'].flatMap(method => [
    `killedBefore ${method}`,
    `killedAfter ${method}`,
  ]),
  'fullDisk',
  'wrongClock',
  'changedUserWithQueue',
  'importedLevels',
  'importedVanList',
  'importedRole',
  'importedLargeCatalogue',
];
