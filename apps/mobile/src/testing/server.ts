import type { Endpoint } from "@futsal/core";
import type { AxiosAdapter } from "axios";
import { RequestError } from "@/api";

type Received = {
  params: Record<string, string>;
  query: Record<string, unknown>;
  body: unknown;
  key?: string;
  token?: string;
};
type Handler = (request: Received) => unknown;

const handlers = new Map<Endpoint, Handler>();
let received: { endpoint: Endpoint; request: Received }[] = [];

export const refusal = (
  status: number,
  code: string,
  message: string,
  fields?: Record<string, string>,
) => new RequestError({ status, code, message, fields });

export const noAnswer = () => new Error("The connection was lost");

export const page = <Item>(data: Item[], next_cursor: string | null = null) => ({
  data,
  next_cursor,
});

const matchPath = ({ path }: Endpoint, url: string) =>
  new RegExp(`^${path.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`).exec(url);

function findEndpoint(method: string, url: string) {
  const candidates = [...handlers.keys()].filter((each) => each.method === method.toUpperCase());
  return (
    candidates.find(({ path }) => path === url) ?? candidates.find((each) => matchPath(each, url))
  );
}

/** Takes the place of the network under axios, so that all of the app's own client runs. */
export const answerInMemory: AxiosAdapter = async (config) => {
  const { method = "", url = "", params, data, headers } = config;
  const endpoint = findEndpoint(method, url);
  const reply = (status: number, data: unknown) => ({
    status,
    data,
    config,
    statusText: "",
    headers: {},
  });
  if (!endpoint)
    return reply(404, {
      error: { code: "not_found", message: `The test has no answer to ${url}` },
    });
  const request: Received = {
    params: { ...matchPath(endpoint, url)?.groups },
    query: params ?? {},
    body: typeof data === "string" ? JSON.parse(data) : data,
    key: headers["Idempotency-Key"],
    token: headers.Authorization?.toString().replace("Bearer ", ""),
  };
  received.push({ endpoint, request });
  try {
    const result = await handlers.get(endpoint)?.(request);
    return reply(200, endpoint.pageOf ? result : { data: result ?? null });
  } catch (error) {
    if (!(error instanceof RequestError) || !error.status) throw error;
    const { status, code, message, fields } = error;
    return reply(status, { error: { code, message, fields } });
  }
};

export const server = {
  answer(endpoint: Endpoint, result?: Handler | object | null) {
    handlers.set(endpoint, (request) => (typeof result === "function" ? result(request) : result));
  },
  callsTo: (endpoint: Endpoint) =>
    received.filter((each) => each.endpoint === endpoint).map(({ request }) => request),
  reset() {
    handlers.clear();
    received = [];
  },
};
