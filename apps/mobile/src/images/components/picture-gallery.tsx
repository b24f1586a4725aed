import { listSizeUrl, type Picture } from "@futsal/core";
import { Image } from "expo-image";
import { type ComponentProps, useRef, useState } from "react";
import { Modal, StyleSheet, View } from "react-native";
import type { default as Pager, GalleryRef, RenderItemInfo } from "react-native-awesome-gallery";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { absoluteUrl } from "@/api";
import { Ground, IconButton, Text, withGestures } from "@/components/ui";

const Gallery = withGestures<ComponentProps<typeof Pager<Picture>>>(({ kit, ...pages }) => (
  <kit.Gallery {...pages} />
));

/** The list size is on the device already, and stands in while the full size loads. */
const renderPage = ({ item, index, setImageDimensions }: RenderItemInfo<Picture>) => (
  <Image
    source={{ uri: absoluteUrl(item.url) }}
    placeholder={{ uri: absoluteUrl(listSizeUrl(item.url)) }}
    contentFit="contain"
    placeholderContentFit="contain"
    accessibilityLabel={`Photo ${index + 1}`}
    onLoad={() => setImageDimensions({ width: item.width, height: item.height })}
    style={StyleSheet.absoluteFill}
  />
);

type PictureGalleryProps = { pictures: Picture[]; startAt?: number; onClose: () => void };

/** Covers the screen for as long as it is mounted. */
export function PictureGallery({ pictures, startAt = 0, onClose }: PictureGalleryProps) {
  const { top, bottom } = useSafeAreaInsets();
  const gallery = useRef<GalleryRef>(null);
  const [index, setIndex] = useState(startAt);
  const turn = (pages: number) => gallery.current?.setIndex(index + pages, true);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="Photos"
      onRequestClose={onClose}
    >
      <Ground tone="dark" className="flex-1 overflow-hidden bg-black">
        <Gallery
          ref={gallery}
          data={pictures}
          initialIndex={startAt}
          numToRender={3}
          keyExtractor={({ url }) => url}
          renderItem={renderPage}
          onIndexChange={setIndex}
          onSwipeToClose={onClose}
        />
        <View className="absolute right-5 rounded-full bg-scrim" style={{ top: top + 12 }}>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        {pictures.length > 1 && (
          <View
            className="absolute flex-row items-center gap-4 self-center rounded-full bg-scrim"
            style={{ bottom: bottom + 20 }}
          >
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              disabled={index === 0}
              onPress={() => turn(-1)}
            />
            <Text variant="small" weight="semibold" aria-live="polite">
              {index + 1} of {pictures.length}
            </Text>
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              disabled={index === pictures.length - 1}
              onPress={() => turn(1)}
            />
          </View>
        )}
      </Ground>
    </Modal>
  );
}
