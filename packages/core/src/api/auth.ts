import { z } from "zod";
import { tidyTyped } from "../text/typed";
import { endpoint } from "./endpoint";
import * as field from "./fields";
import { NOTIFICATION_KINDS } from "./notifications";

export const ROLES = ["player", "owner"] as const;
export type Role = (typeof ROLES)[number];

export const SIGN_IN_CODE_DIGITS = 6;
export const FORMER_USER = "Former user";

/** What anyone may know of a user. */
export const person = z.object({
  id: z.uuid(),
  display_name: z.string(),
  avatar_url: z.string().nullable(),
});
export type Person = z.output<typeof person>;

export const user = person.extend({
  role: z.enum(ROLES),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  push_token: z.string().nullable(),
  muted_notifications: z.array(z.enum(NOTIFICATION_KINDS)),
  deletion_requested_at: z.iso.datetime().nullable(),
  created_at: z.iso.datetime(),
});
export type User = z.output<typeof user>;

export const displayName = field.line(60, "Enter your name");

export const codeRequest = z.object({ contact: field.contact });

export const newAccount = z.object({
  display_name: displayName,
  role: z.enum(ROLES, "Choose player or owner"),
});
export type NewAccount = z.output<typeof newAccount>;

export const codeAnswer = codeRequest.extend({
  code: z
    .string("Enter the code")
    .max(40)
    .overwrite((typed) => tidyTyped(typed).replace(/[\s-]/g, ""))
    .regex(/^\d{6}$/, `Enter the ${SIGN_IN_CODE_DIGITS} digits of the code`),
  ...newAccount.partial().shape,
});
export type CodeAnswer = z.output<typeof codeAnswer>;

export const authApi = {
  requestCode: endpoint({
    method: "POST",
    path: "/auth/code",
    summary: "Send a one-time code to a phone or an e-mail address",
    access: "guest",
    body: codeRequest,
    data: z.object({
      contact: z.string(),
      resend_after_seconds: z.int(),
      demo_code: z.string().optional(),
    }),
  }),
  verify: endpoint({
    method: "POST",
    path: "/auth/verify",
    summary:
      "Trade a code for a token. A new account with no name and role gets `profile_required`, and keeps its code",
    access: "guest",
    body: codeAnswer,
    data: z.object({ token: z.string(), user }),
  }),
  signOut: endpoint({
    method: "POST",
    path: "/auth/sign-out",
    summary: "End this token",
    access: "user",
  }),
  me: endpoint({
    method: "GET",
    path: "/me",
    summary: "Read your account",
    access: "user",
    data: user,
  }),
};

export const peopleApi = {
  get: endpoint({
    method: "GET",
    path: "/users/:id",
    summary: "Read a user's name and photo",
    access: "guest",
    data: person.extend({ role: z.enum(ROLES) }),
  }),
  block: endpoint({
    method: "PUT",
    path: "/me/blocked/:id",
    summary: "Block a user",
    access: "user",
  }),
  unblock: endpoint({
    method: "DELETE",
    path: "/me/blocked/:id",
    summary: "Unblock a user",
    access: "user",
  }),
  blocked: endpoint({
    method: "GET",
    path: "/me/blocked",
    summary: "List the users that you have blocked",
    access: "user",
    pageOf: person,
  }),
};
