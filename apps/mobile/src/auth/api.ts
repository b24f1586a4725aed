import { authApi, type ResultOf, type SentBody } from "@futsal/core";
import { call, isRefusal } from "@/api";
import { beginSession } from "./session";

const UNKNOWN_WAIT_SECONDS = 30;

export type SentCode = ResultOf<typeof authApi.requestCode>;

export async function requestCode(contact: string): Promise<SentCode> {
  try {
    return await call(authApi.requestCode, { body: { contact } });
  } catch (error) {
    // The last request got through, even if its reply did not, so there is a code to enter.
    if (!isRefusal(error, "code_just_sent")) throw error;
    return { contact, resend_after_seconds: UNKNOWN_WAIT_SECONDS };
  }
}

export const signIn = async (body: SentBody<typeof authApi.verify>) =>
  beginSession(await call(authApi.verify, { body }));

export async function signInAsSample(contact: string) {
  const { demo_code = "" } = await call(authApi.requestCode, { body: { contact } });
  await signIn({ contact, code: demo_code });
}
