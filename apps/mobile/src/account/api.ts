import { accountApi, type ProfileChange } from "@futsal/core";
import { router } from "expo-router";
import { call } from "@/api";
import { setUser, signOut } from "@/auth";
import { type LocalPicture, uploadPicture } from "@/images";

export const changeProfile = async (body: ProfileChange) =>
  setUser(await call(accountApi.update, { body }));

export const changePhoto = async (picture: LocalPicture | null) =>
  changeProfile({ avatar_url: picture && (await uploadPicture(picture)).url });

export async function signOutToWelcome() {
  await signOut();
  router.replace("/welcome");
}

export async function requestDeletion(expected_refund_npr: number) {
  await call(accountApi.requestDeletion, { body: { expected_refund_npr } });
  await signOutToWelcome();
}
