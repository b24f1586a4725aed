import { z } from "zod";
import { endpoint } from "./endpoint";

export const picture = z.object({
  url: z.string().describe("The full size, relative to the server"),
  width: z.int(),
  height: z.int(),
  thumbhash: z.string().describe("A blurred placeholder, in base64"),
});
export type Picture = z.output<typeof picture>;

export const uploadedImageUrl = z
  .string()
  .regex(
    /^\/api\/v1\/images\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
    "Use the address of a picture that you uploaded",
  );

/** The same picture, small enough for a list. */
export const listSizeUrl = (url: string) => `${url}?size=list`;

export const imagesApi = {
  upload: endpoint({
    method: "POST",
    path: "/images",
    summary: "Store a picture, sent as the multipart field `file`",
    access: "user",
    data: picture,
    idempotent: true,
  }),
};
