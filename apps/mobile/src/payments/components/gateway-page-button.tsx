import type { Payment } from "@futsal/core";
import { Button } from "@/components/ui";
import { openGatewayPage } from "../gateway-page";

type GatewayPageButtonProps = { awaited: Payment | undefined };

export function GatewayPageButton({ awaited }: GatewayPageButtonProps) {
  if (!awaited?.checkout_url) return null;
  return (
    <Button
      icon="open-outline"
      label="Open the payment page"
      onPress={() => openGatewayPage(awaited)}
    />
  );
}
