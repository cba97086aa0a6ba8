import bwip from 'bwip-js';
import { tapButton } from '../support/browser/actions.js';
import { getDialog } from '../support/browser/catalogueActions.js';
import { expect, test } from '../support/browser/fixtures.js';

test('the preview camera decodes a picture of a barcode', async ({
  openPhone,
  firm,
}) => {
  const buffer = await bwip.toBuffer({
    bcid: 'ean13',
    text: firm.item.barcode,
    padding: 20,
    backgroundcolor: 'FFFFFF',
  });
  const page = await openPhone(firm.engineer);
  await tapButton(page, 'Scan anything');
  await page
    .getByLabel('Picture')
    .setInputFiles({ name: 'barcode.png', mimeType: 'image/png', buffer });
  await expect(getDialog(page, firm.item.name)).toBeVisible();
});
