/** A rule's verdict against a change. `message` is a sentence for the user. */
export class Refusal extends Error {
  constructor({ status, code, detail, field }) {
    super(detail);
    this.name = 'Refusal';
    this.status = status;
    this.code = code;
    this.field = field;
  }

  toProblem() {
    const { status, code, message: detail, field } = this;
    return { status, code, detail, ...(field && { field }) };
  }
}

export function refuseInvalid(field, detail) {
  throw new Refusal({ status: 422, code: 'invalid', detail, field });
}

export function refuseConflict(code, detail, field) {
  throw new Refusal({ status: 409, code, detail, field });
}

export function refuseForbidden(detail) {
  throw new Refusal({ status: 403, code: 'forbidden', detail });
}

export function refuseNotFound(detail) {
  throw new Refusal({ status: 404, code: 'not_found', detail });
}
