import helmet, { type FastifyHelmetOptions } from "@fastify/helmet";
import staticFiles from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { notFound } from "../refusal";

// The export puts a hash of the content in these files' names.
const HASHED_FILE = /[\\/](_expo|assets)[\\/]/;
const NOT_A_SCREEN = /^\/(api|_expo|assets)\//;

const PAGE_SECURITY: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    directives: {
      // A picked photo is a blob or data address until it is uploaded.
      imgSrc: ["'self'", "blob:", "data:"],
      // Crash reports go to whichever host the Sentry DSN names.
      connectSrc: ["'self'", "blob:", "data:", "https:"],
      // The demo is served over plain HTTP.
      upgradeInsecureRequests: null,
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
};

/** Serves the app's web build, if there is one. It is a single page, whatever the screen's path. */
export async function serveWebApp(server: FastifyInstance, root: string | undefined) {
  await server.register(helmet, PAGE_SECURITY);
  if (root) {
    await server.register(staticFiles, {
      root,
      preCompressed: true,
      wildcard: false,
      cacheControl: false,
      setHeaders: (reply, path) =>
        reply.setHeader(
          "cache-control",
          HASHED_FILE.test(path.slice(root.length)) ? "max-age=31536000, immutable" : "no-cache",
        ),
    });
  }

  server.setNotFoundHandler((request, reply) => {
    if (!root || request.method !== "GET" || NOT_A_SCREEN.test(request.url))
      throw notFound("Route");
    return reply.sendFile("index.html");
  });
}
