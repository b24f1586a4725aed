import { View } from "react-native";
import { Card, Skeleton } from "@/components/ui";

export function PostSkeletons({ count }: { count: number }) {
  return (
    <View role="progressbar" aria-label="Loading" className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-10 w-10 rounded-full" />
            <View className="gap-2">
              <Skeleton className="h-3.5 w-32 rounded-full" />
              <Skeleton className="h-2.5 w-20 rounded-full" />
            </View>
          </View>
          <Skeleton className="h-3.5 rounded-full" />
          <Skeleton className="h-3.5 w-2/3 rounded-full" />
          {index === 1 && <Skeleton className="h-40 rounded-control" />}
        </Card>
      ))}
    </View>
  );
}
