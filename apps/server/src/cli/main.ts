#!/usr/bin/env node
import { Command } from "commander";
import { description, version } from "../../../../package.json";
import { demoCommand } from "./commands/demo";
import { reportsCommand } from "./commands/reports";
import { serveCommand } from "./commands/serve";
import { usersCommand } from "./commands/users";
import { refundsCommand } from "./commands/refunds";
import { statementCommand } from "./commands/statement";
import { venuesCommand } from "./commands/venues";

const program = new Command("futsal")
  .description(description)
  .version(version)
  .addCommand(demoCommand)
  .addCommand(serveCommand)
  .addCommand(reportsCommand)
  .addCommand(usersCommand)
  .addCommand(venuesCommand)
  .addCommand(refundsCommand)
  .addCommand(statementCommand);

try {
  await program.parseAsync();
} catch (error) {
  const isPlain = error instanceof Error && process.env.LOG_LEVEL !== "debug";
  console.error("futsal:", isPlain ? error.message : error);
  process.exit(1);
}
