import { once } from "node:events";
import { constants, openSync, statSync } from "node:fs";
import { createServer } from "node:net";
import path from "node:path";

const BSD_EXCLUSIVE_LOCK = 0x20;

/** Node has no file locks, so this takes what each kernel offers in their place. */
async function hold(folder: string) {
  const { dev, ino } = statSync(folder, { bigint: true });
  const name = `futsal-${dev}-${ino}`;
  const listenAt = (address: string) => once(createServer().listen(address).unref(), "listening");
  if (process.platform === "linux") return listenAt(`\0${name}`);
  if (process.platform === "win32") return listenAt(`\\\\.\\pipe\\${name}`);
  const flags = constants.O_CREAT | constants.O_NONBLOCK | BSD_EXCLUSIVE_LOCK;
  return openSync(path.join(folder, "lock"), flags);
}

/** The kernel holds this lock, so it lasts exactly as long as the process, busy or killed. */
export async function lockFolder(folder: string) {
  await hold(folder).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== "EADDRINUSE" && error.code !== "EAGAIN") throw error;
    throw new Error(
      `DATA_DIR: Another futsal process is using ${path.resolve(folder)}. Stop it first, or choose another folder`,
    );
  });
}
