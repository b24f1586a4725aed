import { parsePhoneNumberFromString } from "libphonenumber-js/mobile";
import { z } from "zod";
import { tidyTyped } from "./typed";

export const CHANNELS = ["sms", "email"] as const;
export type Channel = (typeof CHANNELS)[number];

const parsePhone = (typed: string) =>
  parsePhoneNumberFromString(tidyTyped(typed), { defaultCountry: "NP", extract: false });

/** Any number that could be dialled, landlines included, in E.164. */
export function readPhone(typed: string): string | undefined {
  const phone = parsePhone(typed);
  // The mobile metadata knows no landline lengths, and Nepal's landlines have eight digits.
  return phone && phone.nationalNumber.length >= 8 ? phone.number : undefined;
}

/** The one spelling of a Nepali mobile or an e-mail address, so that one person is one account. */
export function readContact(typed: string): string | undefined {
  if (typed.includes("@")) return z.email().safeParse(tidyTyped(typed).toLowerCase()).data;
  const phone = parsePhone(typed);
  return phone?.country === "NP" && phone.isValid() ? phone.number : undefined;
}

export const channelOf = (contact: string): Channel => (contact.includes("@") ? "email" : "sms");
