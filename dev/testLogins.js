import { SAMPLE_STAFF } from './demo/sample/organisation.js';

const EMAILS_BY_STAFF_KEY = {
  engineer: 'engineer@wrenfield.test',
  manager: 'manager@wrenfield.test',
  stores: 'stores@wrenfield.test',
  heatingEngineer: 'heating@wrenfield.test',
  apprentice: 'apprentice@wrenfield.test',
  yardAssistant: 'yard@wrenfield.test',
};

/** The accounts of the dev database. Their sign-in codes go to the dev mailbox. */
export const TEST_LOGINS = Object.entries(SAMPLE_STAFF).map(
  ([key, { role, displayName }]) => ({
    email: EMAILS_BY_STAFF_KEY[key],
    role,
    displayName,
  }),
);
