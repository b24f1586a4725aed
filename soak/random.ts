import { randomInt } from "node:crypto";

export const pick = <Item>(items: readonly Item[]) => items[randomInt(items.length)] as Item;

export const oneTimeIn = (times: number) => randomInt(times) === 0;
