import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { shareFile, shareText } from "../share";
import { useShownToast } from "../toast";

const mockWrite = jest.fn();

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: jest.fn((folder, name) => ({ uri: `${folder}/${name}`, create() {}, write: mockWrite })),
}));

const picture = { name: "match.png", mimeType: "image/png", content: "AAAA", encoding: "base64" };

test("a file is written to the cache, and shared from there", async () => {
  await shareFile(picture);
  expect(mockWrite).toHaveBeenCalledWith("AAAA", { encoding: "base64" });
  expect(shareAsync).toHaveBeenCalledWith("file:///cache/match.png", { mimeType: "image/png" });
});

test.each([
  ["a file", shareAsync, () => shareFile(picture)],
  ["a text", jest.spyOn(Share, "share"), () => shareText("Futsal at 7")],
])("the user is told when %s cannot be shared", async (_, phone, share) => {
  useShownToast.setState(null, true);
  phone.mockRejectedValueOnce(new Error("No app takes it"));
  await share();
  expect(useShownToast.getState()).toMatchObject({ text1: "That couldn't be shared" });
});
