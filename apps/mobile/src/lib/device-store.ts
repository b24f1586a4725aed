import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const resets: (() => unknown)[] = [];

export const privateKey = (name: string) => `futsal.private.${name}`;

const storedAs = <State extends object>(name: string, initial: State) =>
  create<State>()(persist(() => initial, { name, storage: createJSONStorage(() => AsyncStorage) }));

/** A zustand store of plain data that survives a restart and a sign-out. */
export const deviceStore = <State extends object>(name: string, initial: State) =>
  storedAs(`futsal.device.${name}`, initial);

/** A zustand store of plain data that survives a restart, and is wiped on sign-out. */
export function privateStore<State extends object>(name: string, initial: State) {
  const store = storedAs(privateKey(name), initial);
  resets.push(() => store.setState(initial, true));
  return store;
}

type Stored = { persist: { hasHydrated: () => boolean; rehydrate: () => unknown } };

const readings = new WeakMap<Stored, unknown>();

/** Settles once the store holds what the device had. A write before that would replace it. */
export async function restored(store: Stored) {
  if (store.persist.hasHydrated()) return;
  // Unlike `onFinishHydration`, this also settles when the stored value cannot be read.
  if (!readings.has(store)) readings.set(store, store.persist.rehydrate());
  await readings.get(store);
}

/** Goes by key as well, since the stores of screens not yet opened have not been created. */
export async function wipePrivateData() {
  await Promise.all(resets.map((reset) => reset()));
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(privateKey(""))));
}
