export { bearer } from "./bearer";
export { call, TIMEOUT_MS, unanswered } from "./call";
export { callOnce, newId, useOccasion } from "./call-once";
export { submitterOf } from "./forms";
export { keptOffline, openOfflineCache } from "./offline-cache";
export {
  editItems,
  itemsOf,
  keyFor,
  pagesFor,
  queryFor,
  refresh,
  useRefetchOnFocus,
} from "./queries";
export { queryClient } from "./query-client";
export { errorMessage, isRefusal, RequestError } from "./request-error";
export { absoluteUrl } from "./server-url";
export { socket } from "./socket";
export { useFrame, useOnReconnect, useTopic } from "./socket-hooks";
