import { randomUUID } from "node:crypto";
import { chatApi } from "@futsal/core";
import type { TestServer, TestUser } from "../../testing";

async function joined(user: TestUser, conversation_id: string) {
  const socket = await user.connect();
  const params = { id: conversation_id };
  const write = (body: string, id: string = randomUUID()) =>
    socket.send("message.send", { id, conversation_id, body });
  return {
    ...user,
    socket,
    write,
    /** Writes, and waits for the stored message to come back. */
    async say(body: string, id: string = randomUUID()) {
      write(body, id);
      let message = await socket.next("message.new");
      while (message.id !== id) message = await socket.next("message.new");
      return message;
    },
    conversation: () => user.call(chatApi.get, { params }),
    thread: async () => (await user.call(chatApi.messages, { params })).data,
  };
}

/** Two players in a conversation, each with an open socket. */
export async function startChatting(server: TestServer) {
  const asha = await server.signUp("player", { name: "Asha" });
  const bikash = await server.signUp("player", { name: "Bikash" });
  const { id } = await asha.call(chatApi.open, { body: { user_id: bikash.id } });
  return { id, asha: await joined(asha, id), bikash: await joined(bikash, id) };
}
