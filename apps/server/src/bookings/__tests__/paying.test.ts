import { describe, expect } from "vitest";
import { at, book } from "../../testing";
import { moneyOf, test } from "./court-test";

async function bookUnanswered(server, scene) {
  server.gateway.answer = "later";
  const booking = await scene.book();
  server.gateway.answer = "succeeded";
  return { booking, callBack: (status) => server.gateway.callBack(booking.payments[0].id, status) };
}

test("a failed payment keeps the hold and its deadline, and can be tried again", async ({
  server,
  scene,
}) => {
  server.gateway.answer = "failed";
  const booking = await scene.book();
  await server.passMinutes(10);
  expect((await scene.pay(booking, "deposit")).data).toMatchObject({
    status: "pending",
    expires_at: at(8.25),
  });

  server.gateway.answer = "succeeded";
  const { data: paid } = await scene.pay(booking, "full");
  expect(paid.status).toBe("confirmed");
  expect(moneyOf(paid)).toEqual([
    "deposit online 600 failed",
    "deposit online 600 failed",
    "full online 2000 succeeded",
  ]);
});

test("an unpaid hold is cancelled after 15 minutes, and its hour is free again", async ({
  server,
  scene,
}) => {
  const { booking } = await bookUnanswered(server, scene);
  await server.passMinutes(14.9);
  expect((await scene.tryToBook()).status).toBe(409);
  await server.passMinutes(0.1);
  expect(await scene.read(booking)).toMatchObject({
    status: "cancelled",
    cancelled_by: null,
    cancel_reason: "payment_expired",
  });
  expect((await scene.tryToBook()).status).toBe(200);
});

test("the balance can be paid once", async ({ scene }) => {
  const booking = await scene.book();
  expect(moneyOf((await scene.pay(booking, "balance")).data)[1]).toBe(
    "balance online 1400 succeeded",
  );
  expect((await scene.pay(booking, "balance")).error.code).toBe("nothing_due");
});

test("an unanswered attempt gives way after 3 minutes, and money above the price returns", async ({
  server,
  scene,
}) => {
  const { booking, callBack } = await bookUnanswered(server, scene);
  expect((await scene.pay(booking, "full")).error.code).toBe("payment_under_way");
  await server.passMinutes(3);
  await scene.pay(booking, "full");
  await callBack("succeeded");
  expect(await scene.read(booking)).toMatchObject({
    status: "confirmed",
    paid_npr: 2600,
    refund_npr: 600,
  });
  expect(server.gateway.held()).toBe(2000);
});

test("a charge whose answer was lost is found by the sweep, and made once", async ({
  server,
  scene,
}) => {
  server.gateway.answer = "lost";
  const booking = await scene.book();
  expect(moneyOf(booking)).toEqual(["deposit online 600 initiated"]);
  server.gateway.answer = "succeeded";
  await server.passMinutes(1);
  expect((await scene.read(booking)).status).toBe("confirmed");
  expect(server.gateway.charged()).toEqual([600]);
});

describe("callbacks", () => {
  test("repeated, make one payment and one notification", async ({ server, scene }) => {
    const { booking, callBack } = await bookUnanswered(server, scene);
    await Promise.all([callBack("succeeded"), callBack("succeeded"), callBack("succeeded")]);
    expect(await scene.read(booking)).toMatchObject({ status: "confirmed", paid_npr: 600 });
    expect(scene.pushesTo(scene.player)).toEqual(["booking_confirmed"]);
  });

  test.for([
    ["failed", "succeeded"],
    ["succeeded", "failed"],
  ])(
    "saying %s and then %s confirm a booking that is still held",
    async (statuses, { server, scene }) => {
      const { booking, callBack } = await bookUnanswered(server, scene);
      for (const status of statuses) await callBack(status);
      const settled = await scene.read(booking);
      expect([settled.status, ...moneyOf(settled)]).toEqual([
        "confirmed",
        "deposit online 600 succeeded",
      ]);
    },
  );

  test("after the hour is resold, refund in full and leave the new booking standing", async ({
    server,
    scene,
  }) => {
    const { booking, callBack } = await bookUnanswered(server, scene);
    await callBack("failed");
    await server.passMinutes(16);
    const rival = await server.signUp("player");
    await book(rival, scene.court, { pay: "full" });
    await callBack("succeeded");

    const late = await scene.read(booking);
    expect([late.status, ...moneyOf(late)]).toEqual([
      "cancelled",
      "deposit online 600 refunded",
      "refund online 600 succeeded",
    ]);
    expect(server.gateway.held()).toBe(2000);
    expect(scene.pushesTo(rival)).toEqual(["booking_confirmed"]);
    expect((await scene.tryToBook()).status).toBe(409);
  });

  test("after the deadline do not revive a hold that the sweep has yet to reach", async ({
    server,
    scene,
  }) => {
    const { booking, callBack } = await bookUnanswered(server, scene);
    await server.moveClockTo(at(8.25), { sweep: false });
    await callBack("succeeded");
    expect(await scene.read(booking)).toMatchObject({ status: "cancelled", refund_npr: 600 });
  });

  test("that the gateway does not vouch for change nothing", async ({ server, scene }) => {
    const { booking } = await bookUnanswered(server, scene);
    const body = JSON.stringify({ payment_id: booking.payments[0].id, status: "succeeded" });
    const reply = await fetch(`${server.url}/api/v1/payments/callback`, { method: "POST", body });
    expect(reply.status).toBe(400);
    expect((await scene.read(booking)).status).toBe("pending");
  });
});
