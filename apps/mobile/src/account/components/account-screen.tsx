import type { User } from "@futsal/core";
import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { ROLE_LABELS, SignedInOnly, useUser } from "@/auth";
import {
  ConfirmSheet,
  ListScreen,
  PersonAvatar,
  Row,
  RowGroup,
  ScreenScroll,
  Text,
} from "@/components/ui";
import { signOutToWelcome } from "../api";
import { DeletionSheet } from "./deletion-sheet";
import { NameSheet } from "./name-sheet";
import { NotificationSettings } from "./notification-settings";
import { PhotoSheet } from "./photo-sheet";

type UserProps = { user: User };

function Identity({ user }: UserProps) {
  return (
    <View className="flex-row items-center gap-4 pb-2">
      <PersonAvatar person={user} size={64} />
      <View className="flex-1">
        <Text variant="overline" tone="action">
          {ROLE_LABELS[user.role]}
        </Text>
        <Text variant="title" numberOfLines={2}>
          {user.display_name}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {user.phone ?? user.email}
        </Text>
      </View>
    </View>
  );
}

function Settings({ user }: UserProps) {
  const [sheet, setSheet] = useState<"name" | "photo" | "sign-out" | "deletion">();
  const close = () => setSheet(undefined);
  return (
    <>
      <ScreenScroll>
        <RowGroup title="About you">
          <Row icon="person-outline" label="Change name" onPress={() => setSheet("name")} />
          <Row icon="camera-outline" label="Change photo" onPress={() => setSheet("photo")} />
        </RowGroup>
        <NotificationSettings user={user} />
        <RowGroup title="Account">
          <Row
            icon="ban-outline"
            label="Blocked users"
            onPress={() => router.navigate("/blocked")}
          />
          <Row icon="log-out-outline" label="Sign out" onPress={() => setSheet("sign-out")} />
          <Row
            icon="trash-outline"
            tone="danger"
            label="Request data deletion"
            onPress={() => setSheet("deletion")}
          />
        </RowGroup>
      </ScreenScroll>
      {sheet === "name" && <NameSheet name={user.display_name} onClose={close} />}
      {sheet === "photo" && <PhotoSheet user={user} onClose={close} />}
      {sheet === "deletion" && <DeletionSheet role={user.role} onClose={close} />}
      <ConfirmSheet
        open={sheet === "sign-out"}
        title="Sign out?"
        message="Drafts, and posts or messages that have not been sent, are removed from this phone. Your bookings stay in your account."
        confirmLabel="Sign out"
        onConfirm={signOutToWelcome}
        onClose={close}
      />
    </>
  );
}

export function AccountScreen() {
  const user = useUser();
  return (
    <ListScreen back title="Profile" header={user && <Identity user={user} />}>
      <SignedInOnly reason="see your profile">{user && <Settings user={user} />}</SignedInOnly>
    </ListScreen>
  );
}
