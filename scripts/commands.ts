import { type ChildProcess, spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import path from "node:path";

export const inRepo = (...parts: string[]) => path.join(import.meta.dirname, "..", ...parts);

/** On standard error, so that `npm pack` prints only the tarball's name. */
export const announce = (step: string) => console.error(`› ${step}`);

const require = createRequire(inRepo("apps/mobile/package.json"));

/** Runs a package's first command with this Node, which needs no shell on any system. */
export function startTool(name: string, args: string[], options: SpawnOptions = {}) {
  const manifest = require.resolve(`${name}/package.json`);
  const { bin } = require(manifest);
  const [command] = typeof bin === "string" ? [bin] : Object.values(bin);
  const script = path.join(manifest, "..", String(command));
  return spawn(process.execPath, [script, ...args], {
    cwd: inRepo(),
    stdio: "inherit",
    ...options,
    env: { ...process.env, ...options.env },
  });
}

export const startExpo = (args: string[], options: SpawnOptions = {}) =>
  startTool("expo", args, {
    cwd: inRepo("apps/mobile"),
    ...options,
    env: { EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1", ...options.env },
  });

export async function exitCodeOf(child: ChildProcess) {
  if (child.exitCode === null && child.signalCode === null) await once(child, "exit");
  return child.exitCode ?? 1;
}

export async function succeeded(child: ChildProcess) {
  if ((await exitCodeOf(child)) !== 0) throw new Error(`Failed: ${child.spawnargs.join(" ")}`);
}
