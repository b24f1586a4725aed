import type { ClientFrames, Frame, ServerFrames } from "@futsal/core";
import { act } from "@testing-library/react-native";
import { bearer } from "@/api";
import { serverNow } from "@/lib/clock";

let current: MemoryWebSocket | undefined;

/** A WebSocket with no server behind it, which acknowledges what it is sent. */
export class MemoryWebSocket {
  static readonly OPEN = 1;
  readyState = 0;
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor(_url: string, protocols?: string[]) {
    current = this;
    memorySocket.handshakes.push(protocols);
    void Promise.resolve().then(() => {
      this.readyState = MemoryWebSocket.OPEN;
      this.onopen?.();
    });
  }

  send(text: string) {
    const frame: Frame<ClientFrames> = JSON.parse(text);
    memorySocket.sent.push(frame);
    if (memorySocket.acknowledges) void Promise.resolve(frame).then(acknowledge);
  }

  close() {
    this.readyState = 3;
  }
}

const deliver = <Type extends keyof ServerFrames>(type: Type, data: ServerFrames[Type]) =>
  current?.onmessage?.({ data: JSON.stringify({ type, data }) });

function acknowledge(frame: Frame<ClientFrames>) {
  if (frame.type === "ping") deliver("pong", {});
  if (frame.type === "message.send") {
    // In tests, a user's token is their id.
    const sender_id = bearer.getState().token;
    deliver("message.new", { ...frame.data, sender_id, sent_at: serverNow(), read_at: null });
  }
}

export const memorySocket = {
  sent: [] as Frame<ClientFrames>[],
  /** The subprotocols of each connection so far. */
  handshakes: [] as (string[] | undefined)[],
  /** Set to false for a link that has died without closing. */
  acknowledges: true,
  emit: <Type extends keyof ServerFrames>(type: Type, data: ServerFrames[Type]) =>
    act(() => deliver(type, data)),
  drop: (code = 1006) => act(() => current?.onclose?.({ code })),
  reset() {
    Object.assign(memorySocket, { sent: [], handshakes: [], acknowledges: true });
  },
};
