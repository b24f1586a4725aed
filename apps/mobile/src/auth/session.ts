import { authApi, type User } from "@futsal/core";
import { bearer, call, openOfflineCache, queryClient } from "@/api";
import { privateStore, restored, wipePrivateData } from "@/lib/device-store";
import { toast } from "@/lib/toast";
import { tokenVault } from "./token-vault";

/** `hasEntered` is true once the user is past the Welcome screen, as a guest or signed in. */
export const useSession = privateStore("session", { user: null as User | null, hasEntered: false });

export const useUser = () => useSession(({ user }) => user);

export const useHasEntered = () => useSession(({ hasEntered }) => hasEntered);

export const currentUser = () => useSession.getState().user;

/** Ignores a reply that arrives after its user has signed out. */
export function setUser(user: User) {
  if (user.id === currentUser()?.id) useSession.setState({ user });
}

export const enterAsGuest = () => void useSession.setState({ hasEntered: true });

/** Reads only the device, so that the app opens without a connection. */
export async function restoreSession() {
  const [token] = await Promise.all([tokenVault.read(), restored(useSession)]);
  const user = currentUser();
  if (token && user) {
    bearer.setState({ token });
    call(authApi.me).then(setUser, () => undefined);
  } else if (token || user) {
    // The keychain outlives a reinstall, and a backup brings back everything but the keychain.
    return forgetSession();
  }
  await openOfflineCache(user?.id);
}

export async function beginSession({ token, user }: { token: string; user: User }) {
  await tokenVault.keep(token);
  await openOfflineCache(user.id);
  bearer.setState({ token });
  useSession.setState({ user, hasEntered: true });
  void queryClient.invalidateQueries();
}

async function forgetSession() {
  useSession.setState({ user: null });
  bearer.setState({ token: null });
  await Promise.all([wipePrivateData(), tokenVault.erase()]);
  queryClient.removeQueries({ type: "inactive" });
  void queryClient.resetQueries();
  await openOfflineCache();
}

/** Does not wait for the server, so that a borrowed phone can be left clean offline too. */
export function signOut() {
  call(authApi.signOut).catch(() => undefined);
  return forgetSession();
}

bearer.subscribe(({ token }) => {
  if (token || !currentUser()) return;
  toast.info("You were signed out", "Sign in again to carry on.");
  void forgetSession();
});
