import { Failure } from "../failure.js";

/** What may be logged of an unexpected error. Its message can quote users' data, so only the frames stay. */
export const describeError = (error) => ({
  type: error.name,
  code: error.code,
  stack: error.stack
    ?.split("\n")
    .filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line))
    .join("\n"),
});

function failureOf(error, request) {
  if (error instanceof Failure) return error;
  if (error.statusCode === 413)
    return new Failure("too_large", {
      message: `This request is limited to ${request.routeOptions.bodyLimit} bytes.`,
    });
  if (error.statusCode >= 400 && error.statusCode < 500) return new Failure("invalid");
  request.log.error({ error: describeError(error) }, "request failed");
  return new Failure("internal");
}

export function sendError(error, request, reply) {
  const failure = failureOf(error, request);
  return reply.code(failure.status).type("application/json").send({ error: failure.toJSON() });
}
