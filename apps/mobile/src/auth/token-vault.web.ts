const KEY = "futsal.token";

export const tokenVault = {
  read: async () => localStorage.getItem(KEY),
  keep: async (token: string) => localStorage.setItem(KEY, token),
  erase: async () => localStorage.removeItem(KEY),
};
