import { View } from "react-native";
import { Motion } from "./motion";

type SkeletonProps = { className: string };

export function Skeleton({ className }: SkeletonProps) {
  return <Motion kind="pulse" className={`bg-line ${className}`} />;
}

type SkeletonListProps = { count?: number; className?: string };

export function SkeletonList({ count = 4, className = "h-24" }: SkeletonListProps) {
  return (
    <View role="progressbar" aria-label="Loading" className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} className={`rounded-control ${className}`} />
      ))}
    </View>
  );
}
