import compileSerializer, { type Schema } from "fast-json-stringify";
import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { fieldsOf, malformed } from "../refusal";

/** Has routes read requests and write replies by their zod schemas. */
export function speakZod(server: FastifyInstance) {
  server.setValidatorCompiler<z.ZodType>(({ schema, httpPart = "body" }) => (input) => {
    const { data, error } = schema.safeParse(input ?? {});
    return error ? { error: malformed(fieldsOf(error, httpPart)) } : { value: data };
  });

  // Only declared fields are written, so a private column cannot slip out with its row.
  server.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let serialize: ((reply: unknown) => string) | undefined;
    return (reply) => {
      serialize ??= compileSerializer(z.toJSONSchema(schema, { target: "openapi-3.0" }) as Schema);
      return serialize(reply);
    };
  });

  // Many clients name JSON as the type of a POST that has no body.
  const parseJson = server.getDefaultJsonParser("error", "error");
  server.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => parseJson(request, body || "{}", done),
  );
}
