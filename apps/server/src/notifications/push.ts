import type { NotificationKind, NotificationPayload } from "@futsal/core";
import type { Logger } from "pino";

const MAX_RECORDED_PUSHES = 1000;

export type PushSender = {
  send(userId: string, kind: NotificationKind, payload: NotificationPayload): Promise<void>;
};

type Push = { userId: string; kind: NotificationKind; payload: NotificationPayload };

/** Records and logs its calls, and reaches no phone. */
export function createLocalPushSender(log: Logger): PushSender & { sent: Push[] } {
  const sent: Push[] = [];
  return {
    sent,
    async send(userId, kind, payload) {
      if (sent.push({ userId, kind, payload }) > MAX_RECORDED_PUSHES) sent.shift();
      log.info({ user: userId, kind }, "push");
    },
  };
}
