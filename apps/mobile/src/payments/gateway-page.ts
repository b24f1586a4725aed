import type { Payment } from "@futsal/core";
import { Linking } from "react-native";
import { toast } from "@/lib/toast";

/** Some gateways take the money on a page of their own, and tell the server how it went. */
export function openGatewayPage(payment: Payment | undefined) {
  if (payment?.status !== "initiated" || !payment.checkout_url) return;
  Linking.openURL(payment.checkout_url).catch(() =>
    toast.error("The payment page didn't open", "Check that this phone has a browser."),
  );
}
