import { type Endpoint, hoursBetween, type Instant, type ResultOf } from "@futsal/core";
import { hashKey } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { serverNow } from "@/lib/clock";
import { privateStore, restored } from "@/lib/device-store";
import { call, type CallOptions } from "./call";
import { isRefusal } from "./request-error";

/** After this long, the same request is a new wish and no longer a retry. */
const KEY_LIFE_HOURS = 12;

type Attempt = { request: string; key: string; at: Instant };

const unsettled = privateStore("request-keys", { attempts: [] as Attempt[] });
const running = new Map<string, Promise<unknown>>();

export const newId = (): string => randomUUID();

async function storedKeyOf(request: string) {
  await restored(unsettled);
  const now = serverNow();
  const attempts = unsettled
    .getState()
    .attempts.filter(({ at }) => hoursBetween(at, now) < KEY_LIFE_HOURS);
  const earlier = attempts.find((attempt) => attempt.request === request);
  if (earlier) return earlier.key;
  const key = newId();
  await unsettled.setState({ attempts: [...attempts, { request, key, at: now }] });
  return key;
}

const settle = (request: string) =>
  unsettled.setState(({ attempts }) => ({
    attempts: attempts.filter((attempt) => attempt.request !== request),
  }));

async function withStoredKey<Result>(request: string, send: (key: string) => Promise<Result>) {
  try {
    const result = await send(await storedKeyOf(request));
    settle(request);
    return result;
  } catch (error) {
    // A 429 comes before the server looks at the key, so an earlier try may still have worked.
    if (isRefusal(error) && error.status !== 429) settle(request);
    throw error;
  } finally {
    running.delete(request);
  }
}

type OnceOptions<E extends Endpoint> = Pick<CallOptions<E>, "params" | "query" | "body"> & {
  /** The same request on another occasion is a new wish, and no retry of one left unanswered. */
  occasion?: string;
};

/** An occasion that lasts as long as the sheet that asks. */
export const useOccasion = () => useState(newId)[0];

/**
 * For requests that move money or create content. The same request keeps the same key until the
 * server has answered it, even across a restart, so trying again does nothing twice.
 */
export function callOnce<E extends Endpoint>(
  endpoint: E,
  { occasion, ...options }: OnceOptions<E> = {},
) {
  const request = hashKey([endpoint.method, endpoint.path, options, occasion]);
  const result =
    running.get(request) ?? withStoredKey(request, (key) => call(endpoint, { ...options, key }));
  running.set(request, result);
  return result as Promise<ResultOf<E>>;
}
