/** A tool that is out has one open loan, its holder's. Any other has none. */
export function findToolHolderErrors({ rows }) {
  return rows.select({ table: 'tools' }).flatMap(tool => {
    const holders = rows
      .select({ table: 'toolLoans', where: { toolId: tool.id, inAt: null } })
      .map(({ id, userId }) => `${userId} on loan ${id}`)
      .join();
    const expected =
      tool.status === 'out' ? `${tool.holderId} on loan ${tool.loanId}` : '';
    return holders === expected
      ? []
      : `Tool ${tool.assetTag} is held by [${holders}], expected [${expected}]`;
  });
}
