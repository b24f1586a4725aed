import type { Instant } from "@futsal/core";
import type { Platform } from "../feature";
import { type Announcement, publish } from "../socket/announcements";
import type { Db } from "./database";
import { logFailure } from "./outage";

export type Tx = {
  /** Inside a transaction, query through this alone: the embedded engine has one connection. */
  db: Db;
  now: Instant;
  /** Tells the open sockets of every process, if and when the transaction commits. */
  announce(announcement: Announcement): void;
  /** For calls over the network, which must hold no lock. A failure is logged, and undoes nothing. */
  afterCommit(task: () => Promise<void>): void;
};

/** Resolves at the commit. `afterwards` resolves once the tasks that follow it have ended. */
export async function commit<Result>(
  { db, clock, log }: Platform,
  work: (tx: Tx) => Promise<Result>,
) {
  const announcements: Announcement[] = [];
  const tasks: (() => Promise<void>)[] = [];

  async function run(transaction: Db) {
    const outcome = await work({
      db: transaction,
      now: clock.now(),
      announce: (announcement) => announcements.push(announcement),
      afterCommit: (task) => tasks.push(task),
    });
    await publish(transaction, announcements);
    return outcome;
  }
  // Services join a transaction that is already open, so many can commit as one.
  const result = await (db.isTransaction ? run(db) : db.transaction().execute(run));

  const afterwards = Promise.all(
    tasks.map((task) =>
      task().catch((err) => logFailure(log, err, "a task after a commit failed")),
    ),
  );
  return { result, afterwards };
}

/** Runs `work` in a transaction, and then the tasks that it left for after the commit. */
export async function transact<Result>(platform: Platform, work: (tx: Tx) => Promise<Result>) {
  const { result, afterwards } = await commit(platform, work);
  await afterwards;
  return result;
}
