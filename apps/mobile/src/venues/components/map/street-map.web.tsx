export { PlanMap as StreetMap } from "./plan-map";
