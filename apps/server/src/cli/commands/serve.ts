import { Command } from "commander";
import { createLocalPushSender } from "../../notifications";
import { systemClock } from "../../platform/clock";
import { createCodeSender } from "../adapters/code-senders";
import { choosePayments } from "../adapters/gateway";
import { connectToPostgres } from "../adapters/storage";
import { createLog } from "../log";
import { runServer } from "../run-server";
import { helpFor, liveSettings, readSettings } from "../settings";

async function serve() {
  const settings = readSettings(liveSettings);
  const log = createLog(settings.LOG_LEVEL);
  await runServer(settings, {
    mode: "live",
    log,
    clock: systemClock,
    ...(await choosePayments(settings)),
    database: await connectToPostgres(settings.DATABASE_URL, log),
    codeSender: createCodeSender(settings),
    codesPerDay: settings.CODES_PER_DAY,
    pushSender: createLocalPushSender(log),
  });
}

export const serveCommand = new Command("serve")
  .description("run for real users, on PostgreSQL, with codes sent by e-mail or SMS")
  .addHelpText("after", helpFor(liveSettings))
  .action(serve);
