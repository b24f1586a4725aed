import type { Picture, Post } from "@futsal/core";
import { useRecyclingState } from "@shopify/flash-list";
import { memo } from "react";
import { Pressable, View } from "react-native";
import { Badge, Card, Text } from "@/components/ui";
import { PictureGallery, PictureView } from "@/images";
import { openVenue } from "@/venues";
import { writingOfPost } from "../../api";
import { openPost } from "../../navigation";
import { isLong, KIND_FACES } from "../../text";
import { Byline } from "../byline";
import { LinkedText } from "../linked-text";
import { WritingMenu } from "../writing-menu";
import { PostActions } from "./post-actions";
import { PostedMatch } from "./posted-match";
import { PostedVenue } from "./posted-venue";

export const FOLDED_LINES = 5;

function Tags({ post: { kind, author_venue } }: { post: Post }) {
  if (!kind && !author_venue) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {author_venue && (
        <Pressable
          role="link"
          onPress={() => openVenue(author_venue.id)}
          className="-my-2.5 min-h-11 max-w-full justify-center active:opacity-60"
        >
          <Badge tone="success" icon="storefront" lines={1} label={`Runs ${author_venue.name}`} />
        </Pressable>
      )}
      {kind && <Badge {...KIND_FACES[kind]} />}
    </View>
  );
}

function FoldingBody({ post: { id, body } }: { post: Post }) {
  const [isFolded, setFolded] = useRecyclingState(() => isLong(body), [id]);
  return (
    <View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => openPost(id)}
        className="active:opacity-60"
      >
        <LinkedText text={body} numberOfLines={isFolded ? FOLDED_LINES : undefined} />
      </Pressable>
      {isFolded && (
        <Pressable
          role="button"
          onPress={() => setFolded(false)}
          className="-my-2 min-h-11 justify-center self-start active:opacity-60"
        >
          <Text weight="semibold" tone="action">
            Show more
          </Text>
        </Pressable>
      )}
    </View>
  );
}

function PostedPicture({ picture, by }: { picture: Picture; by: string }) {
  const [isOpen, setOpen] = useRecyclingState(false, [picture.url]);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`Photo by ${by}`}
        onPress={() => setOpen(true)}
        className="active:opacity-80"
      >
        <PictureView picture={picture} className="rounded-control" />
      </Pressable>
      {isOpen && <PictureGallery pictures={[picture]} onClose={() => setOpen(false)} />}
    </>
  );
}

type PostCardProps = {
  post: Post;
  /** On the post's own screen, where nothing folds. */
  whole?: boolean;
};

export const PostCard = memo(function PostCard({ post, whole }: PostCardProps) {
  const { id, author, picture, venue, match } = post;
  return (
    <Card flush role="article" className="gap-3 px-4 pb-1 pt-3">
      <Byline author={author} writtenAt={post.created_at} area={post.area}>
        <WritingMenu key={id} writing={writingOfPost(id)} author={author} />
      </Byline>
      <Tags post={post} />
      {whole ? <LinkedText selectable text={post.body} /> : <FoldingBody post={post} />}
      {picture && <PostedPicture picture={picture} by={author.display_name} />}
      {venue && <PostedVenue postId={id} venue={venue} slot={post.slot} />}
      {match && <PostedMatch postId={id} match={match} />}
      <PostActions post={post} onComment={whole ? undefined : () => openPost(id)} />
    </Card>
  );
});
