import { once } from "node:events";
import {
  API_PREFIX,
  type Endpoint,
  type ErrorReply,
  type Frame,
  type ParamsOf,
  type ResultOf,
  type SentBody,
  type SentQuery,
  type ServerFrames,
  SOCKET_PATH,
} from "@futsal/core";
import { WebSocket } from "ws";

export type Input<E extends Endpoint> = {
  params?: ParamsOf<E>;
  query?: SentQuery<E>;
  body?: SentBody<E> | FormData;
  key?: string;
};

type Reply = Partial<ErrorReply> & { status: number; data?: unknown; next_cursor?: string | null };

async function openSocket(origin: string, token: string | undefined) {
  const url = origin.replace("http", "ws") + API_PREFIX + SOCKET_PATH;
  const socket = new WebSocket(url, token ? ["bearer", token] : []);
  const unread: Frame<ServerFrames>[] = [];
  socket.on("message", (bytes) => unread.push(JSON.parse(bytes.toString())));
  await once(socket, "open");

  const send = (type: string, data: unknown = {}) => socket.send(JSON.stringify({ type, data }));

  /** Takes the earliest unread frame of a type, waiting for one if need be. */
  async function next<Type extends keyof ServerFrames>(type: Type) {
    while (!unread.some((frame) => frame.type === type)) await once(socket, "message");
    const index = unread.findIndex((frame) => frame.type === type);
    return unread.splice(index, 1)[0]?.data as ServerFrames[Type];
  }

  /** Resolves once the server has dealt with every frame sent so far. */
  function settled() {
    send("ping");
    return next("pong");
  }

  return { socket, unread, send, next, settled };
}

export type TestClient = ReturnType<typeof createClient>;

/** Calls a server over real HTTP, as a guest or with a token. */
export function createClient(origin: string, token?: string) {
  /** The reply, whatever its status. */
  async function attempt<E extends Endpoint>(endpoint: E, input: Input<E> = {}): Promise<Reply> {
    const params: Record<string, string> = input.params ?? {};
    const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => params[name] ?? "");
    const url = new URL(API_PREFIX + path, origin);
    for (const [name, value] of Object.entries(input.query ?? {})) {
      if (value !== undefined && value !== null) url.searchParams.set(name, String(value));
    }
    const isForm = input.body instanceof FormData;
    const response = await fetch(url, {
      method: endpoint.method,
      headers: {
        ...(!isForm && { "content-type": "application/json" }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...(input.key && { "idempotency-key": input.key }),
      },
      body: isForm ? (input.body as FormData) : JSON.stringify(input.body),
    });
    return { status: response.status, ...((await response.json()) as object) };
  }

  /** The result of a call that must succeed. */
  async function call<E extends Endpoint>(endpoint: E, input?: Input<E>) {
    const { status, error, ...reply } = await attempt(endpoint, input);
    if (error) throw new Error(`${endpoint.path} gave ${status} ${error.code}: ${error.message}`);
    return (endpoint.pageOf ? reply : reply.data) as ResultOf<E>;
  }

  return { attempt, call, connect: () => openSocket(origin, token) };
}
