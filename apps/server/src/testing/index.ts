export * from "./client";
export * from "./database";
export * from "./fixtures";
export * from "./match-fixtures";
export * from "./server";
