import type { PublicTopic } from "@futsal/core";
import { useEffect, useEffectEvent } from "react";
import { socket, type SocketEvents } from "./socket";

export function useFrame<Type extends keyof SocketEvents>(
  type: Type,
  hear: (data: SocketEvents[Type]) => unknown,
) {
  const onFrame = useEffectEvent(hear);
  useEffect(() => socket.on(type, (data) => onFrame(data)), [type]);
}

/** Runs each time the socket opens, to catch up on whatever it missed while it was down. */
export const useOnReconnect = (catchUp: () => unknown) => useFrame("open", () => catchUp());

export function useTopic(topic: PublicTopic | undefined) {
  useEffect(() => topic && socket.watch(topic), [topic]);
}
