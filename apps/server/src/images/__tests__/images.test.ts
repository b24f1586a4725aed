import { randomBytes } from "node:crypto";
import { imagesApi, listSizeUrl } from "@futsal/core";
import sharp from "sharp";
import { thumbHashToAverageRGBA } from "thumbhash";
import { describe, expect } from "vitest";
import { test } from "../../testing/vitest";

const red = (width = 300, height = 200, alpha = 1) =>
  sharp({
    create: {
      width,
      height,
      channels: alpha < 1 ? 4 : 3,
      background: { r: 220, g: 30, b: 30, alpha },
    },
  });

async function upload(user, bytes, key?) {
  const body = new FormData();
  body.append("file", new Blob([await bytes]), "photo.jpg");
  return user.attempt(imagesApi.upload, { body, key });
}

const download = async (server, url) =>
  Buffer.from(await (await fetch(server.url + url)).arrayBuffer());

describe("uploading", () => {
  test.for(
    Object.entries({
      "progressive JPEG": () => red().jpeg({ progressive: true }),
      "CMYK JPEG": () => red().withIccProfile("cmyk").toColourspace("cmyk").jpeg(),
      "Display P3 JPEG": () => red().withIccProfile("p3").jpeg(),
      "16-bit PNG": () => red().toColourspace("rgb16").png(),
      "palette PNG": () => red().png({ palette: true }),
      WebP: () => red().webp(),
      AVIF: () => red().avif({ effort: 0 }),
    }),
  )("%s keeps its shape and colour", async ([, draw], { server }) => {
    const { data } = await upload(await server.signUp("player"), draw().toBuffer());
    expect(data).toMatchObject({ width: 300, height: 200 });

    const [r, g, b] = await sharp(await download(server, data.url))
      .raw()
      .toBuffer();
    expect(Math.hypot(r - 220, g - 30, b - 30)).toBeLessThan(30);
    expect(thumbHashToAverageRGBA(Buffer.from(data.thumbhash, "base64")).r).toBeGreaterThan(0.7);
  });

  test("transparency is kept, in colour and in grey", async ({ server }) => {
    const user = await server.signUp("player");
    for (const space of ["srgb", "b-w"]) {
      const { data } = await upload(user, red(300, 200, 0.5).toColourspace(space).png().toBuffer());
      expect((await sharp(await download(server, data.url)).stats()).isOpaque).toBe(false);
    }
  });

  test("a sideways photo with a GPS position comes back upright, with no EXIF", async ({
    server,
  }) => {
    const photo = await red()
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "27/1 41/1 0/1" } })
      .jpeg()
      .toBuffer();
    expect((await sharp(photo).metadata()).exif).toBeDefined();

    const { data } = await upload(await server.signUp("player"), photo);
    for (const url of [data.url, listSizeUrl(data.url)]) {
      const { width, height, exif } = await sharp(await download(server, url)).metadata();
      expect({ width, height, exif }).toEqual({ width: 200, height: 300, exif: undefined });
    }
  });

  test("a 50-megapixel photo and a thin strip are both shrunk", async ({ server }) => {
    const user = await server.signUp("player");
    expect((await upload(user, red(8160, 6120).jpeg().toBuffer())).data).toMatchObject({
      width: 1600,
      height: 1200,
    });
    expect((await upload(user, red(5000, 1).png().toBuffer())).data).toMatchObject({
      width: 1600,
      height: 1,
    });
  });

  test("even pure noise is under 60 kB in a list, and cached for a year", async ({ server }) => {
    const noise = sharp(randomBytes(800 * 800 * 3), {
      raw: { width: 800, height: 800, channels: 3 },
    });
    const { data } = await upload(await server.signUp("player"), noise.png().toBuffer());
    const reply = await fetch(server.url + listSizeUrl(data.url));
    expect((await reply.arrayBuffer()).byteLength).toBeLessThan(60_000);
    expect(reply.headers.get("cache-control")).toBe("public, max-age=31536000, immutable");
  });

  test("one key stores one picture, and refuses another", async ({ server }) => {
    const user = await server.signUp("player");
    const first = await upload(user, red().png().toBuffer(), "photo-1");
    expect(await upload(user, red().png().toBuffer(), "photo-1")).toEqual(first);
    expect((await upload(user, red().jpeg().toBuffer(), "photo-1")).error.code).toBe("key_reused");
  });

  test("an upload that nothing uses is swept after a day", async ({ server }) => {
    const { data } = await upload(await server.signUp("player"), red().png().toBuffer());
    await server.passMinutes(23 * 60);
    expect((await fetch(server.url + data.url)).status).toBe(200);
    await server.passMinutes(2 * 60);
    expect((await fetch(server.url + data.url)).status).toBe(404);
  });
});

describe("refusing", () => {
  test.for([
    ["text", () => "not a picture", 422, "JPEG, PNG"],
    ["an empty file", () => "", 422, "JPEG, PNG"],
    [
      "an SVG",
      () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      422,
      "JPEG, PNG",
    ],
    [
      "half a JPEG",
      async () => (await red(900, 900).jpeg().toBuffer()).subarray(0, 2000),
      422,
      "cut short",
    ],
    ["21 MB", () => Buffer.alloc(21 * 2 ** 20), 413, "20 MB"],
    [
      "101 megapixels",
      () => red(10_100, 10_000).jpeg({ optimiseCoding: false }).toBuffer(),
      413,
      "100 megapixels",
    ],
  ])("%s gets a reason", async ([, make, status, reason], { server }) => {
    const reply = await upload(await server.signUp("player"), make());
    expect(reply).toMatchObject({ status, error: { message: expect.stringContaining(reason) } });
  });

  test("a guest, and a request with no file", async ({ server }) => {
    const user = await server.signUp("player");
    expect((await upload(server.guest, red().png().toBuffer())).status).toBe(401);
    for (const body of [{}, new FormData()]) {
      expect((await user.attempt(imagesApi.upload, { body })).status).toBe(400);
    }
  });
});
