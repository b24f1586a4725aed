import { existsSync, readdirSync } from "node:fs";
import path from "node:path";

const onPath = (name: string) =>
  (process.env.PATH ?? "").split(path.delimiter).map((folder) => path.join(folder, name));

const firstPresent = (files: (string | undefined)[]) =>
  files.find((file) => file && existsSync(file));

export const findChromium = () =>
  firstPresent([
    process.env.CHROMIUM_PATH,
    ...["chromium", "chromium-browser", "google-chrome"].flatMap(onPath),
    "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
    "C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe",
  ]);

const DEBIAN_POSTGRES = "/usr/lib/postgresql";

/** Debian keeps PostgreSQL's server programs off the PATH, in a folder for each version. */
export function findPostgresProgram(name: string) {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES).reverse() : [];
  return firstPresent([
    ...versions.map((version) => path.join(DEBIAN_POSTGRES, version, "bin", name)),
    ...onPath(name),
  ]);
}

export function postgresProgram(name: string) {
  const program = findPostgresProgram(name);
  if (!program) throw new Error(`Install PostgreSQL 15 or newer: ${name} was not found`);
  return program;
}
