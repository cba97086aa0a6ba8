const statementNamesByText = new Map();

/** Collects a statement's parameter values while its text is being built. */
export class ParameterList {
  values = [];

  /** Appends `value` and returns its placeholder, cast to `sqlType`. */
  add(value, sqlType) {
    this.values.push(value);
    return `$${this.values.length}::${sqlType}`;
  }
}

/**
 * Runs `text` as a prepared statement. Each distinct text stays prepared for
 * the connection's life, so it must contain no request data.
 */
export function queryPrepared(database, text, values) {
  if (!statementNamesByText.has(text)) {
    statementNamesByText.set(text, `generated_${statementNamesByText.size}`);
  }
  return database.query({ name: statementNamesByText.get(text), text, values });
}
