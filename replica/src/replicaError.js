/** A failure with a `code`: the server's, or `offline` when no answer came from our server. */
export class ReplicaError extends Error {
  constructor(code, message = code, details = {}) {
    super(message);
    Object.assign(this, { code }, details);
  }
}
