import { countLabel, field } from "@futsal/core";
import { Command } from "commander";
import { hastenRefunds, listUnfinishedRefunds, settleRefundByHand } from "../../payments";
import type { Platform } from "../../platform";
import { printRows, readAs, withPlatform } from "../operator";
import { helpFor, storageSettings } from "../settings";

async function list({ db }: Platform) {
  printRows(await listUnfinishedRefunds(db), "No refund is waiting on the gateway.");
}

async function retry(platform: Platform) {
  const count = await hastenRefunds(platform);
  console.log(`A running server will try ${countLabel(count, "refund")} again within seconds.`);
}

async function settle(platform: Platform, id: string, reference: string) {
  await settleRefundByHand(platform, id, reference);
  console.log("Recorded as returned. The gateway will not be asked again.");
}

export const refundsCommand = new Command("refunds")
  .description("list, retry or settle the refunds that the gateway has not made")
  .addHelpText("after", helpFor(storageSettings));

refundsCommand
  .command("list", { isDefault: true })
  .description("show them, oldest first")
  .action(() => withPlatform(list));

refundsCommand
  .command("retry")
  .description("try them all now, without waiting for their next turn")
  .action(() => withPlatform(retry));

refundsCommand
  .command("settle")
  .description("record that you return one in another way")
  .argument("<id>", "the refund's id", readAs(field.id))
  .argument("<reference>", "your own reference for the transfer", readAs(field.line(200)))
  .action((id, reference) => withPlatform((platform) => settle(platform, id, reference)));
