import { field } from "@futsal/core";
import { Command } from "commander";
import { listReported, removeReported, restoreReported } from "../../feed";
import { printRows, readAs, withPlatform } from "../operator";

const ROWS = 50;
const EXCERPT_LENGTH = 60;

const excerptOf = (text: string) =>
  text.length > EXCERPT_LENGTH ? `${text.slice(0, EXCERPT_LENGTH)}…` : text;

export const reportsCommand = new Command("reports").description(
  "review reported posts and comments",
);

reportsCommand
  .command("list", { isDefault: true })
  .description(`list the ${ROWS} most pressing: those hidden, then the most reported`)
  .option("--full", "show the whole of each text")
  .action(({ full }: { full?: true }) =>
    withPlatform(async ({ db }) => {
      const rows = await listReported(db, ROWS);
      if (full) return console.dir(rows);
      printRows(
        rows.map((row) => ({ ...row, body: excerptOf(row.body), reasons: excerptOf(row.reasons) })),
        "Nothing awaits review.",
      );
    }),
  );

reportsCommand
  .command("restore")
  .description("dismiss the reports, and show it again if they hid it")
  .argument("<id>", "a post or a comment", readAs(field.id))
  .action(async (id: string) => {
    await withPlatform((platform) => restoreReported(platform, id));
    console.log(`Restored ${id}.`);
  });

reportsCommand
  .command("remove")
  .description("delete it for everyone, for good")
  .argument("<id>", "a post or a comment", readAs(field.id))
  .action(async (id: string) => {
    await withPlatform((platform) => removeReported(platform, id));
    console.log(`Removed ${id}.`);
  });
