import compress from "@fastify/compress";
import cors from "@fastify/cors";
import swagger from "@fastify/swagger";
import { API_PREFIX, SERVER_TIME_HEADER } from "@futsal/core";
import fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import type { Platform } from "../feature";
import { notSignedIn } from "../refusal";
import { acceptWebSockets } from "../socket/route";
import { refusalFor } from "./failures";
import { createRateLimits } from "./rate-limits";
import type { Route, Viewer } from "./route";
import { readJsonBodies, speakZod } from "./schemas";
import { serveWebApp } from "./web-app";

const MAX_BODY_BYTES = 256 * 1024;
const MAX_UPLOAD_MS = 5 * 60_000;

// Far fewer than the pages get, since every reply crosses a slow connection and none is a page.
const API_HEADERS = {
  "cache-control": "no-store",
  "x-content-type-options": "nosniff",
  "x-frame-options": "DENY",
  "strict-transport-security": "max-age=31536000",
};

export type HttpOptions = {
  routes: Route[];
  identify(token: string): Promise<Viewer | undefined>;
  webRoot?: string;
  trustProxy?: string[];
};

/** `Authorization: Bearer TOKEN`, or the subprotocols `bearer, TOKEN` of a socket's handshake. */
const tokenOf = ({ headers }: FastifyRequest) =>
  /^bearer[, ]+(\S+)$/i.exec(headers.authorization ?? headers["sec-websocket-protocol"] ?? "")?.[1];

function sendFailure(thrown: unknown, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message, fields } = refusalFor(thrown, request.log);
  void reply.status(status).send({ error: { code, message, fields } });
}

/** Names the route and not the URL, whose query can tell where a user is and what they look for. */
async function logReply(
  { log, method, routeOptions, viewer }: FastifyRequest,
  reply: FastifyReply,
) {
  const { statusCode: status, elapsedTime } = reply;
  const level = method === "GET" && status < 400 ? "debug" : "info";
  log[level](
    { method, route: routeOptions.url, status, ms: Math.round(elapsedTime), user: viewer?.id },
    "request",
  );
}

async function serveApi(api: FastifyInstance, platform: Platform, options: HttpOptions) {
  const limits = platform.rateLimits ? await createRateLimits(api) : undefined;
  if (limits) api.addHook("onRequest", limits.byAddress);
  api.addHook("onRequest", async (request, reply) => {
    reply.header(SERVER_TIME_HEADER, platform.clock.now()).headers(API_HEADERS);
    const token = tokenOf(request);
    if (!token) return;
    request.viewer = (await options.identify(token)) ?? null;
    if (!request.viewer) throw notSignedIn();
  });
  if (limits) api.addHook("onRequest", limits.byUser);
  api.addHook("onResponse", logReply);

  await api.register(compress, { encodings: ["gzip"], globalDecompression: false });
  for (const addTo of options.routes) addTo(api);
  api.get("/openapi.json", { schema: { hide: true } }, async () => api.swagger());
}

export async function createHttpServer(platform: Platform, options: HttpOptions) {
  const server = fastify({
    loggerInstance: platform.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: MAX_UPLOAD_MS,
    frameworkErrors: sendFailure,
    trustProxy: options.trustProxy,
    // A request that arrives on an open connection during a shutdown is still served.
    return503OnClosing: false,
  });
  speakZod(server);
  readJsonBodies(server);
  server.decorateRequest("viewer", null);
  server.setErrorHandler(sendFailure);

  // No cookies are used, so a page elsewhere can do nothing that it has no token for.
  await server.register(cors, {
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: [SERVER_TIME_HEADER],
    maxAge: 86_400,
  });
  await server.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Futsal API", version: "1" },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
  });
  await acceptWebSockets(server);
  await server.register((api) => serveApi(api, platform, options), { prefix: API_PREFIX });
  await server.register((pages) => serveWebApp(pages, options.webRoot));
  return server;
}
