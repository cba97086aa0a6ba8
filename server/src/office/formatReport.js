import { formatQuantity } from '@brimful/rules';

/** A file's text must not send escape sequences to the terminal. */
function joinLines(lines) {
  return lines.map(line => line.replace(/\p{Cc}/gu, ' ')).join('\n');
}

function formatEntry({ row, column, message }) {
  return `  Row ${row}${column ? `, ${column}` : ''}: ${message}`;
}

export function formatImportSummary(summary) {
  const { kind, dryRun, sheet, headingRow, columns, warnings } = summary;
  const counts = ['added', 'changed', 'unchanged']
    .map(outcome => formatQuantity(summary[outcome], outcome))
    .join(', ');
  return joinLines([
    `Columns, from row ${headingRow}${sheet ? ` of sheet "${sheet}"` : ''}:`,
    ...Object.entries(columns).map(
      ([field, heading]) => `  ${field} = ${heading}`,
    ),
    ...(warnings.length > 0 ? ['Notes:', ...warnings.map(formatEntry)] : []),
    `${kind}: ${counts}.`,
    ...(dryRun ? ['This was a dry run. Nothing was saved.'] : []),
  ]);
}

export function formatRefusal({ message, problems = [] }) {
  return joinLines([...problems.map(formatEntry), message]);
}
