import type { ReactNode } from "react";
import { View } from "react-native";
import { errorMessage } from "@/api/request-error";
import { Text } from "./text";

type FieldErrorProps = { message?: string };

export function FieldError({ message }: FieldErrorProps) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="small" weight="semibold" tone="danger">
      {message}
    </Text>
  );
}

type RequestFailureProps = { error: unknown };

/** Why a request failed, if it did. */
export function RequestFailure({ error }: RequestFailureProps) {
  return <FieldError message={error ? errorMessage(error) : undefined} />;
}

export type FieldProps = { label: string; error?: string; hint?: string; className?: string };

/** A control with its label above it, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  className = "",
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="small" weight="semibold">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
