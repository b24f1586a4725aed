import { writeFile } from "node:fs/promises";
import { field, instantAt, type NepalDate } from "@futsal/core";
import { Command } from "commander";
import { stringify } from "csv-stringify/sync";
import { amountsOwedToVenues } from "../../payments";
import type { Platform } from "../../platform";
import { readAs, withPlatform } from "../operator";
import { helpFor, storageSettings } from "../settings";

type Options = { from: NepalDate; to: NepalDate; output?: string };

const COLUMNS = [
  "venue_id",
  "venue",
  "area",
  "owner",
  "owner_contact",
  "paid_online_npr",
  "refunded_online_npr",
  "owed_npr",
];

const forSpreadsheets = (rows: object[]) =>
  stringify(rows, {
    columns: COLUMNS,
    header: true,
    // Without the mark, Excel reads Devanagari as Latin.
    bom: true,
    record_delimiter: "windows",
    escape_formulas: true,
    cast: {
      // Some spreadsheets also split at semicolons, so text is always quoted.
      string: (text) => ({ value: text.replace(/\p{Cc}/gu, " "), quoted: true }),
      // A minus sign before a number starts no formula.
      number: (amount) => ({ value: String(amount), escape_formulas: false }),
    },
  });

async function writeStatement({ db }: Platform, { from, to, output }: Options) {
  if (to < from) throw new Error("--to comes before --from");
  const period = { starts_at: instantAt(from, 0), ends_at: instantAt(to, 24) };
  const csv = forSpreadsheets(await amountsOwedToVenues(db, period));
  if (output) await writeFile(output, csv, { flag: "wx" });
  else process.stdout.write(csv);
}

export const statementCommand = new Command("statement")
  .description("write what each venue is owed for a period, as CSV")
  .requiredOption(
    "--from <date>",
    "the first day, in Nepal, such as 2027-02-01",
    readAs(field.date),
  )
  .requiredOption("--to <date>", "the last day, which is included", readAs(field.date))
  .option("-o, --output <file>", "a new file to write, in place of standard output")
  .addHelpText("after", helpFor(storageSettings))
  .action((options: Options) => withPlatform((platform) => writeStatement(platform, options)));
