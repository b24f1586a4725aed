import { z } from "zod";
import * as field from "./fields";

export const API_PREFIX = "/api/v1";

/** Who may call: `guest` is anyone, `user` anyone signed in. */
export type Access = "guest" | "user" | "player" | "owner";

/** One route, declared once. The server validates and documents it; the app calls it. */
export type Endpoint = {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Every `:param` is a UUID. */
  path: `/${string}`;
  summary: string;
  access: Access;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The reply is `{data}`, which is null where neither this nor `pageOf` is given. */
  data?: z.ZodType;
  /** The reply is a page of these, and the route takes `limit` and `cursor`. */
  pageOf?: z.ZodType;
  /** Honours the `Idempotency-Key` header. */
  idempotent?: true;
};

export const endpoint = <const E extends Endpoint>(declared: E) => declared;

export const pageQuery = z.object({
  limit: field.wholeNumber(1, 50).default(20).describe("20 if left out, and at most 50"),
  cursor: z.string().max(1000).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;
export type Page<Item> = { data: Item[]; next_cursor: string | null };

export const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string().describe("Fit to show a person"),
    fields: z.record(z.string(), z.string()).optional().describe("A message for each bad field"),
  }),
});
export type ErrorReply = z.output<typeof errorReply>;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type Sent<E, Part extends string> = E extends Record<Part, infer S> ? z.input<S> : unknown;
type Parsed<E, Part extends string> = E extends Record<Part, infer S> ? z.output<S> : unknown;
type IfPaged<E, Then, Else = unknown> = E extends { pageOf: z.ZodType } ? Then : Else;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E["path"]>, string>;
export type SentQuery<E extends Endpoint> = Sent<E, "query"> & IfPaged<E, Partial<PageQuery>>;
export type SentBody<E extends Endpoint> = Sent<E, "body">;
export type ParsedQuery<E extends Endpoint> = Parsed<E, "query"> & IfPaged<E, PageQuery>;
export type ParsedBody<E extends Endpoint> = Parsed<E, "body">;
export type ItemOf<E extends Endpoint> = Parsed<E, "pageOf">;
/** A whole page for lists, and otherwise what `data` holds. */
export type ResultOf<E extends Endpoint> = IfPaged<E, Page<ItemOf<E>>, Parsed<E, "data">>;
