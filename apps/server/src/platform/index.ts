export { anyOf, type Db } from "./database/database";
export { type RequestKey, transactOnce } from "./database/once";
export { mapPage, pageByTime, preparedPages, readCursor, toPage } from "./database/paging";
export { prepared } from "./database/prepared";
export { type Quota, spendQuota } from "./database/quota";
export type { NewRow, Row, RowChange, Tables } from "./database/tables";
export { transact, type Tx } from "./database/transaction";
export type { Feature, Platform } from "./feature";
export { type Route, route, type Viewer } from "./http/route";
export { digestOf, newId } from "./ids";
export {
  checkPatched,
  malformed,
  notFound,
  notSignedIn,
  Refusal,
  refused,
  tooFast,
  wrongRole,
} from "./refusal";
export { forEachDue } from "./sweep";
