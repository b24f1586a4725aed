import { type NotificationKind, type NotificationPayload, plusMinutes } from "@futsal/core";
import { forEachDue, newId, type Platform, type Row, type Tx } from "../platform";
import type { PushSender } from "./push";
import { unsentPushes, insertUnlessMuted, markPushed } from "./queries";

export type NotificationsContext = Platform & { pushSender: PushSender };

type Notice = {
  /** That of whatever it quotes, if it is to be withdrawn with it. */
  id?: string;
  to: string;
  /** Whoever the payload names or quotes, so that it goes when their account does. */
  about?: string | null;
  kind: NotificationKind;
  payload: NotificationPayload;
};

/** Never awaited: a slow or failing push service must not hold up a booking. */
async function push({ pushSender, log }: NotificationsContext, row: Row<"notifications">) {
  try {
    await pushSender.send(row.user_id, row.kind, row.payload);
  } catch (err) {
    log.warn({ err, kind: row.kind }, "a push could not be sent");
  }
}

export async function notify(context: NotificationsContext, tx: Tx, ...notices: Notice[]) {
  if (notices.length === 0) return;
  const offered = notices.map(({ id = newId(), to, about = null, ...content }) => ({
    ...content,
    id,
    user_id: to,
    actor_id: about,
    created_at: tx.now,
  }));
  const stored = await insertUnlessMuted(tx.db, offered, plusMinutes(tx.now, 1));

  for (const { id, user_id } of stored) {
    tx.announce({ to: `user:${user_id}`, type: "notification.new", id });
  }
  tx.afterCommit(async () => {
    for (const row of stored) void push(context, row);
    await markPushed(context.db, stored);
  });
}

/** Hands over the pushes whose process died between the commit and the call. */
export const sendInterruptedPushes = (context: NotificationsContext) =>
  forEachDue(context, unsentPushes, async (tx, row) => {
    await markPushed(tx.db, [row]);
    tx.afterCommit(async () => void push(context, row));
  });
