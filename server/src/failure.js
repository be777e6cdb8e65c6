import { fieldKinds } from "@fieldplan/domain";

const FAILURES = {
  invalid: [400, "The request is malformed."],
  unauthenticated: [401, "Sign in first."],
  wrong_credentials: [401, "Wrong credentials"],
  deactivated: [401, "This account has been deactivated."],
  revoked: [401, "This device has been signed out."],
  sign_in_again: [403, "Sign in again to carry on."],
  forbidden: [403, "Your role does not allow this."],
  not_found: [404, "There is nothing here."],
  unknown_company: [404, "Unknown company"],
  no_seat: [409, "No licence seat available"],
  history_changed: [409, "The server was restored from a backup. Download again before sending changes."],
  too_large: [413, "The request is too large."],
  too_many_attempts: [429, "Too many failed attempts. Try again in a few minutes."],
  slow_down: [429, "Too many messages at once. Send the rest in a moment."],
  internal: [500, "The server could not complete the request."],
};

/** An expected failure, whose message is safe to show to the caller. */
export class Failure extends Error {
  constructor(code, { message = FAILURES[code][1], status = FAILURES[code][0], field } = {}) {
    super(message);
    Object.assign(this, { code, status, field });
  }

  toJSON() {
    return { code: this.code, message: this.message, field: this.field };
  }
}

/** Reads `{ field: kind }` out of a request, or fails naming the field at fault. */
export function readInput(input, kinds) {
  const entries = Object.entries(kinds).map(([field, kind]) => {
    const { value, problem } = fieldKinds.readValue(kind, field, input?.[field]);
    if (problem) throw new Failure("invalid", { field, message: `${field}: ${problem.message}` });
    return [field, value];
  });
  return Object.fromEntries(entries);
}
