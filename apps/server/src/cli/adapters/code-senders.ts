import { type Channel, channelOf, CHANNELS } from "@futsal/core";
import { createTransport } from "nodemailer";
import { CODE_LIFE_MINUTES, type CodeSender } from "../../auth";
import { isLoopback, type LiveSettings } from "../settings";

type Send = CodeSender["send"];

// Below the app's own 15 seconds, so that the user hears why.
const TIMEOUT_MS = 10_000;

const messageWith = (code: string) =>
  `${code} is your Futsal sign-in code. It lasts ${CODE_LIFE_MINUTES} minutes. Do not share it.`;

function byMail(url: string, from: string | undefined): Send {
  const server = new URL(url);
  // Given a URL, nodemailer takes options from its query alone.
  const defaults = {
    requireTLS: !isLoopback(server.hostname),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!server.searchParams.has(name)) server.searchParams.set(name, String(value));
  }
  const transport = createTransport(server.href);
  return async (to, code) => {
    const subject = "Your Futsal sign-in code";
    await transport.sendMail({ from, to, subject, text: messageWith(code) });
  };
}

function bySms(url: string, { SMS_FIELDS, SMS_FORMAT, SMS_AUTHORIZATION }: LiveSettings): Send {
  return async (to, code) => {
    const values: Record<string, string> = {
      to,
      national: to.replace("+977", ""),
      code,
      text: messageWith(code),
    };
    const fill = (template: string) =>
      template.replace(/\{(\w+)\}/g, (whole, name: string) => values[name] ?? whole);
    const fields = Object.fromEntries(
      [...new URLSearchParams(SMS_FIELDS)].map(([name, template]) => [name, fill(template)]),
    );
    const response = await fetch(url, {
      method: "POST",
      headers: {
        ...(SMS_FORMAT === "json" && { "content-type": "application/json" }),
        ...(SMS_AUTHORIZATION && { authorization: SMS_AUTHORIZATION }),
      },
      body: SMS_FORMAT === "json" ? JSON.stringify(fields) : new URLSearchParams(fields),
      redirect: "manual",
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`SMS_URL answered ${response.status}`);
  };
}

export function createCodeSender(settings: LiveSettings): CodeSender {
  const { SMTP_URL, MAIL_FROM, SMS_URL } = settings;
  const senders: Partial<Record<Channel, Send>> = {
    ...(SMS_URL && { sms: bySms(SMS_URL, settings) }),
    ...(SMTP_URL && { email: byMail(SMTP_URL, MAIL_FROM) }),
  };
  return {
    channels: CHANNELS.filter((channel) => senders[channel]),
    send: async (contact, code) => senders[channelOf(contact)]?.(contact, code),
  };
}
