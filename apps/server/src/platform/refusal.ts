import type { z } from "zod";

type Fields = Record<string, string>;

/** An answer of "no", with a message fit to show a person. Thrown, it rolls the transaction back. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Fields,
  ) {
    super(message);
  }
}

export function malformed(fields: Fields) {
  const problems = Object.entries(fields).map(([name, message]) => `${name}: ${message}`);
  return new Refusal(400, "invalid_request", problems.join("; "), fields);
}

export const notSignedIn = () => new Refusal(401, "not_signed_in", "Sign in to continue");

export const wrongRole = (message: string) => new Refusal(403, "wrong_role", message);

/** Also the answer for what belongs to someone else, so that its existence stays private. */
export const notFound = (what: string) => new Refusal(404, "not_found", `${what} not found`);

export const refused = (code: string, message: string, fields?: Fields) =>
  new Refusal(422, code, message, fields);

export const tooFast = (message: string, code = "too_fast") => new Refusal(429, code, message);

const MAX_FIELDS_NAMED = 20;

/** The first complaint about each field, by its dotted path. `whole` names the input itself. */
function fieldsOf(error: z.ZodError, whole: string): Fields {
  const fields: Fields = {};
  for (const { path, message } of error.issues.slice(0, MAX_FIELDS_NAMED)) {
    fields[path.join(".") || whole] ??= message;
  }
  return fields;
}

const breaksRule = (issue: z.core.$ZodIssue) => issue.code === "custom" && issue.params?.rule;

/** Input that is well formed and only breaks a rule, as `field.AS_RULE` marks them, is not malformed. */
export function refusalOfInput(error: z.ZodError, whole: string) {
  const fields = fieldsOf(error, whole);
  if (!error.issues.every(breaksRule)) return malformed(fields);
  return refused("against_rules", [...new Set(Object.values(fields))].join("; "), fields);
}

/** For a patch that is well formed by itself, but may break a rule once applied to the stored row. */
export function checkPatched(schema: z.ZodType, patched: unknown) {
  const { error } = schema.safeParse(patched);
  if (error) throw refusalOfInput(error, "body");
}
