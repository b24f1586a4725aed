import type { Page } from "@playwright/test";
import { expect, openVenue, type TestServer } from "../support";

export const IN_BHAISEPATI = {
  geolocation: { latitude: 27.652, longitude: 85.305 },
  permissions: ["geolocation"],
};

/** Three venues whose orders by name, by price and by distance from Bhaisepati all differ. */
export async function openTown(server: TestServer) {
  const himal = await openVenue(server, {
    venue: { name: "Himal Arena", area: "New Baneshwor", amenities: ["parking", "showers"] },
    court: { price_npr: 1500, peak_price_npr: 2000, peak_start: "18:00", peak_end: "21:00" },
  });
  const bypass = await openVenue(server, {
    venue: { name: "Bypass Ground", area: "Balaju", address: "Ring Road", lat: 27.734, lng: 85.3 },
    court: { price_npr: 1700 },
  });
  const summit = await openVenue(server, {
    venue: { name: "Summit Turf", area: "Bhaisepati", address: "Awas Road", lat: 27.65, lng: 85.3 },
    court: { price_npr: 2500, format: 7 },
  });
  return { himal, bypass, summit };
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

export const card = (page: Page, name: string) => page.getByRole("group", { name, exact: true });

/** The list recycles its rows, so their order on screen is not their order in the page. */
export function expectCards(page: Page, names: string[]) {
  const cards = page.getByRole("group").filter({ has: page.getByRole("link") });
  async function fromTheTop() {
    const placed = await cards.evaluateAll((all) =>
      all.map((each) => ({ name: each.ariaLabel, top: each.getBoundingClientRect().top })),
    );
    return placed.sort((a, b) => a.top - b.top).map(({ name }) => name);
  }
  return expect.poll(fromTheTop).toEqual(names);
}

export async function filterBy(page: Page, ...choices: string[]) {
  await button(page, "Filters").click();
  const sheet = page.getByRole("dialog", { name: "Filters" });
  for (const choice of choices) await sheet.getByLabel(choice, { exact: true }).click();
  await sheet.getByRole("button", { name: /^Show/ }).click();
}
