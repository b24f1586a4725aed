import type { Feature, Platform } from "../platform";
import { Catalogue } from "./catalogue";
import { searchRoutes } from "./routes";

export { nameKey } from "./text/words";

export function searchFeature(platform: Platform): Feature {
  const catalogue = new Catalogue(platform.db);
  return {
    routes: searchRoutes({ ...platform, catalogue }),
    // Only so that a search seldom has to wait for it.
    chores: [() => catalogue.catchUp()],
  };
}
