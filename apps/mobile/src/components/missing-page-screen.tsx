import { router } from "expo-router";
import { EmptyCard, FormScreen } from "./ui";

export function MissingPageScreen() {
  return (
    <FormScreen title="Page not found">
      <EmptyCard
        icon="compass-outline"
        title="This link leads nowhere"
        message="Part of it may have been cut off when it was shared."
        action={{ label: "Find a court", onPress: () => router.dismissTo("/") }}
      />
    </FormScreen>
  );
}
