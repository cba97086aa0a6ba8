import { describeItemQuantity } from '@brimful/rules';
import { sumLineQuantities } from '../../store/selectors/reorders.js';

export const SHARE_FAILED_MESSAGE = 'Sharing didn’t work. Try again.';

function describePart(item, quantity) {
  return `${describeItemQuantity(item, quantity)} (${item.sku})`;
}

function describeVanGroup({ name, lines }) {
  return [
    name,
    ...lines.map(line => describePart(line.item, line.quantity)),
  ].join('\n');
}

function describeItemGroup({ lines }) {
  return describePart(lines[0].item, sumLineQuantities(lines));
}

/** Messaging apps drop a share's title, so the text repeats it. */
function toShareContent(title, body) {
  return { title, text: `${title}\n\n${body}` };
}

/** By van it is a picking list. By item it has one total a line, for a supplier. */
export function formatReorderList({ title, groups, grouping }) {
  return toShareContent(
    title,
    grouping === 'van'
      ? groups.map(describeVanGroup).join('\n\n')
      : groups.map(describeItemGroup).join('\n'),
  );
}

export function formatJobParts(job, parts) {
  return toShareContent(
    `Parts used on job ${job.jobRef}`,
    parts.map(({ item, qty }) => describePart(item, qty)).join('\n'),
  );
}
