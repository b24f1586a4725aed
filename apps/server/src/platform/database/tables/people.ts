import type { Instant, NotificationKind, Picture, User, UserNotification } from "@futsal/core";
import type { Generated } from "kysely";

export type PeopleTables = {
  users: Omit<User, "muted_notifications"> & {
    muted_notifications: Generated<NotificationKind[]>;
    push_token: string | null;
    suspended_at: Instant | null;
  };
  sign_in_codes: {
    contact_hash: string;
    code_hash: string | null;
    sent_at: Instant;
    failures: Generated<number>;
    locked_until: Instant | null;
  };
  sessions: { token_hash: string; user_id: string; created_at: Instant };
  user_blocks: { blocker_id: string; blocked_id: string; created_at: Instant };
  images: Omit<Picture, "url"> & {
    id: string;
    owner_id: string;
    list_bytes: Uint8Array;
    full_bytes: Uint8Array;
    uses: Generated<number>;
    created_at: Instant;
  };
  notifications: UserNotification & { user_id: string; actor_id: string | null };
  unsent_pushes: { notification_id: string; retry_at: Instant };
};
