import { type ClientFrames, clientFrames, type Frame, type ServerFrames } from "@futsal/core";
import type { FastifyRequest } from "fastify";
import type { WebSocket } from "ws";
import { z } from "zod";
import { refusalFor } from "../http/failures";
import type { Viewer } from "../http/route";
import { malformed, notSignedIn, refusalOfInput, refused } from "../refusal";
import type { Topic } from "./announcements";
import type { Follower, Hub } from "./hub";

const MAX_TOPICS = 200;
const MAX_WAITING_FRAMES = 500;
const MAX_UNSENT_BYTES = 2 * 1024 * 1024;

type Reply = (frame: Frame<ServerFrames>) => void;

/** What features do with the frames of signed-in users. `reply` reaches the sending socket alone. */
export type FrameHandlers = {
  [Type in keyof ClientFrames]?: (
    viewer: Viewer,
    data: ClientFrames[Type],
    reply: Reply,
  ) => Promise<unknown>;
};

const envelope = z.object({
  type: z.enum(Object.keys(clientFrames) as (keyof ClientFrames)[]),
  data: z.looseObject({ id: z.string().max(64).optional().catch(undefined) }).default({}),
});

function parsed<Output>(schema: z.ZodType<Output>, input: unknown) {
  const { data, error } = schema.safeParse(input);
  if (error) throw refusalOfInput(error, "frame");
  return data;
}

function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw malformed({ frame: "Send JSON of the form {type, data}" });
  }
}

/** Serves one socket until it closes, taking its frames one at a time and in order. */
export function attend(
  socket: WebSocket,
  { viewer, log }: FastifyRequest,
  hub: Hub,
  handlers: FrameHandlers,
) {
  const isOpen = () => socket.readyState === socket.OPEN;
  const topics = new Set<Topic>();
  const follower: Follower = {
    send: (frame) =>
      socket.bufferedAmount > MAX_UNSENT_BYTES ? socket.terminate() : socket.send(frame),
    close: (code) => socket.close(code),
  };
  const reply: Reply = (frame) => follower.send(JSON.stringify(frame));

  function follow(topic: Topic) {
    if (!isOpen()) return;
    if (topics.size >= MAX_TOPICS) throw refused("too_many_topics", "Unwatch a topic first");
    topics.add(topic);
    hub.follow(topic, follower);
  }

  function unfollow(topic: Topic) {
    topics.delete(topic);
    hub.unfollow(topic, follower);
  }

  function handOver<Type extends keyof ClientFrames>(type: Type, data: ClientFrames[Type]) {
    if (!viewer) throw notSignedIn();
    return handlers[type]?.(viewer, data, reply);
  }

  function act(frame: Frame<ClientFrames>) {
    const { type, data } = frame;
    if (frame.type === "ping") return reply({ type: "pong", data: {} });
    if (frame.type === "watch") return follow(frame.data.topic);
    if (frame.type === "unwatch") return unfollow(frame.data.topic);
    return handOver(type, data);
  }

  async function receive(text: string) {
    let id: string | undefined;
    try {
      const { type, data } = parsed(envelope, readJson(text));
      id = data.id;
      await act({ type, data: parsed<unknown>(clientFrames[type], data) } as Frame<ClientFrames>);
    } catch (thrown) {
      const { status, code, message, fields } = refusalFor(thrown, log);
      reply({ type: "error", data: { id, status, code, message, fields } });
    }
  }

  let waiting = 0;
  let received = Promise.resolve();
  // A frame that arrived in time is acted on even if its sender has left by its turn.
  socket.on("message", (bytes) => {
    if (!isOpen()) return;
    if (++waiting > MAX_WAITING_FRAMES) return socket.terminate();
    received = received.then(() => receive(bytes.toString())).finally(() => waiting--);
  });
  socket.on("close", () => topics.forEach(unfollow));

  if (viewer) {
    follow(`user:${viewer.id}`);
    follow(`session:${viewer.token_hash}`);
  }
}
