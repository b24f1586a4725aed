import { type ServerFrames, SIGNED_OUT_CLOSE_CODE } from "@futsal/core";
import type { Logger } from "pino";
import type { Listener } from "../database/database";
import type { Announcement, Topic } from "./announcements";

const RECONNECT_CLOSE_CODE = 1012;

/** Turn an announced id into a frame's data, in each process that has someone to tell. */
export type FrameLoaders = {
  [Type in keyof ServerFrames]?: (id: string) => Promise<ServerFrames[Type] | undefined>;
};

export type Follower = { send(frame: string): void; close(code: number): void };

/** `delivered` chains a topic's announcements, so that a slow load does not change their order. */
type Audience = { followers: Set<Follower>; delivered: Promise<void> };

export type Hub = ReturnType<typeof createHub>;

/** Hands what any process announces to the sockets of this one. */
export function createHub(loaders: FrameLoaders, log: Logger) {
  const audiences = new Map<Topic, Audience>();

  const closeAll = ({ followers }: Audience, code: number) =>
    followers.forEach((follower) => follower.close(code));

  async function deliver(audience: Audience, announcement: Announcement) {
    if (announcement.type === "signed_out") return closeAll(audience, SIGNED_OUT_CLOSE_CODE);
    const { type } = announcement;
    const data = "id" in announcement ? await loaders[type]?.(announcement.id) : announcement.data;
    if (!data) return;
    const frame = JSON.stringify({ type, data });
    audience.followers.forEach((follower) => follower.send(frame));
  }

  // Clients catch up when they reconnect, so whoever may have missed something is made to.
  const listener: Listener = {
    onMessage(payload) {
      const announcement = JSON.parse(payload) as Announcement;
      const audience = audiences.get(announcement.to);
      if (!audience) return;
      audience.delivered = audience.delivered
        .then(() => deliver(audience, announcement))
        .catch((err) => {
          log.warn({ err }, "an announcement could not be delivered");
          closeAll(audience, RECONNECT_CLOSE_CODE);
        });
    },
    onGap: () => audiences.forEach((audience) => closeAll(audience, RECONNECT_CLOSE_CODE)),
  };

  return {
    listener,
    follow(topic: Topic, follower: Follower) {
      const audience = audiences.get(topic) ?? {
        followers: new Set(),
        delivered: Promise.resolve(),
      };
      audience.followers.add(follower);
      audiences.set(topic, audience);
    },
    unfollow(topic: Topic, follower: Follower) {
      const followers = audiences.get(topic)?.followers;
      followers?.delete(follower);
      if (followers?.size === 0) audiences.delete(topic);
    },
  };
}
