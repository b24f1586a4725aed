import { FadeDown, Text } from "@/components/ui";

type StepHeadingProps = { title: string; message: string };

export function StepHeading({ title, message }: StepHeadingProps) {
  return (
    <FadeDown className="gap-1 pt-2">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text tone="muted">{message}</Text>
    </FadeDown>
  );
}
