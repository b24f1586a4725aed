import { hash } from "node:crypto";
import multipart from "@fastify/multipart";
import { field, imagesApi } from "@futsal/core";
import type { FastifyRequest } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";
import { malformed, type Platform, Refusal, type Route, route } from "../platform";
import { countUpload, readImage, storeImage } from "./service";

const MAX_MEGABYTES = 20;
const LIMITS = { fileSize: MAX_MEGABYTES * 2 ** 20, files: 1, fields: 10, fieldSize: 1000 };

async function uploadedBytes(request: FastifyRequest) {
  const unreadable = () => malformed({ file: "Send one picture as the multipart field `file`" });
  const part = await request.file().catch(() => undefined);
  if (!part) throw unreadable();
  const bytes = await part.toBuffer().catch(() => undefined);
  if (part.file.truncated) {
    throw new Refusal(413, "too_large", `Use a picture of at most ${MAX_MEGABYTES} MB`);
  }
  if (!bytes) throw unreadable();
  return bytes;
}

function uploadRoute(platform: Platform): Route {
  const addTo = route(imagesApi.upload, async ({ viewer, key, request }) => {
    await countUpload(platform, viewer.id);
    const bytes = await uploadedBytes(request);
    const keyOfFile = key && { ...key, fingerprint: hash("sha256", bytes) };
    return storeImage(platform, viewer.id, bytes, keyOfFile);
  });
  // In a scope of its own, so that no other route takes a multipart body.
  return (api) =>
    api.register(async (scope) => {
      await scope.register(multipart, { limits: LIMITS });
      addTo(scope);
    });
}

const downloadSchema = {
  summary: "Read a picture as WebP, at full size or under 60 kB for a list",
  params: z.object({ id: field.id }),
  querystring: z.object({ size: z.enum(["list", "full"]).default("full") }),
};

function downloadRoute({ db }: Platform): Route {
  return (api) =>
    api
      .withTypeProvider<ZodTypeProvider>()
      .get("/images/:id", { schema: downloadSchema }, async ({ params, query }, reply) => {
        const bytes = await readImage(db, params.id, query.size);
        reply.type("image/webp").header("cache-control", "public, max-age=31536000, immutable");
        return bytes;
      });
}

export const imageRoutes = (platform: Platform) => [uploadRoute(platform), downloadRoute(platform)];
