import { isIP } from "node:net";
import { field } from "@futsal/core";
import { z } from "zod";

export const isLoopback = (host: string) =>
  ["localhost", "::1", "[::1]"].includes(host) || (isIP(host) === 4 && host.startsWith("127."));

function travelsInTheClear(address: string) {
  const url = URL.parse(address);
  return url?.protocol === "http:" && !isLoopback(url.hostname);
}

const oneOf = <const Choice extends string>(...choices: Choice[]) =>
  z
    .string()
    .toLowerCase()
    .pipe(z.enum(choices, `Use ${choices.join(" or ")}`));

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `Give an address such as ${example}` });

const postgresUrl = address(/^postgres(ql)?$/, "postgres://user:password@host/database");

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

export const storageSettings = z.object({
  DATABASE_URL: postgresUrl.optional().describe("a PostgreSQL to use, not the embedded database"),
  DATA_DIR: z.string().default(".data").describe("the folder of the embedded database"),
});

const serverSettings = z.object({
  HOST: z
    .union([z.ipv6(), z.hostname()], "Give an IP address or a host name")
    .default("127.0.0.1")
    .describe("the address to listen on"),
  PORT: field.wholeNumber(0, 65_535).default(3333).describe("the port to listen on"),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/[\s,]+/))
    .refine(
      (list) => list.every((each) => proxy.safeParse(each).success),
      "List the proxies' addresses, such as 127.0.0.1,10.0.0.0/8",
    )
    .optional()
    .describe("proxies whose X-Forwarded-For is believed"),
  LOG_LEVEL: oneOf("debug", "info", "warn", "error", "silent")
    .default("info")
    .describe("debug, info, warn, error or silent"),
  LOCAL_GATEWAY_FAIL_AMOUNT: field
    .rupees()
    .optional()
    .describe("the local gateway fails a payment of exactly this amount"),
});
export type ServerSettings = z.output<typeof serverSettings>;

export const demoSettings = serverSettings.extend({
  ...storageSettings.shape,
  RATE_LIMITS: oneOf("on", "off").default("on").describe("off, for load runs"),
});

export const liveSettings = serverSettings
  .extend({
    DATABASE_URL: postgresUrl.describe("PostgreSQL 15 or newer; required"),
    SMTP_URL: address(/^smtps?$/, "smtps://user:password@host")
      .optional()
      .describe("the mail server that sends codes"),
    MAIL_FROM: z
      .string()
      .includes("@", "Give an e-mail address")
      .optional()
      .describe("the sender of those mails"),
    SMS_URL: address(/^https?$/, "https://host/send")
      .refine((url) => !travelsInTheClear(url), "Use https://")
      .optional()
      .describe("where a text is posted to be sent"),
    SMS_FIELDS: z
      .string()
      .regex(/\{(to|national)\}/, "Include {to} or {national}")
      .regex(/\{(text|code)\}/, "Include {text} or {code}")
      .default("to={to}&text={text}")
      .describe("the fields of that request"),
    SMS_FORMAT: oneOf("json", "form").default("json").describe("json or form"),
    SMS_AUTHORIZATION: z
      .string()
      .regex(/^[ -~]+$/, "Use plain ASCII on one line")
      .optional()
      .describe("its Authorization header"),
    CODES_PER_DAY: field
      .wholeNumber(1, 10_000_000)
      .default(5000)
      .describe("the most codes sent in a day by each channel"),
    PAYMENT_GATEWAY: z
      .string()
      .optional()
      .describe("your gateway's module, or `local` for test payments"),
    RATE_LIMITS: z.literal("on", "Only the demo can turn these off").optional(),
  })
  .refine((settings) => settings.SMTP_URL ?? settings.SMS_URL, {
    path: ["SMTP_URL or SMS_URL"],
    error: "Set at least one, so that sign-in codes can be sent",
    when: () => true,
  })
  .refine((settings) => !settings.SMTP_URL || settings.MAIL_FROM, {
    path: ["MAIL_FROM"],
    error: "Give the address that codes are sent from",
    when: () => true,
  });
export type LiveSettings = z.output<typeof liveSettings>;

/** Names every wrong setting, but never its value, which may hold a password. */
export function readSettings<Settings>(schema: z.ZodType<Settings>, env = process.env) {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (!error) return data;
  const problems = error.issues.map(({ path, message }) => `  ${path.join()}: ${message}`);
  throw new Error(["Check these settings.", ...problems].join("\n"));
}

/** The part of a command's help that lists its settings. */
export function helpFor(schema: z.ZodObject<Record<string, z.ZodType>>) {
  const lines = Object.entries(schema.shape).flatMap(([name, setting]) => {
    const fallback = setting.safeParse(undefined).data;
    const note = fallback === undefined ? "" : ` (default: ${fallback})`;
    return setting.description ? `  ${name.padEnd(27)}${setting.description}${note}` : [];
  });
  return ["\nSettings, from the environment:", ...lines].join("\n");
}
