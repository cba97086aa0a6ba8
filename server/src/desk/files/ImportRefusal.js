import { Refusal } from '@brimful/rules';

/** A refused file. `problems` are `{ row, column, message }`, in row order. */
export class ImportRefusal extends Refusal {
  constructor({
    status = 422,
    code = 'import_refused',
    detail,
    problems = [],
  }) {
    super({ status, code, detail });
    this.problems = problems;
  }

  toProblem() {
    return { ...super.toProblem(), problems: this.problems };
  }
}

export function refuseFile(detail) {
  throw new ImportRefusal({ detail });
}
