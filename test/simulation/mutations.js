import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PROJECT_ROOT } from '../../scripts/projectRoot.js';

/** Each removes one safeguard, and has to violate `invariant`. */
export const MUTATIONS = [
  {
    name: 'No receipt check',
    invariant: 'appliedOnce',
    edits: [
      {
        path: 'server/src/changes/applyChanges.js',
        search: 'receiptsByKey.has(receiptKey)',
        replacement: 'false',
      },
      // The receipt's primary key would otherwise roll back a second application.
      {
        path: 'server/src/db/writeDiff.js',
        search: 'return insert;',
        replacement: `return insert + (table === 'receipts' ? ' ON CONFLICT DO NOTHING' : '');`,
      },
    ],
  },
  {
    name: 'No company lock',
    invariant: 'phonesMatchServer',
    edits: [
      {
        path: 'server/src/db/companyWrite.js',
        search: 'const { version, now, ...company } = rows[0];',
        replacement: `await client.query('COMMIT; BEGIN'); $&`,
      },
    ],
  },
  {
    name: 'No save before send',
    invariant: 'nothingLost',
    edits: [
      {
        path: 'src/sync/queue/saveChanges.js',
        search: '...queue.toStorageEntries(queuedChanges),',
        replacement: '',
      },
    ],
  },
];

/** Resolves to the project's file at `path` with the edit applied. */
export async function readEditedSource({ path, search, replacement }) {
  const source = await readFile(join(PROJECT_ROOT, path), 'utf8');
  const matchCount = source.split(search).length - 1;
  if (matchCount !== 1) {
    throw new Error(`${path} has "${search}" ${matchCount} times, expected 1`);
  }
  return source.replace(search, replacement);
}
