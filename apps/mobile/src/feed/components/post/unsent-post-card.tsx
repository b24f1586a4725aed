import { useUser } from "@/auth";
import { Badge, Card } from "@/components/ui";
import { PictureView } from "@/images";
import type { OutboxEntry } from "@/lib/outbox";
import { toast } from "@/lib/toast";
import { isBlank, useDraft } from "../../draft";
import { openComposer } from "../../navigation";
import { postOutbox, type UnsentPost, useUpload } from "../../outboxes";
import { KIND_FACES } from "../../text";
import { Byline } from "../byline";
import { LinkedText } from "../linked-text";
import { SendStatus } from "../send-status";
import { MatchPreview } from "./match-preview";
import { FOLDED_LINES } from "./post-card";
import { VenuePanel } from "./venue-panel";

function takeBack({ id, image_url: _uploaded, ...draft }: UnsentPost) {
  if (isBlank(useDraft.getState())) {
    useDraft.setState(draft, true);
    void postOutbox.discard(id);
  } else {
    toast.info("You have another draft", "Post or discard it first.");
  }
  openComposer();
}

export function UnsentPostCard({ item, failure }: OutboxEntry<UnsentPost>) {
  const { id, body, kind, area, picture, venue, slot, match_id } = item;
  const share = useUpload((upload) => (upload.id === id ? upload.share : 0));
  const user = useUser();
  if (!user) return null;
  return (
    <Card flush role="article" className="gap-3 px-4 py-3">
      <Byline author={user} area={area ?? venue?.area} />
      {kind && <Badge {...KIND_FACES[kind]} />}
      <LinkedText text={body} numberOfLines={FOLDED_LINES} />
      <SendStatus
        failure={failure}
        share={picture && share}
        onRetry={() => postOutbox.retry(id)}
        onEdit={() => takeBack(item)}
      />
      {picture && <PictureView picture={picture} label="Your photo" className="rounded-control" />}
      {venue && <VenuePanel venue={venue} slot={slot} />}
      {match_id ? <MatchPreview id={match_id} /> : null}
    </Card>
  );
}
