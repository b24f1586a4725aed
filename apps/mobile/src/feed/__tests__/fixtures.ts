import { act, fireEvent, screen } from "@testing-library/react-native";

export async function press(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

export const aPost = (id, differences = {}) => ({
  id,
  author_id: "bikash",
  author: { id: "bikash", display_name: "Bikash Rai", avatar_url: null },
  author_venue: null,
  body: `Post ${id}`,
  kind: null,
  area: null,
  image_url: null,
  picture: null,
  venue: null,
  slot: null,
  match: null,
  liked: false,
  like_count: 0,
  comment_count: 0,
  reported_count: 0,
  created_at: "2027-01-01T00:00:00.000Z",
  ...differences,
});
