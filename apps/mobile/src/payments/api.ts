import { paymentsApi } from "@futsal/core";
import { keptOffline, pagesFor, queryFor, refresh } from "@/api";

export const ledgerQuery = { ...pagesFor(paymentsApi.ledger), ...keptOffline };

export const ledgerTotalsQuery = { ...queryFor(paymentsApi.totals), ...keptOffline };

export function refreshLedger() {
  refresh(paymentsApi.ledger);
  refresh(paymentsApi.totals);
}
