import { once } from "node:events";
import { authApi, SIGNED_OUT_CLOSE_CODE } from "@futsal/core";
import { describe, expect, onTestFinished } from "vitest";
import { startTestServer } from "../../testing";
import { test } from "../../testing/vitest";

const PHONE = "9841234567";

const ask = (server, contact = PHONE) =>
  server.guest.attempt(authApi.requestCode, { body: { contact } });
const codeFor = async (server, contact = PHONE) => (await ask(server, contact)).data.demo_code;
const answer = (server, code, profile = { display_name: "Ram", role: "player" }) =>
  server.guest.attempt(authApi.verify, { body: { contact: PHONE, code, ...profile } });
const otherThan = (code) => (code === "000000" ? "000001" : "000000");

async function startWith(overrides) {
  const server = await startTestServer(overrides);
  onTestFinished(server.close);
  return server;
}

test("one person is one account however they type it", async ({ server }) => {
  const idsOf = async (spellings) => {
    const ids = new Set();
    for (const contact of spellings) ids.add((await server.signUp("player", { contact })).id);
    return ids.size;
  };
  expect(
    await idsOf([PHONE, "+977 984-1234567", "977 9841234567", "009779841234567", "९८४१२३४५६७"]),
  ).toBe(1);
  expect(await idsOf(["ram@example.com", "  Ram@Example.COM "])).toBe(1);
});

test("an account keeps the role that it was made with", async ({ server }) => {
  await server.signUp("player", { contact: PHONE });
  expect((await server.signUp("owner", { contact: PHONE })).role).toBe("player");
});

test("a new account is asked for its name and role, and then the code works once", async ({
  server,
}) => {
  const code = await codeFor(server);
  expect((await answer(server, code, {})).error.code).toBe("profile_required");
  expect((await answer(server, code)).data.user).toMatchObject({ phone: "+9779841234567" });
  expect((await answer(server, code)).error.code).toBe("code_expired");
});

test("a code lasts five minutes", async ({ server }) => {
  const code = await codeFor(server);
  await server.passMinutes(5);
  expect((await answer(server, code)).error.fields.code).toMatch(/expired/);
});

test("codes and tokens are stored only as hashes", async ({ server }) => {
  const { token } = await server.signUp("player");
  const code = await codeFor(server);
  const [stored] = await server.db.selectFrom("sign_in_codes").selectAll().execute();
  const [session] = await server.db.selectFrom("sessions").selectAll().execute();
  expect(JSON.stringify(stored)).not.toContain(code);
  expect(JSON.stringify(session)).not.toContain(token);
});

describe("five wrong tries", () => {
  test("lock new sign-ins for 15 minutes, across new codes, and sign nobody out", async ({
    server,
  }) => {
    const device = await server.signUp("player", { contact: PHONE });
    const statuses = [];
    let code;
    for (let tries = 0; tries < 5; tries++) {
      code = await codeFor(server);
      statuses.push((await answer(server, otherThan(code))).status);
    }
    expect(statuses).toEqual([422, 422, 422, 422, 429]);
    expect((await answer(server, code)).error.code).toBe("sign_in_locked");
    expect((await device.attempt(authApi.me)).status).toBe(200);

    await server.passMinutes(14);
    expect((await answer(server, code)).error.message).toMatch(/in 1 minute$/);
    expect((await ask(server)).status).toBe(429);
    await server.passMinutes(1);
    expect((await answer(server, await codeFor(server))).status).toBe(200);
  });

  test("are all that a burst of guesses gets", async ({ server }) => {
    const wrong = otherThan(await codeFor(server));
    const replies = await Promise.all(Array.from({ length: 30 }, () => answer(server, wrong)));
    expect(replies.filter(({ error }) => error.code === "wrong_code")).toHaveLength(4);
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(26);
  });
});

describe("sending", () => {
  test("reaches Nepali mobiles only", async ({ server }) => {
    for (const contact of ["01-4412345", "+91 98765 43210", "98412"]) {
      expect((await ask(server, contact)).error.fields.contact).toMatch(/Nepali mobile/);
    }
    expect(server.codes.size).toBe(0);
  });

  test("waits before a resend, and caps each contact's day", async () => {
    const server = await startWith({ rateLimits: true });
    for (let sent = 0; sent < 10; sent++) {
      expect((await ask(server)).status).toBe(200);
      expect((await ask(server)).error.code).toBe("code_just_sent");
      await server.passMinutes(1);
    }
    expect((await ask(server)).error.message).toMatch(/tomorrow/);
    await server.passMinutes(24 * 60);
    expect((await ask(server)).status).toBe(200);
  });

  test("caps the server's day for each channel", async () => {
    const server = await startWith({ rateLimits: true, codesPerDay: 1 });
    await ask(server, "9841000001");
    expect((await ask(server, "9841000002")).status).toBe(429);
    expect((await ask(server, "ram@example.com")).status).toBe(200);
  });
});

test("signing out ends that token and its socket, and no other", async ({ server }) => {
  const phone = await server.signUp("player", { contact: PHONE });
  const tablet = await server.signUp("player", { contact: PHONE });
  const closed = once((await phone.connect()).socket, "close");
  await phone.call(authApi.signOut);

  expect((await closed)[0]).toBe(SIGNED_OUT_CLOSE_CODE);
  expect((await phone.attempt(authApi.me)).status).toBe(401);
  expect((await tablet.attempt(authApi.me)).status).toBe(200);
});

test.for(["suspended_at", "deletion_requested_at"])(
  "a session left behind by a race is refused once %s is set",
  async (column, { server }) => {
    const player = await server.signUp("player");
    await server.db.updateTable("users").set(column, server.now()).execute();
    expect((await player.attempt(authApi.me)).status).toBe(401);
  },
);

test("one address gets a fifth of a live server's codes, and leaves the rest to others", async () => {
  const server = await startTestServer({
    mode: "live",
    rateLimits: true,
    codesPerDay: 110,
    trustProxy: ["127.0.0.1"],
  });
  onTestFinished(server.close);
  let contacts = 0;
  async function askFrom(address) {
    const reply = await fetch(`${server.url}/api/v1/auth/code`, {
      method: "POST",
      headers: { "content-type": "application/json", "x-forwarded-for": address },
      body: JSON.stringify({ contact: String(9841000000 + contacts++) }),
    });
    return reply.status;
  }

  for (let count = 0; count < 22; count++) expect(await askFrom("192.0.2.1")).toBe(200);
  expect([await askFrom("192.0.2.1"), await askFrom("192.0.2.2")]).toEqual([429, 200]);
});
