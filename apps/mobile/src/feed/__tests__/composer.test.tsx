import { imagesApi, postsApi } from "@futsal/core";
import { beforeEach, expect, jest, test } from "@jest/globals";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { page, refusal, renderInApp, server, signInAs } from "@/testing";
import { ComposerScreen, FeedScreen } from "..";
import { aPost, press } from "./fixtures";

const SHRUNK_URI = "file:///cache/shrunk.webp";
const PHOTO = {
  canceled: false,
  assets: [{ uri: "file:///dcim/1.heic", width: 3000, height: 4000 }],
};
const mockResize = jest.fn();

jest.mock("expo-file-system", () => ({ File: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => {
  const release = () => undefined;
  const saveAsync = async ({ format }) => ({ uri: `file:///cache/shrunk.${format}` });
  const renderAsync = async () => ({ width: 1200, height: 1600, saveAsync, release });
  return {
    SaveFormat: { WEBP: "webp" },
    ImageManipulator: { manipulate: () => ({ resize: mockResize, renderAsync, release }) },
  };
});

beforeEach(async () => {
  signInAs();
  jest.mocked(File).mockReturnValue({ exists: true });
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(PHOTO);
  server.answer(postsApi.list, page([]));
  server.answer(imagesApi.upload, () => ({
    url: `/upload-${server.callsTo(imagesApi.upload).length}`,
  }));
  server.answer(postsApi.create, aPost("stored"));
  renderInApp(
    <>
      <FeedScreen />
      <ComposerScreen />
    </>,
  );
  await screen.findByText("No posts yet");
  fireEvent.changeText(screen.getByLabelText("Your post"), "Last night");
});

async function postWithPhoto() {
  await press("Add photo");
  await screen.findByRole("button", { name: "Remove photo" });
  await press("Post");
}

test("a picked photo is shrunk, uploaded from its file and posted", async () => {
  await postWithPhoto();
  await screen.findByText("Post stored");

  expect(mockResize).toHaveBeenCalledWith({ height: 1600 });
  expect(server.callsTo(imagesApi.upload)[0].body.getParts()).toMatchObject([
    { fieldName: "file", uri: SHRUNK_URI, headers: { "content-type": "image/webp" } },
  ]);
  expect(server.callsTo(postsApi.create)).toMatchObject([
    { body: { body: "Last night", image_url: "/upload-1" }, key: expect.any(String) },
  ]);
});

test("the camera opens only with permission, and says where to give it", async () => {
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue(PHOTO);
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
  await press("Camera");
  await screen.findByText("Tap to allow it in Settings.");
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();

  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  await press("Camera");
  expect(await screen.findByRole("button", { name: "Remove photo" })).toBeOnTheScreen();
});

test("a post whose photo has left the phone fails, and goes back to the composer", async () => {
  jest.mocked(File).mockReturnValue({ exists: false });
  await postWithPhoto();
  await screen.findByText(/no longer on this phone/);

  await press("Edit");
  expect(screen.getByLabelText("Your post")).toHaveDisplayValue("Last night");
  await waitFor(() => expect(screen.queryByText(/Not sent/)).toBeNull());
});

test("a post over the limit says why, and a late retry uploads its swept photo again", async () => {
  server.answer(postsApi.create, () => Promise.reject(refusal(429, "too_fast", "Try again later")));
  await postWithPhoto();
  await screen.findByText("Not sent. Try again later");

  server.answer(postsApi.create, ({ body }) => {
    if (body.image_url === "/upload-1") throw refusal(422, "unknown_image", "Upload it again");
    return aPost("stored");
  });
  await press("Retry");
  await screen.findByText("Post stored");

  const tries = server.callsTo(postsApi.create);
  expect(tries.map(({ body }) => body.image_url)).toEqual(["/upload-1", "/upload-1", "/upload-2"]);
  expect(new Set(tries.map(({ key }) => key)).size).toBe(1);
});

test("a double tap posts once", async () => {
  const button = screen.getByRole("button", { name: "Post" });
  await act(async () => [button, button].forEach((each) => fireEvent.press(each)));
  await screen.findByText("Post stored");
  await waitFor(() => expect(screen.queryByText("Sending…")).toBeNull());
  expect(server.callsTo(postsApi.create)).toHaveLength(1);
});
