import type { Feature, Platform } from "../platform";
import { ownerRoutes } from "./routes";

export const ownerFeature = (platform: Platform): Feature => ({ routes: ownerRoutes(platform) });
