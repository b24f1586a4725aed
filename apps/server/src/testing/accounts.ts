import { authApi, type Role } from "@futsal/core";
import { createClient } from "./client";

/** Makes accounts on the server at `url`. `codes` holds what a live server has sent, by contact. */
export function signUpsAt(url: string, codes?: Map<string, string>) {
  const guest = createClient(url);
  let accounts = 0;
  return async (role: Role, profile: { name?: string; contact?: string } = {}) => {
    accounts += 1;
    const { name = `Test ${role} ${accounts}`, contact = String(9841000000 + accounts) } = profile;
    const sent = await guest.call(authApi.requestCode, { body: { contact } });
    const code = codes?.get(sent.contact) ?? sent.demo_code ?? "";
    const { token, user } = await guest.call(authApi.verify, {
      body: { contact, code, display_name: name, role },
    });
    return { ...user, token, ...createClient(url, token) };
  };
}
