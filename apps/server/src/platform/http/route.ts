import {
  type Access,
  type Endpoint,
  errorReply,
  field,
  pageQuery,
  type ParamsOf,
  type ParsedBody,
  type ParsedQuery,
  type ResultOf,
  type Role,
} from "@futsal/core";
import type { FastifyInstance, FastifyRequest, FastifySchema } from "fastify";
import { z } from "zod";
import type { RequestKey } from "../database/once";
import { digestOf } from "../ids";
import { notSignedIn, wrongRole } from "../refusal";

/** The signed-in user behind a request or a socket. */
export type Viewer = { id: string; role: Role; display_name: string; token_hash: string };

declare module "fastify" {
  interface FastifyRequest {
    viewer: Viewer | null;
  }
}

/** Adds itself to the API. Nearly all are made by `route`; those that do not speak JSON are not. */
export type Route = (api: FastifyInstance) => void;

type Call<E extends Endpoint> = {
  viewer: E["access"] extends "guest" ? Viewer | null : Viewer;
  params: ParamsOf<E>;
  query: ParsedQuery<E>;
  body: ParsedBody<E>;
  /** For `transactOnce`. */
  key: RequestKey | undefined;
  request: FastifyRequest;
};

const keyHeader = z.looseObject({ "idempotency-key": z.string().min(1).max(200).optional() });

function schemaOf(endpoint: Endpoint): FastifySchema {
  const { path, summary, access, body, data, pageOf, idempotent } = endpoint;
  const params = path.match(/(?<=:)\w+/g)?.map((name) => [name, field.id] as const);
  const query = pageOf
    ? (endpoint.query?.safeExtend(pageQuery.shape) ?? pageQuery)
    : endpoint.query;
  const reply = pageOf
    ? z.object({ data: z.array(pageOf), next_cursor: z.string().nullable() })
    : z.object({ data: data ?? z.null() });
  return {
    summary,
    description: `Access: ${access}`,
    security: access === "guest" ? [{}, { bearer: [] }] : [{ bearer: [] }],
    ...(params && { params: z.object(Object.fromEntries(params)) }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(idempotent && { headers: keyHeader }),
    response: { 200: reply, default: errorReply },
  };
}

function checkAccess(access: Access, viewer: Viewer | null) {
  if (access === "guest") return;
  if (!viewer) throw notSignedIn();
  if (access !== "user" && access !== viewer.role) throw wrongRole(`Only ${access}s can do this`);
}

function keyOf({ headers, viewer, url }: FastifyRequest, body: unknown): RequestKey | undefined {
  const key = headers["idempotency-key"];
  if (typeof key !== "string" || !viewer) return undefined;
  return { user_id: viewer.id, key, fingerprint: digestOf(JSON.stringify([url, body])) };
}

/** Serves an endpoint that core declares: access, validation, the envelope and its documentation. */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<ResultOf<E>>,
): Route {
  return (api) =>
    api.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: schemaOf(endpoint),
      onRequest: async (request) => checkAccess(endpoint.access, request.viewer),
      async handler(request) {
        const { viewer, params, query } = request;
        // A body that the endpoint does not declare was never validated.
        const body = endpoint.body && request.body;
        const key = endpoint.idempotent && keyOf(request, body);
        const result = await handle({ viewer, params, query, body, key, request } as Call<E>);
        return endpoint.pageOf ? result : { data: endpoint.data ? result : null };
      },
    });
}
