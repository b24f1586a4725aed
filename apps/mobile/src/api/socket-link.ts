import {
  API_PREFIX,
  type ClientFrames,
  type Frame,
  type ServerFrames,
  SIGNED_OUT_CLOSE_CODE,
  SOCKET_PATH,
} from "@futsal/core";
import { backoffMs } from "@/lib/backoff";
import { dropToken } from "./bearer";
import { absoluteUrl } from "./server-url";

const QUIET_MS = 20_000;
const ANSWER_MS = 10_000;

type LinkEvents = { onOpen: () => void; onFrame: (frame: Frame<ServerFrames>) => void };

/** One token's connection, which dials again whenever it closes or falls silent. */
export class SocketLink {
  private wire?: WebSocket;
  /** Only one thing is ever due: a ping, the deadline for an answer, or the next try. */
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;

  constructor(
    private readonly token: string | null,
    private readonly events: LinkEvents,
  ) {
    this.dial();
  }

  get isOpen() {
    return this.wire?.readyState === WebSocket.OPEN;
  }

  send<Type extends keyof ClientFrames>(type: Type, data: ClientFrames[Type]) {
    if (this.isOpen) this.wire?.send(JSON.stringify({ type, data }));
    return this.isOpen;
  }

  /** Skips what is left of the wait between two tries. */
  hurry() {
    if (!this.wire) this.dial();
  }

  close() {
    clearTimeout(this.timer);
    if (!this.wire) return;
    this.wire.onopen = this.wire.onmessage = this.wire.onclose = null;
    this.wire.close();
    this.wire = undefined;
  }

  private dial() {
    const url = absoluteUrl(API_PREFIX + SOCKET_PATH).replace(/^http/, "ws");
    this.wire = new WebSocket(url, this.token ? ["bearer", this.token] : undefined);
    this.expectAnswer();
    this.wire.onopen = () => {
      this.pingWhenQuiet();
      this.events.onOpen();
    };
    this.wire.onmessage = ({ data }) => {
      this.failures = 0;
      this.pingWhenQuiet();
      this.events.onFrame(JSON.parse(data));
    };
    this.wire.onclose = ({ code }) => {
      this.redial();
      if (code === SIGNED_OUT_CLOSE_CODE) dropToken(this.token);
    };
  }

  private redial() {
    this.close();
    this.after(backoffMs(this.failures++), () => this.dial());
  }

  private pingWhenQuiet() {
    this.after(QUIET_MS, () => {
      this.expectAnswer();
      this.send("ping", {});
    });
  }

  private expectAnswer() {
    this.after(ANSWER_MS, () => this.redial());
  }

  private after(delayMs: number, run: () => void) {
    clearTimeout(this.timer);
    this.timer = setTimeout(run, delayMs);
  }
}
