export type GestureProps = { kit: typeof import("./kit") };
