import { privateStore } from "@/lib/device-store";

const MAX_RECENTS = 6;

export type Searched =
  { kind: "text" | "area"; name: string } | { kind: "venue"; name: string; id: string };

export const useRecents = privateStore<{ searches: Searched[] }>("searched", { searches: [] });

export const identityOf = (search: Searched) =>
  search.kind === "venue" ? search.id : search.name.toLowerCase();

export const rememberSearch = (search: Searched) =>
  useRecents.setState(({ searches }) => {
    const others = searches.filter((each) => identityOf(each) !== identityOf(search));
    return { searches: [search, ...others].slice(0, MAX_RECENTS) };
  });

export const forgetSearches = () => useRecents.setState({ searches: [] });
