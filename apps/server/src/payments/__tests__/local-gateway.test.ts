import { expect, onTestFinished, test } from "vitest";
import { at, book, openVenue, startTestServer } from "../../testing";
import { createLocalGateway } from "../local-gateway";

test("the local gateway fails a payment of exactly the chosen amount", async () => {
  const server = await startTestServer({ gateway: createLocalGateway(600) });
  onTestFinished(server.close);
  const { court } = await openVenue(server);
  const player = await server.signUp("player");

  expect(await book(player, court)).toMatchObject({
    status: "pending",
    payments: [{ status: "failed" }],
  });
  expect((await book(player, court, { starts_at: at(9), pay: "full" })).status).toBe("confirmed");
});
