import { createContext, use } from "react";
import { grounds, type GroundTone } from "./tokens";

export const GroundContext = createContext<GroundTone>("light");

export const useGround = () => use(GroundContext);

/** The current ground's colours, for props that take no class. */
export const useColors = () => grounds[useGround()];
