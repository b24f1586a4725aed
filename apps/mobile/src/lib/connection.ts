import NetInfo from "@react-native-community/netinfo";
import { create } from "zustand";

/** `unreachable`: the phone has a network, but the last call got no answer. */
export type Connection = "online" | "offline" | "unreachable";

type Signs = { hasNetwork: boolean; serverAnswers: boolean };

const useSigns = create<Signs>(() => ({ hasNetwork: true, serverAnswers: true }));

function connectionOf({ hasNetwork, serverAnswers }: Signs): Connection {
  if (!hasNetwork) return "offline";
  return serverAnswers ? "online" : "unreachable";
}

// Only our own server matters, and netinfo's probe would call a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });
NetInfo.addEventListener(({ isConnected }) => {
  const hasNetwork = isConnected !== false;
  if (hasNetwork !== useSigns.getState().hasNetwork)
    useSigns.setState({ hasNetwork, serverAnswers: true });
});

export const setServerAnswers = (serverAnswers: boolean) => useSigns.setState({ serverAnswers });

export const useConnection = () => useSigns(connectionOf);

export const connectionNow = () => connectionOf(useSigns.getState());

export const onConnectionChange = (hear: (connection: Connection) => void) =>
  useSigns.subscribe((signs, before) => {
    if (connectionOf(signs) !== connectionOf(before)) hear(connectionOf(signs));
  });
