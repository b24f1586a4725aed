import type { IconName } from "./icon";

export type Choice<Value> = { value: Value; label: string; icon?: IconName };

export type ChoiceProps<Value> = {
  options: readonly Choice<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  className?: string;
};
