import type { Channel } from "@futsal/core";
import type { Platform } from "../platform";

export type CodeSender = {
  channels: readonly Channel[];
  /** `contact` is an E.164 number or an e-mail address. Throws if the code was not handed over. */
  send(contact: string, code: string): Promise<void>;
};

export type AuthContext = Platform & {
  codeSender: CodeSender;
  /** The demo shows the code on screen. */
  revealCodes: boolean;
  /** Shared accounts, which the caps on sending would soon lock for everyone. */
  uncappedContacts: string[];
  /** Of each channel, for the whole server. */
  codesPerDay: number;
};
