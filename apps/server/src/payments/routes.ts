import { field, paymentsApi } from "@futsal/core";
import { malformed, type Route, route } from "../platform";
import type { PaymentsContext } from "./context";
import type { CallbackRequest } from "./gateway";
import { ledgerTotals, listLedger } from "./ledger";
import { settleCharge } from "./settling";

const callbackRoute =
  (context: PaymentsContext): Route =>
  (api) =>
    api.register(async (scope) => {
      // A signature is over the bytes as sent, so the gateway gets the body unparsed.
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser("*", { parseAs: "string" }, (_, body, done) => done(null, body));

      scope.route<{ Querystring: CallbackRequest["query"]; Body?: string }>({
        method: ["GET", "POST"],
        url: "/payments/callback",
        schema: { hide: true },
        async handler({ headers, query, body = "" }) {
          const outcome = await context.gateway?.readCallback?.({ headers, query, body });
          if (!outcome || !field.id.safeParse(outcome.payment_id).success) {
            throw malformed({ body: "The gateway does not vouch for this callback" });
          }
          await settleCharge(context, outcome);
          return { data: null };
        },
      });
    });

export const paymentRoutes = (context: PaymentsContext) => [
  route(paymentsApi.ledger, ({ viewer, query }) => listLedger(context.db, viewer.id, query)),
  route(paymentsApi.totals, ({ viewer }) => ledgerTotals(context.db, viewer.id)),
  callbackRoute(context),
];
