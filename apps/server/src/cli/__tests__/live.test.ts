import { authApi, bookingsApi, serverApi } from "@futsal/core";
import { expect } from "vitest";
import { book, bookingBody, openVenue } from "../../testing";
import { fromToday, futsal } from "../../testing/command";
import { codeIn, startHttpProvider, startMailProvider } from "../../testing/providers";
import { newDeployment, newModule, postgresTest as test } from "./deployment";

const MAIL_FROM = "Futsal <codes@futsal.example>";
const anyOf = (secrets) => new RegExp(`(?<![\\w.])(${secrets.join("|")})(?!\\w)`);

test("codes go by mail and by text, and no code, token or contact is logged", async () => {
  const { serve, codes } = await newDeployment();
  const mail = await startMailProvider(({ to, source }) => codes.set(to[0], codeIn(source)));
  const server = await serve({ SMTP_URL: mail.url, MAIL_FROM, LOG_LEVEL: "debug" });

  const byMail = await server.signUp("owner", { contact: " Sita@Example.com " });
  const byText = await server.signUp("player", { contact: "९८४१२३४५६७" });
  expect(await byMail.call(authApi.me)).toMatchObject({ email: "sita@example.com" });
  expect(await byText.call(authApi.me)).toMatchObject({ phone: "+9779841234567" });
  await (await byText.connect()).settled();
  await byText.call(authApi.signOut);

  const contact = "ram@example.com";
  const replies = [
    await server.guest.attempt(authApi.requestCode, { body: { contact } }),
    await server.guest.attempt(authApi.verify, { body: { contact, code: codes.get(contact) } }),
    await server.guest.attempt(authApi.verify, { body: { code: codes.get(contact) } }),
    await byText.attempt(authApi.me),
  ];
  expect(replies.map(({ status }) => status)).toEqual([200, 422, 400, 401]);

  const { stdout, stderr } = await server.stop();
  const secrets = [...codes.values(), byMail.token, byText.token, "9779841234567", "sita"];
  expect(stdout).toContain("/auth/verify");
  expect(stdout + stderr + JSON.stringify(replies)).not.toMatch(anyOf(secrets));
});

test("a provider's refusal is a 503, and the message that it quotes is not logged", async () => {
  const codes = [];
  function refuse(message) {
    codes.push(codeIn(message));
    throw new Error(`Rejected: ${codeIn(message)} is your Futsal sign-in code`);
  }
  const mail = await startMailProvider(({ source }) => refuse(source));
  const texts = await startHttpProvider(({ body }) => refuse(body));
  const { serve } = await newDeployment();
  const server = await serve({ SMTP_URL: mail.url, MAIL_FROM, SMS_URL: texts.url });

  for (const contact of ["sita@example.com", "9841234567"]) {
    const reply = await server.guest.attempt(authApi.requestCode, { body: { contact } });
    expect(reply).toMatchObject({ status: 503, error: { code: "code_not_sent" } });
    expect(JSON.stringify(reply)).not.toMatch(anyOf(codes));
  }
  const { stdout } = await server.stop();
  expect(stdout).toMatch(/Rejected.*answered 500/s);
  expect(stdout).not.toMatch(anyOf(codes));
});

test("a text is posted in the form that the provider wants", async () => {
  const requests = [];
  const texts = await startHttpProvider((request) => requests.push(request));
  const { serve } = await newDeployment();
  const { guest } = await serve({
    SMS_URL: `${texts.url}/v2/sms`,
    SMS_FORMAT: "form",
    SMS_FIELDS: "from=Futsal&number={national}&otp={code}",
    SMS_AUTHORIZATION: "Bearer key",
  });
  await guest.call(authApi.requestCode, { body: { contact: "+977 984-1234567" } });
  expect(requests).toMatchObject([
    {
      path: "/v2/sms",
      headers: { authorization: "Bearer key", "content-type": expect.stringMatching("urlencoded") },
      body: expect.stringMatching(/^from=Futsal&number=9841234567&otp=\d{6}$/),
    },
  ]);
});

test("the server offers only the ways of signing in and paying that it has", async () => {
  const server = await (await newDeployment()).serve({ PAYMENT_GATEWAY: undefined });
  expect(await server.guest.call(serverApi.info)).toEqual({
    mode: "live",
    sign_in_channels: ["sms"],
    in_app_payment: "none",
    sample_accounts: [],
  });
  await expect(server.signUp("player", { contact: "a@example.com" })).rejects.toThrow(
    "channel_unavailable",
  );

  const { court } = await openVenue(server);
  const player = await server.signUp("player");
  const body = bookingBody(court, { starts_at: fromToday(19, 3) });
  await expect(book(player, court, body)).rejects.toThrow("no_in_app_payment");
  expect(await book(player, court, { ...body, pay: "counter" })).toMatchObject({
    status: "pending",
  });
});

test("the local gateway's payments are declared as tests", async () => {
  const { guest } = await (await newDeployment()).serve({ PAYMENT_GATEWAY: "local" });
  expect(await guest.call(serverApi.info)).toMatchObject({ in_app_payment: "test" });
});

test("the operator's gateway hands the app a page, and vouches for its own callbacks", async () => {
  const PAYMENT_GATEWAY = await newModule(`export default {
    start: async (bookingId, amount, id) => ({ checkout_url: "https://pay.example/" + amount }),
    refund: async () => ({}),
    readCallback: async ({ headers, body }) =>
      headers.signature === "genuine" ? { payment_id: body, status: "succeeded" } : undefined,
  }`);
  const server = await (await newDeployment()).serve({ PAYMENT_GATEWAY });
  expect(await server.guest.call(serverApi.info)).toMatchObject({ in_app_payment: "real" });
  const { court } = await openVenue(server);
  const player = await server.signUp("player");
  const { id, payments } = await book(player, court, { starts_at: fromToday(19, 3) });
  expect(payments).toMatchObject([{ checkout_url: "https://pay.example/600" }]);

  async function statusAfterCallback(signature) {
    const callback = { method: "POST", headers: { signature }, body: payments[0].id };
    await fetch(`${server.url}/api/v1/payments/callback`, callback);
    return (await player.call(bookingsApi.get, { params: { id } })).status;
  }
  expect(await statusAfterCallback("forged")).toBe("pending");
  expect(await statusAfterCallback("genuine")).toBe("confirmed");
});

test("the demo refuses a live database", async () => {
  const { serve, settings } = await newDeployment();
  await serve();
  expect(await futsal(["demo"], settings)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining("made in live mode"),
  });
});
