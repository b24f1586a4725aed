import { DeadLinkCard, FormScreen } from "./ui";

export function MissingPageScreen() {
  return (
    <FormScreen title="Page not found">
      <DeadLinkCard />
    </FormScreen>
  );
}
