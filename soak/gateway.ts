import { randomInt } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { API_PREFIX } from "@futsal/core";
import type { PaymentGateway } from "../apps/server/src/payments";
import { createGatewayDouble } from "../apps/server/src/testing/gateway-double";
import { startHttpProvider } from "../apps/server/src/testing/providers";
import { oneTimeIn, pick } from "./random";

const CALLBACKS = [
  ["succeeded"],
  ["succeeded", "succeeded"],
  ["succeeded", "failed"],
  ["failed", "succeeded"],
  ["failed"],
] as const;

/** A gateway that declines, loses its answers, and sends callbacks late, twice and out of order. */
export async function startFickleGateway(origins: string[]) {
  const books = createGatewayDouble(() => `${pick(origins)}${API_PREFIX}/payments/callback`);
  const deliveries: Promise<void>[] = [];
  let fickle = true;

  async function callBackLater(paymentId: string) {
    for (const status of pick(CALLBACKS)) {
      do await sleep(randomInt(500));
      while (!(await books.callBack(paymentId, status).catch(() => undefined))?.ok);
    }
  }

  const gateway: PaymentGateway = {
    readCallback: books.readCallback,
    start(bookingId, amount, paymentId) {
      books.answer = fickle && oneTimeIn(3) ? pick(["failed", "later", "lost"]) : "succeeded";
      if (books.answer === "later") deliveries.push(callBackLater(paymentId));
      return books.start(bookingId, amount, paymentId);
    },
    async refund(...args) {
      books.refundsFail = fickle && oneTimeIn(10);
      const answer = await books.refund(...args);
      if (fickle && oneTimeIn(10)) throw new Error("The refund's answer was lost");
      return answer;
    },
  };

  const { url } = await startHttpProvider(({ path, body }) =>
    Reflect.get(gateway, path.slice(1))(...JSON.parse(body)),
  );

  return {
    url,
    books,
    /** From now on it answers at once. Resolves when its last callback is delivered. */
    calmDown() {
      fickle = false;
      return Promise.all(deliveries);
    },
  };
}
