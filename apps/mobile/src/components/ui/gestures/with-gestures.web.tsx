import { type ComponentType, type PropsWithChildren, useEffect } from "react";
import { View } from "react-native";
import { create } from "zustand";
import { useConnection } from "@/lib/connection";
import { Button } from "../button";
import { Spinner } from "../icon";
import { Text } from "../text";
import type { GestureProps } from "./types";

const useDownload = create<Partial<GestureProps> & { failed: boolean }>(() => ({ failed: false }));

function download() {
  useDownload.setState({ failed: false });
  import("./kit").then(
    (kit) => useDownload.setState({ kit }),
    () => useDownload.setState({ failed: true }),
  );
}

/** Fetches the libraries ahead of need, so that maps and photos open offline too. */
export function GestureRoot({ children }: PropsWithChildren) {
  const isOnline = useConnection() === "online";
  useEffect(() => {
    if (isOnline) download();
  }, [isOnline]);
  return <View className="flex-1">{children}</View>;
}

function Waiting() {
  const failed = useDownload((state) => state.failed);
  return (
    <View className="pointer-events-auto grow items-center justify-center gap-3 p-4">
      {failed ? (
        <>
          <Text role="alert" tone="muted" className="text-center">
            That didn&apos;t load. Check your connection.
          </Text>
          <Button label="Retry" size="small" onPress={download} />
        </>
      ) : (
        <Spinner />
      )}
    </View>
  );
}

export function withGestures<Props>(Component: ComponentType<Props & GestureProps>) {
  return function WithGestures(props: Props) {
    const kit = useDownload((state) => state.kit);
    return kit ? <Component {...props} kit={kit} /> : <Waiting />;
  };
}
