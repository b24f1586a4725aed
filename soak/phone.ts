import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import type { Endpoint, NewMessage, ResultOf } from "@futsal/core";
import { createClient, type Input, type TestClient } from "../apps/server/src/testing/client";
import { oneTimeIn, pick } from "./random";

const PATIENCE_MS = 15_000;

export type Traffic = { refusals: number; retries: number };
export type Phone = ReturnType<typeof createPhone>;

async function sendOverSocket(client: TestClient, message: NewMessage) {
  const { socket, send, next } = await client.connect();
  async function acknowledged() {
    while ((await next("message.new")).body !== message.body);
    return { status: 200 };
  }
  const lost = once(socket, "close", { signal: AbortSignal.timeout(PATIENCE_MS) });
  send("message.send", message);
  return Promise.race([acknowledged(), next("error"), lost.then(() => undefined)]).finally(() =>
    socket.terminate(),
  );
}

/** Like the app, it sends the same request again, to either server, until it hears yes or no. */
export function createPhone(
  origins: string[],
  user: { id: string; token: string },
  traffic: Traffic,
) {
  async function insist<Reply extends { status: number }>(
    attempt: (client: TestClient) => Promise<Reply | undefined>,
  ) {
    for (;;) {
      const reply = await attempt(createClient(pick(origins), user.token)).catch(() => undefined);
      const lostOnTheWay = oneTimeIn(25);
      if (reply && reply.status < 429 && !lostOnTheWay) {
        if (reply.status === 200) return reply;
        traffic.refusals += 1;
        return undefined;
      }
      traffic.retries += 1;
      await sleep(50);
    }
  }

  return {
    id: user.id,
    /** The result, or nothing if the server refuses. */
    async call<E extends Endpoint>(endpoint: E, input: Input<E>) {
      const key = randomUUID();
      const reply = await insist((client) => client.attempt(endpoint, { ...input, key }));
      return reply?.data as ResultOf<E> | undefined;
    },
    send: (message: NewMessage) => insist((client) => sendOverSocket(client, message)),
  };
}
