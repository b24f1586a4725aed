import { countLabel, type Post } from "@futsal/core";
import { Pressable, View } from "react-native";
import { Icon, type IconName, Text, type Tone } from "@/components/ui";
import { sharePost } from "../../navigation";
import { useLikes } from "../../outboxes";

type CountedActionProps = {
  icon: IconName;
  label: string;
  count?: number;
  tone?: Tone;
  onPress?: () => void;
};

function CountedAction({ icon, label, count = 0, tone = "muted", onPress }: CountedActionProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={!onPress}
      onPress={() => onPress?.()}
      className="min-h-11 min-w-11 flex-row items-center gap-1.5 rounded-full px-[11px] active:bg-sunken"
    >
      <Icon name={icon} size={22} tone={tone} />
      {count > 0 && (
        <Text variant="small" weight="semibold" tone={tone}>
          {count}
        </Text>
      )}
    </Pressable>
  );
}

type PostActionsProps = { post: Post; onComment?: () => void };

export function PostActions({ post, onComment }: PostActionsProps) {
  const { liked, count, toggle } = useLikes(post);
  return (
    <View className="-mx-2.5 -mt-2 flex-row">
      <View className="min-w-[68px] items-start">
        <CountedAction
          icon={liked ? "heart" : "heart-outline"}
          tone={liked ? "danger" : "muted"}
          label={`${liked ? "Unlike" : "Like"}, ${countLabel(count, "like")}`}
          count={count}
          onPress={toggle}
        />
      </View>
      <View className="flex-1 items-start">
        <CountedAction
          icon="chatbubble-outline"
          label={countLabel(post.comment_count, "comment")}
          count={post.comment_count}
          onPress={onComment}
        />
      </View>
      <CountedAction icon="share-social-outline" label="Share" onPress={() => sharePost(post.id)} />
    </View>
  );
}
