import type { Role } from "@futsal/core";

export const ROLE_LABELS: Record<Role, string> = { player: "Player", owner: "Venue owner" };
