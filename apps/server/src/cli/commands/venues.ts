import { countLabel, field } from "@futsal/core";
import { Command } from "commander";
import { contextOf } from "../../app";
import { cancelAllAtVenue } from "../../bookings";
import { createLocalPushSender } from "../../notifications";
import { type Platform, Refusal } from "../../platform";
import { barVenue, listAllVenues, relistVenue } from "../../venues";
import { printRows, readAs, withPlatform } from "../operator";
import { helpFor, storageSettings } from "../settings";

async function list({ db }: Platform) {
  const rows = (await listAllVenues(db)).map(({ active, barred, ...venue }) => ({
    ...venue,
    state: active ? "listed" : `unlisted by ${barred ? "you" : "its owner"}`,
  }));
  printRows(rows, "There are no venues.");
}

async function unlist(platform: Platform, id: string, { cancelBookings = false }) {
  await barVenue(platform, id, { despiteBookings: cancelBookings }).catch((error) => {
    const isBooked = error instanceof Refusal && error.code === "has_bookings";
    throw isBooked ? new Error(`${error.message}, or add --cancel-bookings`) : error;
  });
  // With no gateway here, the refunds are stored and a server's sweep sends them.
  const log = platform.log.child({}, { level: "error" });
  const context = contextOf({ ...platform, log }, { pushSender: createLocalPushSender(log) });
  const cancelled = await cancelAllAtVenue(context, id, "venue_unlisted");
  console.log(`Unlisted, with ${countLabel(cancelled, "booking")} cancelled.`);
}

async function relist(platform: Platform, id: string) {
  await relistVenue(platform, id);
  console.log("Listed again.");
}

export const venuesCommand = new Command("venues")
  .description("list the venues, or take one off the marketplace")
  .addHelpText("after", helpFor(storageSettings));

venuesCommand
  .command("list", { isDefault: true })
  .description("show every venue with its id")
  .action(() => withPlatform(list));

venuesCommand
  .command("unlist")
  .description("hide a venue and stop its bookings; its owner cannot undo this")
  .argument("<id>", "the venue's id", readAs(field.id))
  .option("--cancel-bookings", "cancel its future bookings, with full refunds")
  .action((id, options) => withPlatform((platform) => unlist(platform, id, options)));

venuesCommand
  .command("relist")
  .description("list a venue that you unlisted")
  .argument("<id>", "the venue's id", readAs(field.id))
  .action((id) => withPlatform((platform) => relist(platform, id)));
