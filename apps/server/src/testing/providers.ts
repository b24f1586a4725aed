// Real servers on loopback, in place of the operator's providers of mail and texts.
import { once } from "node:events";
import { createServer, type IncomingHttpHeaders } from "node:http";
import type { AddressInfo, Server } from "node:net";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

type Received = { path: string; headers: IncomingHttpHeaders; body: string };

async function onLoopback(scheme: string, server: Server) {
  await once(server.listen(0, "127.0.0.1").unref(), "listening");
  const { port } = server.address() as AddressInfo;
  return { url: `${scheme}://127.0.0.1:${port}`, close: () => void server.close() };
}

/** Replies with what `answer` returns, as JSON, or with a 500 if it throws. */
export const startHttpProvider = (answer: (request: Received) => unknown) =>
  onLoopback(
    "http",
    createServer(async (request, response) => {
      try {
        const { url: path = "", headers } = request;
        response.end(JSON.stringify(await answer({ path, headers, body: await text(request) })));
      } catch (error) {
        response.writeHead(500).end(String(error));
      }
    }),
  );

/** Hands each mail to `receive`, and refuses it if that throws. */
export function startMailProvider(receive: (mail: { to: string[]; source: string }) => unknown) {
  const { server } = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      text(stream)
        .then((source) => receive({ to, source }))
        .then(() => done(), done);
    },
  });
  return onLoopback("smtp", server);
}

export const codeIn = (message: string) => /(\d{6}) is your/.exec(message)?.[1];

/** A provider of texts that keeps the last code sent to each number. */
export async function startTextInbox() {
  const codes = new Map<string, string>();
  const provider = await startHttpProvider(({ body }) => {
    const message = JSON.parse(body);
    codes.set(message.to, codeIn(message.text) ?? "");
  });
  return { ...provider, codes };
}
