import type { ReactNode } from "react";
import { View } from "react-native";
import { errorMessage, isRefusal } from "@/api/request-error";
import { goBack } from "./back-button";
import { type BadgeTone, TINTS } from "./badge";
import { Button } from "./button";
import { Icon, type IconName } from "./icon";
import { FadeDown } from "./moving-parts";
import { Text } from "./text";

type EmptyCardProps = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: BadgeTone;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
};

export function EmptyCard({
  icon,
  title,
  message,
  tone = "action",
  action,
  children,
}: EmptyCardProps) {
  const tint = TINTS[tone];
  return (
    <FadeDown className="gap-4 rounded-card border border-dashed border-edge px-5 py-7">
      <View
        className={`h-14 w-14 items-center justify-center self-center rounded-full ${tint.box}`}
      >
        <Icon name={icon} size={26} tone={tint.tone} />
      </View>
      <View className="gap-1">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} size="small" className="min-w-36 self-center" />}
      {children}
    </FadeDown>
  );
}

export function DeadLinkCard({ reason = "Part of it may have been cut off when it was shared." }) {
  return (
    <EmptyCard
      icon="compass-outline"
      title="This link leads nowhere"
      message={reason}
      action={{ label: "Go back", onPress: goBack }}
    />
  );
}

type ErrorCardProps = { error: unknown; onRetry: () => void };

export function ErrorCard({ error, onRetry }: ErrorCardProps) {
  // Asking again cannot mend a malformed id, or bring back what is gone.
  if (isRefusal(error)) {
    if (Object.keys(error.fields ?? {}).some((name) => /(^|_)id$/.test(name)))
      return <DeadLinkCard />;
    if (error.code === "not_found") return <DeadLinkCard reason={error.message} />;
  }
  return (
    <View role="alert">
      <EmptyCard
        icon="alert-circle-outline"
        tone="danger"
        title="That didn't load"
        message={errorMessage(error)}
        action={{ label: "Retry", onPress: onRetry }}
      />
    </View>
  );
}
