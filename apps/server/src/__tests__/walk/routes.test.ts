import { ROLES } from "@futsal/core";
import { expect, vi } from "vitest";
import { at } from "../../testing";
import { test } from "../../testing/vitest";
import { BAD_TEXTS, BAD_VALUES, spoiled, withBadFields } from "./bad-input";
import { createWorld } from "./world";

vi.setConfig({ testTimeout: 600_000 });

const SOMEONE_ELSES = /\/(bookings|conversations)\/\{id\}|^DELETE .*(posts|comments)\/\{id\}$/;
const ENDS_THE_SESSION = /^POST .*(sign-out|deletion)$/;

/** Every route of the OpenAPI document, with a good request for it. Those that delete come last. */
async function routesOf(server, { ids, values }) {
  const { paths } = await (await fetch(`${server.url}/api/v1/openapi.json`)).json();
  const goodValuesOf = (names) => Object.fromEntries(names.map((name) => [name, values[name]]));
  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { description, parameters = [], requestBody }]) => {
      const inQuery = parameters.filter((parameter) => parameter.in === "query");
      const schema = requestBody?.content["application/json"]?.schema;
      const shapes = schema?.oneOf ?? (schema ? [schema] : []);
      const required = inQuery.filter((each) => each.required).map(({ name }) => name);
      return {
        name: `${method.toUpperCase()} ${path}`,
        access: /Access: (\w+)/.exec(description)?.[1] ?? "guest",
        queryNames: inQuery.map(({ name }) => name),
        bodyNames: shapes.flatMap((shape) => Object.keys(shape.properties)),
        id: ids[/(\w+)\/\{id\}/.exec(path)?.[1]],
        query: goodValuesOf(required),
        body: method === "get" ? undefined : goodValuesOf(shapes[0]?.required ?? ["user_id"]),
      };
    }),
  );
  expect(routes.length).toBeGreaterThan(60);
  return routes.sort((a, b) => /^DELETE|cancel$/.test(a.name) - /^DELETE|cancel$/.test(b.name));
}

const asText = (value) => (typeof value === "string" ? value : JSON.stringify(value));

async function send(server, user, { name, id, query, body, text = JSON.stringify(body), headers }) {
  const [method, path] = name.split(" ");
  const search = new URLSearchParams(Object.entries(query).map((pair) => pair.map(asText)));
  const response = await fetch(`${server.url}${path.replace("{id}", id)}?${search}`, {
    method,
    body: text,
    headers: {
      "content-type": "application/json",
      ...(user && { authorization: `Bearer ${user.token}` }),
      ...headers,
    },
  });
  return { status: response.status, text: await response.text() };
}

test("no route gives a guest, a stranger or the wrong role anything private", async ({
  server,
}) => {
  const world = await createWorld(server);
  for (const route of await routesOf(server, world)) {
    const { name, access, id } = route;
    for (const role of [undefined, ...ROLES]) {
      const reply = await send(server, role && (await server.signUp(role)), route);
      const status = expect.soft(reply.status, `${name} as ${role ?? "guest"}`);

      if (!role && access !== "guest") status.toBe(401);
      else if (ROLES.includes(access) && access !== role) status.toBe(403);
      else if (SOMEONE_ELSES.test(name) || (access === "owner" && id)) status.toBe(404);
      else status.toBeOneOf(name.endsWith("/images") ? [400] : [200, 404, 422]);
      expect.soft(reply.text, name).not.toMatch(world.secrets);
    }
  }
});

function badRequestsTo(route, realCursor) {
  const { id, query, queryNames, body, bodyNames } = route;
  const cursorKey = realCursor
    ? JSON.parse(Buffer.from(realCursor, "base64url"))
    : [at(8), crypto.randomUUID()];
  const cursors = queryNames.includes("cursor")
    ? spoiled(cursorKey).map((key) => Buffer.from(JSON.stringify(key)).toString("base64url"))
    : [];
  const ids = id ? ["1", "%00", "%ff", "%ED%A0%80", "x".repeat(500), crypto.randomUUID()] : [];
  const texts = body ? [...BAD_TEXTS, ...BAD_VALUES.slice(0, 8).map(asText)] : [];
  const headers = [
    { "idempotency-key": "k".repeat(5000) },
    { "content-type": "text/xml" },
    { "content-type": "multipart/form-data; boundary=x" },
    { authorization: "Bearer ÿ" },
  ];
  return [
    ...withBadFields(query, queryNames).map((query) => ({ query })),
    ...withBadFields(body, bodyNames).map((body) => ({ body })),
    ...cursors.map((cursor) => ({ query: { ...query, cursor } })),
    ...ids.map((id) => ({ id })),
    ...texts.map((text) => ({ text, headers: { "idempotency-key": crypto.randomUUID() } })),
    ...headers.map((headers) => ({ headers })),
  ];
}

test("no bad input to any route gets a 5xx, or an error that tells a secret", async ({
  server,
}) => {
  const world = await createWorld(server);
  const faults = [];
  for (const route of await routesOf(server, world)) {
    const rightful = route.access === "owner" ? world.owner : world.player;
    const firstPage = route.queryNames.includes("cursor")
      ? await send(server, rightful, { ...route, query: { ...route.query, limit: 1 } })
      : { text: "{}" };

    for (const change of badRequestsTo(route, JSON.parse(firstPage.text).next_cursor)) {
      const user = ENDS_THE_SESSION.test(route.name) ? await server.signUp("player") : rightful;
      const { status, text } = await send(server, user, { ...route, ...change });
      if (status === 200) continue;
      const isClearRefusal =
        status < 500 && JSON.parse(text).error?.message && !world.secrets.test(text);
      if (!isClearRefusal) {
        faults.push(`${route.name} gave ${status} to ${asText(change).slice(0, 400)}`);
      }
    }
  }
  expect(faults).toEqual([]);
});
