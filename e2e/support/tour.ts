import { bookingsApi, chatApi, links, matchesApi, postsApi } from "@futsal/core";
import type { Page } from "@playwright/test";
import { pino } from "pino";
import { addSampleData, SAMPLE_ACCOUNTS } from "../../apps/server/src/demo";
import { nth } from "../../apps/server/src/demo/sample";
import type { TestServer } from "../../apps/server/src/testing";

type Name = string | RegExp;

/** A screen or sheet: the link that opens it, what to tap there, and a text that it then shows. */
export type Stop = { path: string; taps?: Name[]; shows: Name };

const first = <Item>({ data }: { data: Item[] }) => nth(data, 0);

/** Fills the server with the sample data, and lists every screen and main sheet by who sees it. */
export async function planTour(server: TestServer) {
  await addSampleData({ database: server, clock: server, log: pino({ level: "error" }) });
  const accounts = await Promise.all(
    SAMPLE_ACCOUNTS.map(({ role, contact }) => server.signUp(role, { contact })),
  );
  const [player, owner] = [nth(accounts, 0), nth(accounts, 1)];
  const game = first(await player.call(bookingsApi.list, { query: { when: "upcoming" } }));
  const match = first(await player.call(matchesApi.list));
  const post = first(await player.call(postsApi.list));
  const conversation = first(await player.call(chatApi.inbox));
  const { slot } = (await player.call(bookingsApi.usual))!;
  const { venue_id } = game;

  const venue = links.venue(venue_id);
  const booking = links.booking(game.id);
  const checkout = links.checkout({ venue_id, ...slot });
  const manage = `/manage/${venue_id}`;
  const court = `${manage}/court?id=${game.court_id}`;
  const author = post.author.display_name;

  const stops = {
    guest: {
      signIn: { path: "/sign-in", shows: "Sample player" },
      search: { path: "/search", shows: /\d venues/ },
      filters: { path: "/", taps: ["Filters"], shows: "Parking" },
      map: { path: "/", taps: ["Map"], shows: /hourly prices/ },
      about: { path: venue, taps: ["About"], shows: "Amenities" },
      refunds: { path: venue, taps: ["Refunds"], shows: /deposit/ },
      post: { path: links.post(post.id), shows: author },
      person: { path: `/people/${post.author.id}`, shows: author },
      matches: { path: "/matches", shows: /spots left/ },
      signedInOnly: { path: booking, shows: "Sign in" },
      missing: { path: "/no-such-page", shows: "Go back" },
    },
    player: {
      home: { path: "/", shows: "from" },
      venue: { path: venue, shows: "Peak" },
      checkout: { path: checkout, shows: /^Pay NPR/ },
      payment: { path: checkout, taps: [/^Pay NPR/], shows: "Confirm" },
      bookings: { path: "/bookings", shows: "Confirmed" },
      ledger: { path: "/bookings", taps: ["Payments"], shows: /Refund/ },
      booking: { path: booking, shows: "Timeline" },
      cancel: { path: booking, taps: [/^Cancel booking/], shows: "The venue keeps" },
      move: { path: `${booking}/move`, shows: "Yours" },
      repeat: { path: `${booking}/repeat`, shows: /NPR/ },
      newMatch: { path: `/matches/new?booking_id=${game.id}`, shows: "Competitive" },
      match: { path: links.match(match.id), shows: /^Join/ },
      feed: { path: "/feed", shows: author },
      composer: { path: "/posts/new", shows: "Add photo" },
      hourPicker: { path: `/posts/hour?venue_id=${venue_id}`, shows: "Peak" },
      inbox: { path: "/inbox", shows: owner.display_name },
      thread: { path: links.conversation(conversation.id), shows: /\d:\d\d [ap]m/ },
      profile: { path: "/profile", shows: "Sign out" },
      brokenLink: { path: links.booking("cut-short"), shows: "Go back" },
      blocked: { path: "/blocked", shows: /blocked/i },
    },
    owner: {
      dashboard: { path: "/dashboard", shows: "Free" },
      pending: { path: "/dashboard", taps: [/^Pending/], shows: "Confirm" },
      walkIn: { path: "/dashboard", taps: [/, Free, /], shows: "Cash collected" },
      counter: { path: booking, shows: "Timeline" },
      venueHub: { path: manage, shows: "Add a court" },
      venueEditor: { path: `${manage}/edit`, shows: "Venue name" },
      courtEditor: { path: court, shows: "Court name" },
      block: { path: court, taps: ["Block hours or dates"], shows: "Reason (optional)" },
    },
  } satisfies Record<string, Record<string, Stop>>;

  return { stops, visitors: { guest: "guest", player, owner } as const };
}

export async function visit(page: Page, { path, taps = [], shows }: Stop) {
  await page.goto(path);
  for (const name of taps) {
    const named = { name, exact: true };
    await page.getByRole("button", named).or(page.getByRole("tab", named)).first().click();
  }
  await page.getByText(shows, { exact: true }).filter({ visible: true }).first().waitFor();
}
