import { createDeskFirm } from '../../server/test/support/deskFirm.js';
import { expect, test } from '../support/browser/fixtures.js';
import { WeekCalendar } from './week/WeekCalendar.js';
import { runFriday } from './week/friday.js';
import { ELBOW, PIPE, TEE } from './week/itemNames.js';
import { runMonday } from './week/monday.js';
import { runThursday } from './week/thursday.js';
import { runTuesday } from './week/tuesday.js';
import { runWednesday } from './week/wednesday.js';

const LEVELS_SQL = `
  SELECT locations.name AS location, items.name AS item, quantity,
    sum(delta) AS "movementTotal"
  FROM stock_levels
  JOIN locations ON locations.id = location_id
  JOIN items ON items.id = item_id
  LEFT JOIN movements USING (location_id, item_id)
  GROUP BY 1, 2, 3
  ORDER BY 1, 2`;

test('a week at a firm', async ({ openPhone, backend }) => {
  test.slow();
  const firm = await createDeskFirm(backend.pool, { name: 'Test Plumbing' });
  const pages = await Promise.all(
    [firm.engineer, firm.stores, firm.manager].map(user => openPhone(user)),
  );
  const [engineerPage, storesPage, managerPage] = pages;
  const calendar = new WeekCalendar(firm, pages);
  const week = { firm, calendar, engineerPage, storesPage, managerPage };

  await test.step('Monday', () => runMonday(week));
  await test.step('Tuesday', () => runTuesday(week));
  await test.step('Wednesday', () => runWednesday(week));
  await test.step('Thursday', () => runThursday(week));
  await test.step('Friday', () => runFriday(week));

  const { rows: levels } = await backend.pool.query(LEVELS_SQL);
  await test.step('every level is the sum of its movements', () => {
    expect(
      levels.filter(level => level.quantity !== level.movementTotal),
    ).toEqual([]);
  });
  await test.step('every level is the expected figure', () => {
    expect(
      levels.map(({ location, item, quantity }) => [location, item, quantity]),
    ).toEqual([
      ['AB12 CDE', PIPE, 2.5],
      ['AB12 CDE', ELBOW, 5],
      ['AB12 CDE', TEE, 7],
      ['FG34 HIJ', TEE, 1],
      ['Shop', PIPE, 27.25],
      ['Shop', ELBOW, 43],
      ['Shop', TEE, 7],
      ['Yard', TEE, 2],
    ]);
  });
  await test.step('the job-parts export matches what was entered', async () => {
    const headings = ['Job', 'Name', 'Quantity'];
    const exportRows = await firm.exportColumns('job-parts', headings);
    expect(exportRows.sort()).toEqual([
      ['J-1042', ELBOW, '2'],
      ['J-1042', TEE, '3'],
      ['J-1043', ELBOW, '2'],
    ]);
  });
});
