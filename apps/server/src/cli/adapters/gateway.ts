import path from "node:path";
import { pathToFileURL } from "node:url";
import type { Dependencies } from "../../app";
import { createLocalGateway, type PaymentGateway } from "../../payments";
import type { LiveSettings } from "../settings";

async function loadGateway(file: string): Promise<PaymentGateway> {
  const { default: gateway } = await import(pathToFileURL(path.resolve(file)).href).catch(
    (error: Error) => {
      throw new Error(`PAYMENT_GATEWAY: Could not load ${file}: ${error.message}`);
    },
  );
  const missing = ["start", "refund"].filter((name) => typeof gateway?.[name] !== "function");
  if (missing.length > 0) {
    throw new Error(
      `PAYMENT_GATEWAY: The default export of ${file} lacks ${missing.join(" and ")}`,
    );
  }
  return gateway;
}

export async function choosePayments({
  PAYMENT_GATEWAY,
  LOCAL_GATEWAY_FAIL_AMOUNT,
}: LiveSettings): Promise<Pick<Dependencies, "gateway" | "testPayments">> {
  if (!PAYMENT_GATEWAY) return {};
  if (PAYMENT_GATEWAY.toLowerCase() === "local") {
    return { gateway: createLocalGateway(LOCAL_GATEWAY_FAIL_AMOUNT), testPayments: true };
  }
  return { gateway: await loadGateway(PAYMENT_GATEWAY) };
}
