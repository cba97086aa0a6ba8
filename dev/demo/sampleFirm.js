import { FirmBuilder, SAMPLE_COMPANY } from './sample/FirmBuilder.js';
import { scheduleCountHistory } from './sample/countHistory.js';
import { addOpeningStock } from './sample/openingStock.js';
import { addOrganisation } from './sample/organisation.js';
import { scheduleRequestHistory } from './sample/requestHistory.js';
import { scheduleToolHistory } from './sample/toolHistory.js';
import { scheduleVanHistory } from './sample/vanHistory.js';

/**
 * Builds an invented plumbing firm, with a fortnight of history that the real
 * commands make and that ends by `now`. The same `now` gives the same rows.
 *
 * @returns `{ rows, company, users }`: a RowStore, the company's row, and a
 *   user's row for each key of SAMPLE_STAFF.
 */
export function buildSampleFirm({ now }) {
  const builder = new FirmBuilder(now);
  const organisation = addOrganisation(builder);
  addOpeningStock(builder, organisation);
  scheduleVanHistory(builder, organisation);
  scheduleCountHistory(builder, organisation);
  scheduleToolHistory(builder, organisation);
  scheduleRequestHistory(builder, organisation);
  builder.runSchedule();
  return {
    rows: builder.rows,
    company: SAMPLE_COMPANY,
    users: organisation.users,
  };
}
