import type { ClientFrames, Frame, PublicTopic, ServerFrames } from "@futsal/core";
import { AppState } from "react-native";
import { connectionNow, onConnectionChange, setServerAnswers } from "@/lib/connection";
import { bearer } from "./bearer";
import { SocketLink } from "./socket-link";

/** `open` is the app's own event. Anything sent while the socket was down has been missed. */
export type SocketEvents = ServerFrames & { open: undefined };

const listeners = new Set<(event: Frame<SocketEvents>) => void>();
const watchers = new Map<PublicTopic, number>();
let link: SocketLink | undefined;

function announce(event: Frame<SocketEvents>) {
  setServerAnswers(true);
  [...listeners].forEach((listener) => listener(event));
}

function onOpen() {
  watchers.forEach((_, topic) => socket.send("watch", { topic }));
  announce({ type: "open", data: undefined });
}

function hangUp() {
  link?.close();
  link = undefined;
}

function connectIfWanted() {
  if (AppState.currentState === "background" || connectionNow() === "offline") hangUp();
  else if (link) link.hurry();
  else link = new SocketLink(bearer.getState().token, { onOpen, onFrame: announce });
}

export const socket = {
  /** Stays connected as the current user while the app is in front. Returns how to stop. */
  start() {
    const appState = AppState.addEventListener("change", connectIfWanted);
    const stopFollowingConnection = onConnectionChange(connectIfWanted);
    const stopFollowingToken = bearer.subscribe(() => {
      hangUp();
      connectIfWanted();
    });
    connectIfWanted();
    return () => {
      appState.remove();
      stopFollowingConnection();
      stopFollowingToken();
      hangUp();
    };
  },

  /** False if the socket is down, in which case nothing is sent or queued. */
  send: <Type extends keyof ClientFrames>(type: Type, data: ClientFrames[Type]) =>
    link?.send(type, data) ?? false,

  on<Type extends keyof SocketEvents>(type: Type, hear: (data: SocketEvents[Type]) => void) {
    const listener = (event: Frame<SocketEvents>) => {
      if (event.type === type) hear(event.data as SocketEvents[Type]);
    };
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },

  watch(topic: PublicTopic) {
    const count = () => watchers.get(topic) ?? 0;
    if (count() === 0) socket.send("watch", { topic });
    watchers.set(topic, count() + 1);
    return () => {
      watchers.set(topic, count() - 1);
      if (count() > 0) return;
      watchers.delete(topic);
      socket.send("unwatch", { topic });
    };
  },
};
