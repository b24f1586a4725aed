import { links } from "@futsal/core";
import { router } from "expo-router";
import { absoluteUrl } from "@/api";
import { withSignIn } from "@/auth";
import { shareText } from "@/lib/share";

export const openComposer = () => withSignIn("write a post", () => router.navigate("/posts/new"));

export const openPost = (id: string) => router.navigate(links.post(id));

export const openPerson = (id: string) => router.navigate(links.person(id));

export const sharePost = (id: string) => void shareText(absoluteUrl(links.post(id)));
