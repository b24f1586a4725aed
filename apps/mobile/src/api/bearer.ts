import { createStore } from "zustand";

/** The token that calls and the socket carry. It becomes null once the server refuses it. */
export const bearer = createStore<{ token: string | null }>(() => ({ token: null }));

/** A late refusal of an earlier token must not end the session that replaced it. */
export function dropToken(refused: string | null) {
  if (refused && refused === bearer.getState().token) bearer.setState({ token: null });
}
