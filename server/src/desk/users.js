import { refuseNotFound } from '@brimful/rules';
import { revokeUserSessions } from '../auth/accessTokens.js';
import { runCompanyWrite } from '../db/companyWrite.js';
import { SELECT_LISTS } from '../db/schema.js';

/** Resolves to the users, of any company, that have these lower-case `emails`. */
export async function fetchUsersByEmail(database, emails) {
  const { rows } = await database.query(
    `SELECT ${SELECT_LISTS.users}, email, company_id AS "companyId",
       auth_subject AS "authSubject"
     FROM users WHERE email = ANY($1)`,
    [emails],
  );
  return rows;
}

/** Returns "Combi Drill (T-001)" for each of `tools` that the user holds. */
export function describeHeldTools(tools, userId) {
  return tools
    .filter(tool => tool.holderId === userId)
    .map(({ name, assetTag }) => `${name} (${assetTag})`)
    .sort();
}

/**
 * Deactivates or reactivates a user. Their van, tools and history are kept.
 * @returns {Promise<{displayName: string, heldTools: string[]}>}
 */
export async function setUserActive(pool, email, active) {
  const emails = [email.trim().toLowerCase()];
  const [account] = await fetchUsersByEmail(pool, emails);
  if (!account) {
    refuseNotFound(`Nobody has the email address ${email}.`);
  }
  return runCompanyWrite(
    pool,
    account.companyId,
    async ({ client, fetchRows, writeDiff }) => {
      // Read again under the lock, so that a concurrent change is not undone.
      const [user] = await fetchUsersByEmail(client, emails);
      await writeDiff({ upserts: { users: [{ ...user, active }] } });
      if (!active) {
        await revokeUserSessions(client, user.authSubject);
      }
      const [tools] = await fetchRows([{ table: 'tools' }]);
      return {
        displayName: user.displayName,
        heldTools: describeHeldTools(tools, user.id),
      };
    },
  );
}
