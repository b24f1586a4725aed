import { Semaphore } from "async-mutex";
import sharp, { type Sharp } from "sharp";
import { rgbaToThumbHash } from "thumbhash";
import { Refusal, refused } from "../platform";

const MAX_MEGAPIXELS = 100;
const FULL = { side: 1600, quality: 78 };
const MAX_LIST_BYTES = 60_000;
/** Tried in turn until one fits, since grass and netting compress badly. */
const LIST_STEPS = [
  { side: 800, quality: 72 },
  { side: 720, quality: 55 },
  { side: 560, quality: 45 },
  { side: 400, quality: 40 },
];
const SMALLEST = { side: 200, quality: 40 };
const THUMBHASH_SIDE = 100;

// JPEG, PNG, GIF, WebP and AVIF. Nothing else reaches a decoder, and SVG above all must not.
const SIGNATURE = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftyp.*avi[fs])/s;

// One decoded photo can take hundreds of megabytes.
const decoders = new Semaphore(2);
sharp.cache(false);

const notAPicture = (message: string) => refused("not_a_picture", message, { file: message });

const within = (image: Sharp, side: number) =>
  image.resize(side, side, { fit: "inside", withoutEnlargement: true });

const toWebp = (image: Sharp, { side, quality }: typeof FULL) =>
  within(image, side).webp({ quality }).toBuffer();

/** Upright sRGB pixels at full size. Whatever is made from them has none of the file's metadata. */
async function decode(bytes: Buffer) {
  const image = sharp(bytes, { limitInputPixels: false, failOn: "error" });
  const { width, height } = await image.metadata();
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal(413, "too_large", `Use a picture of at most ${MAX_MEGAPIXELS} megapixels`);
  }
  const { data, info } = await within(image.autoOrient(), FULL.side)
    .toColourspace("srgb")
    .raw({ depth: "uchar" })
    .toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: info.channels };
  return { width: raw.width, height: raw.height, pixels: () => sharp(data, { raw }) };
}

async function listSizeOf(pixels: () => Sharp) {
  for (const step of LIST_STEPS) {
    const bytes = await toWebp(pixels(), step);
    if (bytes.length < MAX_LIST_BYTES) return bytes;
  }
  return toWebp(pixels(), SMALLEST);
}

async function thumbhashOf(image: Sharp) {
  const { data, info } = await within(image, THUMBHASH_SIDE)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString("base64");
}

export async function encodeImage(bytes: Buffer) {
  if (!SIGNATURE.test(bytes.toString("latin1", 0, 48))) {
    throw notAPicture("Use a JPEG, PNG, WebP or AVIF picture");
  }
  return decoders.runExclusive(async () => {
    const { width, height, pixels } = await decode(bytes).catch((error: unknown) => {
      throw error instanceof Refusal ? error : notAPicture("This picture is damaged or cut short");
    });
    return {
      width,
      height,
      thumbhash: await thumbhashOf(pixels()),
      list_bytes: await listSizeOf(pixels),
      full_bytes: await toWebp(pixels(), FULL),
    };
  });
}
