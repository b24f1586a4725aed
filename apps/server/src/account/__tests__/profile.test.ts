import { accountApi, authApi, notificationsApi } from "@futsal/core";
import { expect } from "vitest";
import { joinAsNewPlayer, openMatch } from "../../testing";
import { test } from "../../testing/vitest";
import { upload } from "./fixtures";

test("a name is tidied, and nothing else of the account can be changed", async ({ server }) => {
  const player = await server.signUp("player");
  const body = { display_name: "  सुजन   तामाङ ", role: "owner", phone: "9800000000" };

  await player.call(accountApi.update, { body });
  const blank = await player.attempt(accountApi.update, { body: { display_name: " " } });
  await player.call(accountApi.update, { body: {} });

  expect(blank.error?.fields).toEqual({ display_name: "Enter your name" });
  expect(await player.call(authApi.me)).toMatchObject({
    display_name: "सुजन तामाङ",
    role: "player",
    phone: player.phone,
  });
});

test("a photo is one's own upload, is kept while in use, and goes when replaced", async ({
  server,
}) => {
  const [player, other] = [await server.signUp("player"), await server.signUp("player")];
  const [first, second] = [await upload(player), await upload(player)];
  const isServed = async (url: string) => (await fetch(server.url + url)).ok;

  const borrowed = await other.attempt(accountApi.update, { body: { avatar_url: first } });
  expect(borrowed.error?.code).toBe("unknown_image");

  for (const avatar_url of [first, second, second])
    await player.call(accountApi.update, { body: { avatar_url } });
  await server.passMinutes(48 * 60);
  expect([await isServed(first), await isServed(second)]).toEqual([false, true]);

  await player.call(accountApi.update, { body: { avatar_url: null } });
  expect(await isServed(second)).toBe(false);
});

test("a muted kind of notification is neither stored nor pushed", async ({ server }) => {
  const { host, match } = await openMatch(server);
  await host.call(accountApi.update, { body: { muted_notifications: ["match_joined"] } });
  await joinAsNewPlayer(server, match, "Unheard");
  await host.call(accountApi.update, { body: { muted_notifications: [] } });
  await joinAsNewPlayer(server, match, "Heard");

  const titles = (await host.call(notificationsApi.list)).data.map(({ payload }) => payload.title);
  expect(titles).toEqual(["Heard joined your match", "Booking confirmed"]);
  expect(server.pushes.filter(({ kind }) => kind === "match_joined")).toHaveLength(1);
});

test("a push token belongs to whoever used its phone last", async ({ server }) => {
  const [earlier, later] = [await server.signUp("player"), await server.signUp("player")];
  for (const player of [earlier, later]) {
    const reply = await player.call(accountApi.update, { body: { push_token: "phone:1" } });
    expect(reply.push_token).toBe("phone:1");
  }
  const holders = server.db.selectFrom("users").select("id").where("push_token", "=", "phone:1");
  expect(await holders.execute()).toEqual([{ id: later.id }]);
});
