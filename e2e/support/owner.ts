import { expect, type Page } from "@playwright/test";

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

export const box = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });

async function dragPin(page: Page) {
  const pin = page.getByRole("img", { name: "Your venue" });
  await pin.hover();
  const { x, y } = (await pin.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 110, y + 70, { steps: 8 });
  await page.mouse.up();
}

/** From a new owner's Dashboard, through the editors and back. The pin goes to the south-east. */
export async function createVenue(page: Page, courtNames: string[]) {
  await button(page, "Create your venue").click();
  await box(page, "Venue name").fill("Gorkha Goal");
  await box(page, "Address").fill("Ring Road, Kathmandu");
  await box(page, "Area").fill("Balaju");
  await dragPin(page);
  await button(page, "Save").click();

  for (const name of courtNames) {
    await button(page, "Add a court").click();
    await box(page, "Court name").fill(name);
    await box(page, "Price per hour").fill("Rs 1,500");
    await button(page, "Save").click();
    await expect(button(page, new RegExp(`^${name} 5-a-side`))).toBeVisible();
  }
  await button(page, "Back").click();
}
