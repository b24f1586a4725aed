import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { instantAt, nepalDateOf, plusDays } from "@futsal/core";
import { systemClock } from "../platform/clock";

export type Settings = Record<string, string | undefined>;

const FROM_SOURCE = ["--import", "tsx", path.join(import.meta.dirname, "../cli/main.ts")];

/** The process gets these settings alone, so that a developer's own DATABASE_URL is never used. */
function launch(args: string[], settings: Settings, program: string[]) {
  const child = spawn(process.execPath, [...program, ...args], { env: { PORT: "0", ...settings } });
  const output = { stdout: "", stderr: "" };
  child.stdout.setEncoding("utf8").on("data", (text) => (output.stdout += text));
  child.stderr.setEncoding("utf8").on("data", (text) => (output.stderr += text));

  const kill = () => child.kill("SIGKILL");
  process.once("exit", kill);
  const ended = once(child, "close").then(() => {
    process.off("exit", kill);
    return { code: child.exitCode, ...output };
  });
  return { child, output, ended };
}

/** Runs the command to its end. */
export const futsal = (args: string[], settings: Settings = {}, program = FROM_SOURCE) =>
  launch(args, settings, program).ended;

export type RunningFutsal = Awaited<ReturnType<typeof startFutsal>>;

/** Starts `futsal demo` or `futsal serve` as a process, and waits until it listens. */
export async function startFutsal(args: string[], settings: Settings, program = FROM_SOURCE) {
  const { child, output, ended } = launch(args, settings, program);
  let url: string | undefined;
  while (!(url = /listening at (http[^"]+)/.exec(output.stdout)?.[1])) {
    if (child.exitCode !== null || child.signalCode) throw new Error((await ended).stderr);
    await sleep(25);
  }
  return {
    url,
    output,
    stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return ended;
    },
  };
}

/** Like `at`, for a process, which keeps the real time. */
export const fromToday = (hour: number, daysAhead: number) =>
  instantAt(plusDays(nepalDateOf(systemClock.now()), daysAhead), hour);
