import { expect, test } from "vitest";
import { futsal } from "../../testing/command";
import { choosePayments } from "../adapters/gateway";
import { demoSettings, liveSettings, readSettings } from "../settings";
import { newModule } from "./deployment";

const LIVE = { DATABASE_URL: "postgres://db.example/futsal", SMS_URL: "https://sms.example/send" };

test("the demo needs no settings, and listens on loopback", () => {
  expect(readSettings(demoSettings, { HOST: "", PORT: " " })).toMatchObject({
    HOST: "127.0.0.1",
    PORT: 3333,
    RATE_LIMITS: "on",
  });
});

test("settings are read as people type them", () => {
  const typed = {
    PORT: " 8080\n",
    RATE_LIMITS: "OFF",
    LOCAL_GATEWAY_FAIL_AMOUNT: "1,500",
    TRUST_PROXY: "::1, 10.0.0.0/8",
  };
  expect(readSettings(demoSettings, typed)).toMatchObject({
    PORT: 8080,
    RATE_LIMITS: "off",
    LOCAL_GATEWAY_FAIL_AMOUNT: 1500,
    TRUST_PROXY: ["::1", "10.0.0.0/8"],
  });
});

test.each([
  ["DATABASE_URL", { DATABASE_URL: undefined }],
  ["DATABASE_URL", { DATABASE_URL: "mysql://db.example/futsal" }],
  ["SMTP_URL or SMS_URL", { SMS_URL: undefined }],
  ["SMS_URL", { SMS_URL: "http://sms.example/send" }],
  ["SMS_URL", { SMS_URL: "http://127.0.0.1.example/send" }],
  ["SMS_FIELDS", { SMS_FIELDS: "to={to}" }],
  ["MAIL_FROM", { SMTP_URL: "smtps://mail.example" }],
  ["RATE_LIMITS", { RATE_LIMITS: "off" }],
  ["TRUST_PROXY", { TRUST_PROXY: "true" }],
  ["PORT", { PORT: "70000" }],
  ["HOST", { HOST: "http://futsal.example" }],
])("live mode names %s when given %j", (name, changes) => {
  expect(() => readSettings(liveSettings, { ...LIVE, ...changes })).toThrow(`  ${name}: `);
});

test("a refused start names every wrong setting and shows no password", async () => {
  const { code, stderr } = await futsal(["serve"], {
    PORT: "eighty",
    DATABASE_URL: "mysql://futsal:hunter2@db.example",
  });
  expect(code).toBe(1);
  expect(stderr).toMatch(/PORT.*DATABASE_URL.*SMTP_URL or SMS_URL/s);
  expect(stderr).not.toMatch(/hunter2|\n +at /);
});

test.each([
  ["export default { start() {} }", "lacks refund"],
  ["throw new Error('KEY is not set')", "KEY is not set"],
])("the gateway module `%s` stops the start", async (source, reason) => {
  const PAYMENT_GATEWAY = await newModule(source);
  await expect(choosePayments({ PAYMENT_GATEWAY })).rejects.toThrow(
    new RegExp(`^PAYMENT_GATEWAY: .*${reason}`),
  );
});

test("the help explains each command and its settings", async () => {
  const { stdout } = await futsal(["--help"]);
  for (const command of ["demo", "serve", "venues", "refunds", "statement"]) {
    expect(stdout).toMatch(new RegExp(`^  ${command} .* \\w+`, "m"));
  }
  expect((await futsal(["serve", "--help"])).stdout).toMatch(/PORT .*default: 3333/);
});
