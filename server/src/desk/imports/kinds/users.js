import { randomUUID } from 'node:crypto';
import { canAccessArea, canHoldTools } from '@brimful/rules';
import { revokeUserSessions } from '../../../auth/accessTokens.js';
import { parseEmail } from '../../../auth/formFields.js';
import { createChoiceParser, createTextParser } from '../../files/values.js';
import { describeHeldTools, fetchUsersByEmail } from '../../users.js';
import { ACTIVE_FIELD, MAX_CODE_LENGTH, VAN_FIELD } from '../commonFields.js';
import { createLocationFinder, requireVanLocation } from '../lookups.js';
import { mergeRepeatedRecords } from '../records.js';
import { applyInBatches, mergeValues, putChangedRow } from '../rowChanges.js';

const NO_VAN = /^(none|no van)$/i;

/** Sign-in parses addresses in the same way, so the two always agree. */
function parseEmailCell(text) {
  const email = parseEmail(text);
  return email
    ? { value: email }
    : { problem: 'This is not an email address.' };
}

const parseName = createTextParser(MAX_CODE_LENGTH);

const FIELDS = [
  {
    name: 'email',
    headings: ['Email', 'Email Address', 'Work Email'],
    required: true,
    isKey: true,
    parse: parseEmailCell,
  },
  {
    name: 'name',
    headings: [
      'Name',
      'Full Name',
      'Display Name',
      'Employee Name',
      'Staff Name',
      'Employee',
    ],
    parse: parseName,
  },
  { name: 'firstName', headings: ['First Name', 'Forename'], parse: parseName },
  { name: 'lastName', headings: ['Last Name', 'Surname'], parse: parseName },
  {
    name: 'role',
    headings: ['Role', 'User Role'],
    parse: createChoiceParser([
      ['engineer', ['engineer', 'driver', 'van driver']],
      ['stores', ['stores', 'store', 'yard']],
      ['manager', ['manager', 'office']],
    ]),
  },
  VAN_FIELD,
  ACTIVE_FIELD,
];

function getDisplayName({ name, firstName, lastName }) {
  return name ?? (firstName && lastName && `${firstName} ${lastName}`);
}

function createUser(record, report) {
  const { email } = record;
  report.requireValue(record, 'name', `${email} is new, so they need a Name.`);
  report.requireValue(record, 'role', `${email} is new, so they need a Role.`);
  return {
    id: randomUUID(),
    email,
    vanId: null,
    temporaryVanId: null,
    temporaryVanDate: null,
    active: true,
  };
}

/** Returns the van's id, null for no van, or undefined to keep the stored one. */
function resolveVanId(record, { findLocation, report }) {
  if (record.van === undefined) {
    return undefined;
  }
  if (NO_VAN.test(record.van)) {
    return null;
  }
  const location = requireVanLocation(record, { findLocation, report });
  if (location && !location.active) {
    report.addWarning(
      record,
      'van',
      `${location.name} is retired, so it was not assigned.`,
    );
    return undefined;
  }
  return location?.id;
}

function removeVanUnlessDriver(user, record, report) {
  if (!user.role || canAccessArea(user.role, 'van')) {
    return user;
  }
  if (user.vanId) {
    report.addWarning(
      record,
      'role',
      `${user.displayName} has no van, because only engineers and managers drive one.`,
    );
  }
  return { ...user, vanId: null, temporaryVanId: null, temporaryVanDate: null };
}

function listAccessWarnings(storedUser, user, tools) {
  const { id, displayName } = user;
  const heldTools =
    canHoldTools(storedUser) && !canHoldTools(user)
      ? describeHeldTools(tools, id)
      : [];
  return [
    storedUser.active &&
      !user.active &&
      `${displayName} is signed out everywhere.`,
    !storedUser.active && user.active && `${displayName} can sign in again.`,
    heldTools.length > 0 && `${displayName} still has ${heldTools.join(', ')}.`,
  ].filter(Boolean);
}

function applyUser(rows, record, lookups) {
  const { usersByEmail, tools, company, report } = lookups;
  const storedRow = usersByEmail.get(record.email);
  if (storedRow && storedRow.companyId !== company.id) {
    report.addProblem(
      record,
      'email',
      `${record.email} belongs to another company. Use a different address.`,
    );
    return;
  }
  const mergedRow = mergeValues(storedRow ?? createUser(record, report), {
    displayName: record.name,
    role: record.role,
    vanId: resolveVanId(record, lookups),
    active: record.active,
  });
  const row = removeVanUnlessDriver(mergedRow, record, report);
  if (storedRow) {
    listAccessWarnings(storedRow, row, tools).forEach(message =>
      report.addWarning(record, null, message),
    );
  }
  report.countRow(putChangedRow(rows, 'users', { storedRow, row }));
}

export const usersImport = {
  listFields: () => FIELDS,

  async applyRecords(fileRecords, context) {
    const { client, company, fetchRows, report } = context;
    const records = mergeRepeatedRecords(
      fileRecords.map(record => ({ ...record, name: getDisplayName(record) })),
      {
        getKey: record => record.email,
        fieldNames: ['name', 'role', 'van', 'active'],
        report,
      },
    );
    const users = await fetchUsersByEmail(
      client,
      records.map(record => record.email),
    );
    const usersByEmail = new Map(users.map(user => [user.email, user]));
    const [locations, tools] = await fetchRows([
      { table: 'locations' },
      { table: 'tools' },
    ]);
    const findLocation = createLocationFinder(locations);
    const lookups = { usersByEmail, findLocation, tools, company, report };
    await applyInBatches(context, {
      records,
      applyRecord: (rows, record) => applyUser(rows, record, lookups),
    });

    // Past this check, every stored user belongs to this company.
    report.requireNoProblems();
    for (const { email, active } of records) {
      if (active === false && usersByEmail.get(email)?.active) {
        await revokeUserSessions(client, usersByEmail.get(email).authSubject);
      }
    }
  },
};
