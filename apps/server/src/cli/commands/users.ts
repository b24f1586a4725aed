import { field } from "@futsal/core";
import { Argument, Command } from "commander";
import { z } from "zod";
import { listSuspended, setSuspended } from "../../auth";
import type { Platform } from "../../platform";
import { printRows, readAs, withPlatform } from "../operator";

const user = new Argument("<user>", "an id, a phone number or an e-mail address").argParser(
  readAs(z.union([field.contact, field.id], "Enter an id, a phone number or an e-mail address")),
);

async function suspend(platform: Platform, who: string) {
  const { role } = await setSuspended(platform, who, true);
  console.log(`Suspended ${who}.`);
  if (role === "owner")
    console.log("Their venues take bookings until you `futsal venues unlist` them.");
}

export const usersCommand = new Command("users").description("suspend and restore accounts");

usersCommand
  .command("list", { isDefault: true })
  .description("list the suspended accounts")
  .action(() =>
    withPlatform(async ({ db }) => printRows(await listSuspended(db), "Nobody is suspended.")),
  );

usersCommand
  .command("suspend")
  .description("sign a user out, keep them out, and hide their posts and comments")
  .addArgument(user)
  .action((who: string) => withPlatform((platform) => suspend(platform, who)));

usersCommand
  .command("restore")
  .description("end a suspension")
  .addArgument(user)
  .action(async (who: string) => {
    await withPlatform((platform) => setSuspended(platform, who, false));
    console.log(`Restored ${who}.`);
  });
