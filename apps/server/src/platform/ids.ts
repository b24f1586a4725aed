import { hash } from "node:crypto";
import { v7 } from "uuid";

/** Ids rise with time, which keeps indexes compact and breaks ties in the order of creation. */
export const newId = () => v7();

export const digestOf = (text: string) => hash("sha256", text, "base64url");
