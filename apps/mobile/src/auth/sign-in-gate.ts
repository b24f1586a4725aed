import type { User } from "@futsal/core";
import { router } from "expo-router";
import { useEffect } from "react";
import { create } from "zustand";
import { currentUser } from "./session";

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
  // The action may navigate, so it waits for the navigator to settle on the screen underneath.
  if (user && action) setTimeout(() => action(user));
}

/** Tells the sign-in screen why it was opened. Leaving it resumes the action, or drops it. */
export function useInterruptedAction() {
  useEffect(() => resume, []);
  return useInterrupted(({ reason }) => reason);
}
