import { once } from "node:events";
import { authApi, bookingsApi, serverApi } from "@futsal/core";
import sharp from "sharp";
import { expect } from "vitest";
import { uploadPicture } from "../../feed/__tests__/fixtures";
import { administer, at, book, bookingBody, createClient, openVenue } from "../../testing";
import { fromToday } from "../../testing/command";
import { startHttpProvider } from "../../testing/providers";
import {
  newDatabase,
  newDeployment,
  newModule,
  postgresTest as test,
  testServerOn,
} from "./deployment";

/** Both start at once on an empty database, so they race to migrate it. */
async function startPair() {
  const { serve, codes } = await newDeployment();
  const [one, other] = await Promise.all([serve(), serve()]);
  return { one, other, codes };
}

test("two processes sell an hour once, and either tells the winner", async () => {
  const { one, other } = await startPair();
  const { court, owner } = await openVenue(one);
  const sockets = await Promise.all(
    [one, other].map(({ url }) => createClient(url, owner.token).connect()),
  );
  const players = await Promise.all(Array.from({ length: 10 }, () => one.signUp("player")));

  const body = bookingBody(court, { starts_at: fromToday(19, 3) });
  const replies = await Promise.all(
    players.map(({ token }, index) =>
      createClient((index % 2 ? one : other).url, token).attempt(bookingsApi.create, { body }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(409)]);
  for (const socket of sockets) {
    expect(await socket.next("notification.new")).toMatchObject({ kind: "booking_confirmed" });
  }
});

test("wrong codes count together, whichever process hears them", async () => {
  const { one, other, codes } = await startPair();
  const contact = "+9779841234567";
  await one.guest.call(authApi.requestCode, { body: { contact } });
  const body = { contact, code: codes.get(contact) === "000000" ? "111111" : "000000" };
  const statuses = [];
  for (const { guest } of [one, other, one, other, one, other]) {
    statuses.push((await guest.attempt(authApi.verify, { body })).status);
  }
  expect(statuses).toEqual([422, 422, 422, 422, 429, 429]);
});

test("a picture stored by one process is served by another", async () => {
  const { one, other } = await startPair();
  const { url } = await uploadPicture(await one.signUp("player"));
  const served = await (await fetch(other.url + url)).arrayBuffer();
  expect(await sharp(served).metadata()).toMatchObject({ width: 60, height: 40 });
});

test("two sweeps at once expire each hold once", async () => {
  const url = await newDatabase();
  const servers = [await testServerOn(url), await testServerOn(url)];
  const { court } = await openVenue(servers[0]);
  servers[0].gateway.answer = "later";
  const holds = [];
  for (let hour = 6; hour < 22; hour++) {
    holds.push(await book(await servers[0].signUp("player"), court, { starts_at: at(hour, 2) }));
  }

  await Promise.all(servers.map((server) => server.passMinutes(15)));
  const told = servers.flatMap(({ pushes }) => pushes.map(({ payload }) => payload.booking_id));
  expect(told.sort()).toEqual(holds.map(({ id }) => id).sort());
});

test("SIGTERM lets a payment under way finish, closes sockets and exits cleanly", async () => {
  let answerCharge;
  const bank = await startHttpProvider(() => new Promise((resolve) => (answerCharge = resolve)));
  const PAYMENT_GATEWAY = await newModule(`export default {
    start: async () => (await fetch("${bank.url}")).json(),
    refund: async () => ({}),
  }`);
  const server = await (await newDeployment()).serve({ PAYMENT_GATEWAY });
  const { court } = await openVenue(server);
  const player = await server.signUp("player");
  const { socket } = await player.connect();

  const booking = book(player, court, { starts_at: fromToday(19, 3) });
  await expect.poll(() => answerCharge).toBeDefined();
  const ended = server.stop("SIGTERM");
  await once(socket, "close");
  answerCharge({ status: "succeeded" });

  expect(await booking).toMatchObject({ status: "confirmed" });
  expect(await ended).toMatchObject({ code: 0, stderr: "" });
});

test("a lost database gives 503s, and then requests and sockets recover by themselves", async () => {
  const { serve, settings } = await newDeployment();
  const name = new URL(settings.DATABASE_URL).pathname.slice(1);
  const server = await serve();
  const { court } = await openVenue(server);
  const player = await server.signUp("player");
  const toldToReconnect = once((await player.connect()).socket, "close");
  const body = bookingBody(court, { starts_at: fromToday(19, 3) });

  await administer(`alter database ${name} allow_connections false`);
  await administer(
    `select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = '${name}'`,
  );
  expect(await server.guest.attempt(serverApi.health)).toMatchObject({ status: 503 });
  expect(await player.attempt(bookingsApi.create, { body })).toMatchObject({ status: 503 });

  await administer(`alter database ${name} allow_connections true`);
  expect((await toldToReconnect)[0]).toBe(1012);
  const socket = await player.connect();
  await book(player, court, body);
  expect(await socket.next("notification.new")).toMatchObject({ kind: "booking_confirmed" });
});
