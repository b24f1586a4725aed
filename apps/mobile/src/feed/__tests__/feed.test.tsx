import { postsApi } from "@futsal/core";
import { expect, test } from "@jest/globals";
import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { queryClient } from "@/api";
import { memorySocket, noAnswer, page, renderInApp, server, signInAs } from "@/testing";
import { FeedScreen, useLivePosts } from "..";
import { aPost, press } from "./fixtures";

function LiveFeed() {
  useLivePosts();
  return <FeedScreen />;
}

const shown = () =>
  screen
    .queryAllByText(/^Post \w+$/)
    .map((text) => text.children[0])
    .sort();

test("a new post waits behind the pill, and a deleted one goes at once", async () => {
  server.answer(postsApi.list, page([aPost("b"), aPost("a")]));
  renderInApp(<LiveFeed />);
  await screen.findByText("Post a");

  server.answer(postsApi.list, page([aPost("c"), aPost("a")]));
  memorySocket.emit("post.deleted", { post_id: "b" });
  memorySocket.emit("post.new", { post_id: "c" });
  await screen.findByText("New posts");
  expect(shown()).toEqual(["Post a"]);

  await press("New posts");
  await waitFor(() => expect(shown()).toEqual(["Post a", "Post c"]));
});

test("a page that was already on its way does not bring a deleted post back", async () => {
  server.answer(postsApi.list, page([aPost("b")]));
  renderInApp(<LiveFeed />);
  await screen.findByText("Post b");
  let arrive;
  const slowPage = new Promise((resolve) => (arrive = resolve));
  server.answer(postsApi.list, () => slowPage);
  act(() => void queryClient.invalidateQueries());

  memorySocket.emit("post.deleted", { post_id: "b" });
  arrive(page([aPost("b"), aPost("a")]));

  await screen.findByText("Post a");
  expect(shown()).toEqual(["Post a"]);
});

test("a like shows before the server answers, then takes the server's count", async () => {
  signInAs();
  let answer;
  const slowAnswer = new Promise((resolve) => (answer = resolve));
  server.answer(postsApi.list, page([aPost("a", { like_count: 2 })]));
  server.answer(postsApi.like, () => slowAnswer);
  renderInApp(<LiveFeed />);

  await press("Like, 2 likes");
  expect(await screen.findByRole("button", { name: "Unlike, 3 likes" })).toBeOnTheScreen();
  answer({ liked: true, like_count: 7 });
  expect(await screen.findByRole("button", { name: "Unlike, 7 likes" })).toBeOnTheScreen();
});

test("a deletion that gets no answer says so and keeps the post", async () => {
  const { id, display_name } = signInAs();
  server.answer(postsApi.list, page([aPost("a", { author: { id, display_name } })]));
  server.answer(postsApi.remove, () => Promise.reject(noAnswer()));
  renderInApp(<LiveFeed />);

  await press("Options for this post");
  await press("Delete post");
  await press("Delete");
  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(shown()).toEqual(["Post a"]);
});

test("a guest who likes a post is asked to sign in", async () => {
  server.answer(postsApi.list, page([aPost("a")]));
  renderInApp(<LiveFeed />);
  await press("Like, 0 likes");
  expect(router.navigate).toHaveBeenCalledWith("/sign-in");
});
