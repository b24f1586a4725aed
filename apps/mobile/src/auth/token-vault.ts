import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

const KEY = "futsal.token";

export const tokenVault = {
  // Android cannot decrypt a value that came back from a backup, which leaves the user a guest.
  read: () => getItemAsync(KEY).catch(() => null),
  keep: (token: string) => setItemAsync(KEY, token),
  erase: () => deleteItemAsync(KEY),
};
