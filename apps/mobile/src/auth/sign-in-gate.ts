import type { User } from "@futsal/core";
import { router } from "expo-router";
import { useEffect } from "react";
import { Platform } from "react-native";
import { create } from "zustand";
import { currentUser } from "./session";

// The action may navigate or open a sheet, so it waits for the sign-in screen to go. iOS drops a
// sheet that is presented while that screen is still sliding away.
const CLOSING_MS = Platform.OS === "ios" ? 600 : 0;

type Action = (user: User) => unknown;

const useInterrupted = create<{ reason?: string; action?: Action }>(() => ({}));

/** Runs `action` now, or once a guest has signed in. `reason` completes "Sign in to …". */
export function withSignIn(reason: string, action?: Action) {
  const user = currentUser();
  if (user) return void action?.(user);
  useInterrupted.setState({ reason, action });
  router.navigate("/sign-in");
}

function resume() {
  const { action } = useInterrupted.getState();
  const user = currentUser();
  useInterrupted.setState({}, true);
  if (user && action) setTimeout(() => action(user), CLOSING_MS);
}

/** Tells the sign-in screen why it was opened. Leaving it resumes the action, or drops it. */
export function useInterruptedAction() {
  useEffect(() => resume, []);
  return useInterrupted(({ reason }) => reason);
}
