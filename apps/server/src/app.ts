import { serverApi, type ServerInfo } from "@futsal/core";
import type { Logger } from "pino";
import { accountFeature } from "./account";
import { authFeature, type CodeSender, identify } from "./auth";
import { applyCharge, type BookingsContext, bookingsFeature } from "./bookings";
import { chatFeature } from "./chat";
import { feedFeature } from "./feed";
import { imagesFeature } from "./images";
import { applyShare, endMatchOf, matchesFeature } from "./matches";
import { notificationsFeature, type PushSender } from "./notifications";
import { ownerFeature } from "./owner";
import { type PaymentGateway, paymentsFeature } from "./payments";
import { type Feature, type Platform, route } from "./platform";
import type { Clock } from "./platform/clock";
import type { Database } from "./platform/database/database";
import { claimForMode, migrate, readInstallation } from "./platform/database/migrate";
import { assemble } from "./platform/assemble";
import { venuesFeature } from "./venues";
import { searchFeature } from "./search";

export type Dependencies = {
  mode: ServerInfo["mode"];
  database: Database;
  clock: Clock;
  log: Logger;
  codeSender: CodeSender;
  pushSender: PushSender;
  /** Without one, nothing can be paid in the app. */
  gateway?: PaymentGateway;
  /** The gateway moves no real money, and the app says so. */
  testPayments?: boolean;
  sampleAccounts?: ServerInfo["sample_accounts"];
  rateLimits?: boolean;
  codesPerDay?: number;
  /** The folder of the app's web build. */
  webRoot?: string;
  /** Addresses of the proxies whose X-Forwarded-For is believed. */
  trustProxy?: string[];
};

function infoOf(dependencies: Dependencies): ServerInfo {
  const { mode, codeSender, gateway, testPayments, sampleAccounts = [] } = dependencies;
  return {
    mode,
    sign_in_channels: [...codeSender.channels],
    in_app_payment: !gateway ? "none" : testPayments ? "test" : "real",
    sample_accounts: sampleAccounts,
  };
}

/** Where an earlier feature sets off a later one, the later one's handler is passed in here. */
export function contextOf(
  platform: Platform,
  { pushSender, gateway }: Pick<Dependencies, "pushSender" | "gateway">,
) {
  const context: BookingsContext = {
    ...platform,
    pushSender,
    gateway,
    onCharged: (tx, charge) =>
      charge.match_id
        ? applyShare(context, tx, charge.match_id, charge)
        : applyCharge(context, tx, charge),
    onBookingEnded: (tx, booking) => endMatchOf(context, tx, booking),
  };
  return context;
}

function featuresOf(platform: Platform, dependencies: Dependencies): Feature[] {
  const { codeSender, codesPerDay = 5000 } = dependencies;
  const info = infoOf(dependencies);
  const context = contextOf(platform, dependencies);

  return [
    {
      routes: [
        route(serverApi.health, () => readInstallation(platform.db)),
        route(serverApi.info, async () => info),
      ],
    },
    authFeature({
      ...platform,
      codeSender,
      codesPerDay,
      revealCodes: info.mode === "demo",
      uncappedContacts: info.sample_accounts.map(({ contact }) => contact),
    }),
    imagesFeature(platform),
    notificationsFeature(context),
    paymentsFeature(context),
    venuesFeature(context),
    bookingsFeature(context),
    searchFeature(platform),
    chatFeature(context),
    matchesFeature(context),
    feedFeature(context),
    accountFeature(context),
    ownerFeature(platform),
  ];
}

/** Builds the server on a migrated database. The caller listens, sweeps and closes the database. */
export async function createApp(dependencies: Dependencies) {
  const { mode, database, clock, log, rateLimits = true, webRoot, trustProxy } = dependencies;
  const { db } = database;
  await migrate(db);
  await claimForMode(db, mode);

  const platform = { db, clock, log, rateLimits };
  return assemble(platform, database, featuresOf(platform, dependencies), {
    identify: (token) => identify(db, token),
    webRoot,
    trustProxy,
  });
}
