import { parsePhoneNumberFromString } from "libphonenumber-js/mobile";
import { z } from "zod";
import { tidyTyped } from "./typed";

export const CHANNELS = ["sms", "email"] as const;
export type Channel = (typeof CHANNELS)[number];

// The mobile metadata knows no landlines.
const NEPALI_LANDLINE = /^\+977[1-9]\d{7}$/;

// The parser stops at a bracket before the plus sign, as in (+977).
const parsePhone = (typed: string) =>
  parsePhoneNumberFromString(tidyTyped(typed).replace(/[()]/g, ""), {
    defaultCountry: "NP",
    extract: false,
  });

/** A mobile of any country or a Nepali landline, in E.164. */
export function readPhone(typed: string): string | undefined {
  const phone = parsePhone(typed);
  return phone && (phone.isValid() || NEPALI_LANDLINE.test(phone.number))
    ? phone.number
    : undefined;
}

/** The one spelling of a Nepali mobile or an e-mail address, so that one person is one account. */
export function readContact(typed: string): string | undefined {
  if (typed.includes("@")) return z.email().safeParse(tidyTyped(typed).toLowerCase()).data;
  const phone = parsePhone(typed);
  return phone?.country === "NP" && phone.isValid() ? phone.number : undefined;
}

export const channelOf = (contact: string): Channel => (contact.includes("@") ? "email" : "sms");
