import compileSerializer, { type Schema } from "fast-json-stringify";
import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { malformed, refusalOfInput } from "../refusal";

/** Many clients write null for what they leave out. Only in a PATCH does it mean "remove this". */
function withoutNulls(body: unknown) {
  if (typeof body !== "object" || body === null || Array.isArray(body)) return body;
  return Object.fromEntries(Object.entries(body).filter(([, value]) => value !== null));
}

/** Has routes read requests and write replies by their zod schemas. */
export function speakZod(server: FastifyInstance) {
  server.setValidatorCompiler<z.ZodType>(({ schema, method, httpPart = "body" }) => (sent) => {
    const input = method === "POST" && httpPart === "body" ? withoutNulls(sent) : sent;
    const { data, error } = schema.safeParse(input ?? {});
    return error ? { error: refusalOfInput(error, httpPart) } : { value: data };
  });

  // Only declared fields are written, so a private column cannot slip out with its row.
  server.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let serialize: ((reply: unknown) => string) | undefined;
    return (reply) => {
      serialize ??= compileSerializer(z.toJSONSchema(schema, { target: "openapi-3.0" }) as Schema);
      return serialize(reply);
    };
  });
}

/** Bodies are JSON. Many clients name JSON, a form or text as the type of a POST that has none. */
export function readJsonBodies(server: FastifyInstance) {
  const asText = { parseAs: "string" } as const;
  const parseJson = server.getDefaultJsonParser("error", "error");
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>("application/json", asText, (request, body, done) =>
    parseJson(request, body || "{}", done),
  );
  server.addContentTypeParser<string>(
    ["application/x-www-form-urlencoded", "text/plain"],
    asText,
    (_, body, done) =>
      done(body ? malformed({ body: "Send JSON, with the type application/json" }) : null),
  );
}
