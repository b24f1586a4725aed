import { useStore } from "zustand";
import { bearer } from "@/api/bearer";
import { errorMessage, RequestError } from "@/api/request-error";
import { socket } from "@/api/socket";
import { backoffMs } from "./backoff";
import { connectionNow, onConnectionChange } from "./connection";
import { privateStore, restored } from "./device-store";

/** Without a `failure`, the item is waiting its turn or on its way. */
export type OutboxEntry<Item> = { item: Item; failure?: string };

/** Trouble that waiting may cure. A 500 is not, and would hold up every item behind it. */
const willPass = (error: unknown) =>
  error instanceof RequestError && [undefined, 429, 503].includes(error.status);

/**
 * Keeps items on the device and sends them in order whenever there is a connection. An item can be
 * sent more than once, so `send` gives the server its id to tell a repeat by.
 */
export function createOutbox<Item extends { id: string }>(
  name: string,
  send: (item: Item) => Promise<unknown>,
) {
  type Entry = OutboxEntry<Item>;
  const store = privateStore(`outbox.${name}`, { entries: [] as Entry[] });
  let isFlushing = false;
  let setbacks = 0;
  let nextTry: ReturnType<typeof setTimeout> | undefined;

  async function rewrite(change: (entries: Entry[]) => Entry[]) {
    await restored(store);
    await store.setState(({ entries }) => ({ entries: change(entries) }));
  }

  const edit = (id: string, change: (entry: Entry) => Entry) =>
    rewrite((entries) => entries.map((entry) => (entry.item.id === id ? change(entry) : entry)));

  const discard = (id: string) =>
    rewrite((entries) => entries.filter(({ item }) => item.id !== id));

  function nextToSend() {
    if (connectionNow() === "offline" || !bearer.getState().token) return undefined;
    return store.getState().entries.find((entry) => !entry.failure)?.item;
  }

  async function deliver(item: Item) {
    try {
      await send(item);
      await discard(item.id);
    } catch (error) {
      if (willPass(error)) throw error;
      await edit(item.id, (entry) => ({ ...entry, failure: errorMessage(error) }));
    }
  }

  async function flush() {
    if (isFlushing) return;
    isFlushing = true;
    clearTimeout(nextTry);
    try {
      await restored(store);
      for (let item = nextToSend(); item; item = nextToSend()) await deliver(item);
      setbacks = 0;
    } catch {
      nextTry = setTimeout(flush, backoffMs(setbacks++));
    } finally {
      isFlushing = false;
    }
  }

  const startFlush = () => void flush();
  onConnectionChange(startFlush);
  bearer.subscribe(startFlush);
  socket.on("open", startFlush);
  startFlush();

  return {
    store,
    discard,
    add: (item: Item) => rewrite((entries) => [...entries, { item }]).then(startFlush),
    retry: (id: string) => edit(id, ({ item }) => ({ item })).then(startFlush),
    /** Records progress, such as a picture already uploaded, for the next try to start from. */
    update: (id: string, patch: Partial<Item>) =>
      edit(id, (entry) => ({ ...entry, item: { ...entry.item, ...patch } })),
  };
}

/** What has not been delivered yet, oldest first. */
export const useOutbox = <Item extends { id: string }>(
  outbox: ReturnType<typeof createOutbox<Item>>,
) => useStore(outbox.store, ({ entries }) => entries);
