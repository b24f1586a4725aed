import { authApi, postsApi } from "@futsal/core";
import { expect } from "vitest";
import { futsal } from "../../testing/command";
import { newDatabase, postgresTest as test, testServerOn } from "./deployment";

async function reportedPost() {
  const DATABASE_URL = await newDatabase();
  const server = await testServerOn(DATABASE_URL);
  const author = await server.signUp("player", { contact: "9841234567" });
  const post = await author.call(postsApi.create, { body: { body: "सस्तो \u001b[2J boots" } });
  const reporter = await server.signUp("player");
  await reporter.call(postsApi.report, { params: post, body: { reason: "Spam \u001b[31m" } });
  return {
    author,
    post,
    run: (...args) => futsal(args, { DATABASE_URL }),
    statusForGuests: async () =>
      (await server.guest.attempt(postsApi.get, { params: post })).status,
  };
}

test("the operator reads reports as plain text, then restores or removes", async () => {
  const { run, post, statusForGuests } = await reportedPost();
  for (const { stdout } of [await run("reports"), await run("reports", "list", "--full")]) {
    expect(stdout).toMatch(new RegExp(`${post.id}.*सस्तो.*Spam`, "s"));
    expect(stdout).not.toContain("\u001b");
  }

  await run("reports", "restore", post.id);
  expect((await run("reports")).stdout).toBe("Nothing awaits review.\n");
  await run("reports", "remove", post.id);
  expect(await statusForGuests()).toBe(404);
  expect((await run("reports", "remove", post.id)).code).toBe(1);
});

test("the operator suspends by phone number, however it is typed, and restores by id", async () => {
  const { run, author, statusForGuests } = await reportedPost();
  await run("users", "suspend", "+977 984-1234567");
  expect(await statusForGuests()).toBe(404);
  expect((await author.attempt(authApi.me)).status).toBe(401);

  await run("users", "restore", author.id);
  expect(await statusForGuests()).toBe(200);
  expect((await run("users", "suspend", "nobody@example.com")).stderr).toContain("User not found");
});

test("suspending an owner says that their venues are still on sale", async () => {
  const DATABASE_URL = await newDatabase();
  const owner = await (await testServerOn(DATABASE_URL)).signUp("owner");
  const { stdout } = await futsal(["users", "suspend", owner.id], { DATABASE_URL });
  expect(stdout).toContain("futsal venues unlist");
});
