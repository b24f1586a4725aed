import websocket from "@fastify/websocket";
import { SOCKET_PATH } from "@futsal/core";
import type { FastifyInstance } from "fastify";
import type { WebSocket } from "ws";
import type { Route } from "../http/route";
import { attend, type FrameHandlers } from "./connection";
import type { Hub } from "./hub";

const MAX_FRAME_BYTES = 256 * 1024;
const HEARTBEAT_MS = 30_000;

export const acceptWebSockets = (server: FastifyInstance) =>
  server.register(websocket, {
    // These are the client's faults, such as a frame over the limit.
    errorHandler(error, socket, { log }) {
      log.info(`a socket was dropped: ${error.message}`);
      socket.terminate();
    },
    options: {
      maxPayload: MAX_FRAME_BYTES,
      // The other subprotocol on offer is the token, which must not be echoed.
      handleProtocols: (offered) => offered.has("bearer") && "bearer",
    },
  });

/** A phone that loses its signal never says goodbye. */
function dropWhenSilent(socket: WebSocket) {
  let answered = true;
  const heartbeat = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
  }, HEARTBEAT_MS);
  socket.on("pong", () => (answered = true));
  socket.on("close", () => clearInterval(heartbeat));
}

export const socketRoute =
  (hub: Hub, handlers: FrameHandlers): Route =>
  (api) =>
    api.get(SOCKET_PATH, { websocket: true, schema: { hide: true } }, (socket, request) => {
      dropWhenSilent(socket);
      attend(socket, request, hub, handlers);
    });
