import { isAhead, links, type PublicMatch } from "@futsal/core";
import { useRef, useState } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import type { Svg } from "react-native-svg";
import { absoluteUrl } from "@/api";
import { gameLabel } from "@/bookings";
import { Button, IconButton, Sheet } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { shareFile, shareText } from "@/lib/share";
import { invitationOf } from "../labels";

const sharePicture = (content: string) =>
  shareFile({ name: "futsal-match.png", mimeType: "image/png", content, encoding: "base64" });

type ShareMatchProps = { match: PublicMatch };

export function ShareMatch({ match }: ShareMatchProps) {
  const [open, setOpen] = useState(false);
  const code = useRef<Svg>(null);
  if (!isAhead(match, useServerNow())) return null;

  const link = absoluteUrl(links.match(match.id));
  const choices = (
    <>
      <Button
        icon="link"
        label="Send the link"
        onPress={() => shareText(invitationOf(match, link))}
      />
      <Button
        variant="secondary"
        icon="qr-code"
        label="Send the QR code"
        onPress={() => code.current?.toDataURL(sharePicture)}
      />
    </>
  );
  return (
    <>
      <IconButton icon="share-social-outline" label="Share match" onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        title="Share match"
        subtitle={gameLabel(match)}
        footer={choices}
        onClose={() => setOpen(false)}
      >
        <View
          accessible
          role="img"
          aria-label="QR code of the match's link"
          className="items-center"
        >
          <QRCode
            value={link}
            size={220}
            quietZone={24}
            getRef={(svg) => void (code.current = svg)}
          />
        </View>
      </Sheet>
    </>
  );
}
