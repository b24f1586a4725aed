import {
  API_PREFIX,
  type Endpoint,
  errorReply,
  type ParamsOf,
  type ResultOf,
  type SentBody,
  type SentQuery,
  SERVER_TIME_HEADER,
} from "@futsal/core";
import { AxiosError, type AxiosResponse, create, isAxiosError, isCancel } from "axios";
import { syncClock } from "@/lib/clock";
import { setServerAnswers } from "@/lib/connection";
import { bearer, dropToken } from "./bearer";
import { RequestError } from "./request-error";
import { absoluteUrl } from "./server-url";

export const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 90_000;

export const http = create({
  baseURL: absoluteUrl(API_PREFIX),
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  validateStatus: null,
});

export type Address<E extends Endpoint> = { params?: ParamsOf<E>; query?: SentQuery<E> };

export type CallOptions<E extends Endpoint> = Address<E> & {
  body?: SentBody<E>;
  /** A multipart body, in place of `body`. */
  form?: FormData;
  /** The share of the body that has been sent, from 0 to 1. */
  onProgress?: (share: number) => void;
  /** The server acts only once on requests that carry the same key. */
  key?: string;
  signal?: AbortSignal;
};

export const unanswered = (code: "timeout" | "unreachable") =>
  new RequestError({
    code,
    message:
      code === "timeout"
        ? "The server is taking too long to answer. Try again."
        : "Can't reach the server. Check your connection and try again.",
  });

function failUnanswered(error: unknown): never {
  if (isCancel(error)) throw error;
  setServerAnswers(false);
  const timedOut = isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
  throw unanswered(timedOut ? "timeout" : "unreachable");
}

function readReply({ status, headers, data: reply }: AxiosResponse, token: string | null) {
  const error = status >= 400 ? errorReply.safeParse(reply).data?.error : undefined;
  // A proxy's error page or a Wi-Fi portal says nothing about what the server did.
  if (!error && reply?.data === undefined) failUnanswered(undefined);
  setServerAnswers(true);
  syncClock(headers[SERVER_TIME_HEADER]);
  if (status === 401) dropToken(token);
  if (error) throw new RequestError({ ...error, status });
  return reply;
}

const fillPath = (path: string, params: Record<string, string> = {}) =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ""));

export async function call<E extends Endpoint>(
  endpoint: E,
  { params, query, body, form, onProgress, key, signal }: CallOptions<E> = {},
): Promise<ResultOf<E>> {
  const { token } = bearer.getState();
  const response = await http
    .request({
      method: endpoint.method,
      url: fillPath(endpoint.path, params),
      params: query,
      // Android gives a missing body a form's content type, which the server does not read.
      data: form ?? body ?? (["GET", "DELETE"].includes(endpoint.method) ? undefined : {}),
      headers: {
        Authorization: token && `Bearer ${token}`,
        "Idempotency-Key": key,
        ...(form && { "Content-Type": "multipart/form-data" }),
      },
      timeout: form && UPLOAD_TIMEOUT_MS,
      onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
      signal,
    })
    .catch(failUnanswered);
  const reply = readReply(response, token);
  return endpoint.pageOf ? reply : reply.data;
}
