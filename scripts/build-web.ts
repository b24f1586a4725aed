import { createHash } from "node:crypto";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { glob } from "tinyglobby";
import { announce, inRepo, startExpo, succeeded } from "./commands";

const OUTPUT = inRepo("dist/web");
const UNFINISHED = inRepo("apps/mobile/dist");
const STAMP = ".sources";
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

async function fingerprintOfSources() {
  const files = await glob(["apps/mobile", "packages/core/src", "package-lock.json"], {
    cwd: inRepo(),
    dot: true,
    ignore: [
      "**/{node_modules,__tests__,*.tsbuildinfo}",
      "apps/mobile/{dist,android,ios,.expo,expo-env.d.ts}",
    ],
  });
  const hash = createHash("sha256");
  for (const file of files.sort()) hash.update(file).update(await readFile(inRepo(file)));
  return hash.digest("hex");
}

function fingerprintOfSettings() {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
  return createHash("sha256").update(JSON.stringify(settings.sort())).digest("hex");
}

async function precompress(file: string) {
  const content = await readFile(file);
  for (const [extension, compress] of Object.entries(COMPRESSORS)) {
    await writeFile(`${file}.${extension}`, await compress(content));
  }
}

/** Exports the app for browsers, unless dist/web was built from these very sources. */
export async function buildWeb() {
  const fingerprint = fingerprintOfSettings() + (await fingerprintOfSources());
  const built = await readFile(`${OUTPUT}/${STAMP}`, "utf8").catch(() => undefined);
  if (built === fingerprint) return;
  // Metro's cache keeps the settings that it inlined.
  const options = built && !built.startsWith(fingerprintOfSettings()) ? ["--clear"] : [];

  announce("Building the app for the web, which takes a minute or two the first time");
  await succeeded(
    startExpo(["export", "--platform", "web", "--output-dir", UNFINISHED, ...options], {
      // With no address of its own, the web build calls the server that serves it.
      env: { NODE_ENV: "production", EXPO_PUBLIC_API_URL: "" },
      stdio: ["ignore", process.stderr, process.stderr],
    }),
  );
  const files = await glob("**/*.{js,css,html,ttf,svg}", { cwd: UNFINISHED, absolute: true });
  await Promise.all(files.map(precompress));
  await writeFile(`${UNFINISHED}/${STAMP}`, fingerprint);

  await mkdir(inRepo("dist"), { recursive: true });
  await rm(OUTPUT, { recursive: true, force: true });
  await rename(UNFINISHED, OUTPUT);
}
