import { commentsApi, imagesApi, postsApi } from "@futsal/core";
import sharp from "sharp";

export const write = (user, body = "Need a keeper tonight", more = {}) =>
  user.call(postsApi.create, { body: { body, ...more } });

export const on = ({ id }, body?) => ({ params: { id }, body });

export const comment = (user, post, body = "I can play") =>
  user.call(commentsApi.create, on(post, { body }));

export const feedOf = async (reader, query = {}) =>
  (await reader.call(postsApi.list, { query })).data.map(({ body }) => body);

export const commentsOf = async (reader, post) =>
  (await reader.call(commentsApi.list, on(post))).data.map(({ body }) => body);

export const players = (server, count) =>
  Promise.all(Array.from({ length: count }, () => server.signUp("player")));

export async function uploadPicture(user) {
  const create = { width: 60, height: 40, channels: 3, background: "green" } as const;
  const body = new FormData();
  body.append("file", new Blob([await sharp({ create }).png().toBuffer()]));
  return user.call(imagesApi.upload, { body });
}
