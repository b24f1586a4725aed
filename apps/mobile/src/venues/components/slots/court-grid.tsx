import { hourLabel, type Instant, nepalHourOf } from "@futsal/core";
import { type ReactNode, useRef, useState } from "react";
import { Animated, Platform, ScrollView, useWindowDimensions, View } from "react-native";
import { Text } from "@/components/ui";

const ROW_HEIGHT = 56;
const HOUR_COLUMN_WIDTH = 52;
const MIN_COURT_WIDTH = 88;

type GridCourt = { id: string; name: string; format: number; slots: { starts_at: Instant }[] };

type CourtGridProps<Court extends GridCourt> = {
  courts: Court[];
  /** What it returns should fill its box, with `flex-1`. */
  renderCell: (slot: Court["slots"][number], court: Court) => ReactNode;
  /** The hour of the day, 0 to 23, to bring into view. */
  openAtHour?: number;
};

/** Courts share the width. Where they cannot, the last in view is cut, to show that more follow. */
function courtWidthIn(room: number, courtCount: number, narrowest: number) {
  if (courtCount * narrowest <= room) return room / courtCount;
  return Math.max(narrowest, room / (Math.floor(room / narrowest - 0.5) + 0.5));
}

/** Courts across and hours down, with both headers staying put. It fills its parent and scrolls. */
export function CourtGrid<Court extends GridCourt>({
  courts,
  renderCell,
  openAtHour = 0,
}: CourtGridProps<Court>) {
  const scale = Math.max(1, useWindowDimensions().fontScale);
  const [room, setRoom] = useState(0);
  const [scrolledAcross] = useState(() => new Animated.Value(0));
  const rows = useRef<ScrollView>(null);

  const hours = [...new Set(courts.flatMap(({ slots }) => slots.map((slot) => slot.starts_at)))];
  hours.sort();
  const height = ROW_HEIGHT * scale;
  const width = courtWidthIn(room, courts.length, MIN_COURT_WIDTH * scale);
  const hourColumn = HOUR_COLUMN_WIDTH * scale;

  function showOpeningHour() {
    const found = hours.findIndex((hour) => nepalHourOf(hour) >= openAtHour);
    const row = found < 0 ? hours.length : found;
    // Half of the row above stays in view, to show that there are earlier hours.
    rows.current?.scrollTo({ y: Math.max(0, row - 0.5) * height, animated: false });
  }

  return (
    <View className="flex-1">
      <View
        className="overflow-hidden"
        style={{ marginLeft: hourColumn }}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
      >
        <Animated.View
          style={{
            flexDirection: "row",
            width: width * courts.length,
            transform: [{ translateX: Animated.multiply(scrolledAcross, -1) }],
          }}
        >
          {courts.map((court) => (
            <View key={court.id} className="justify-end px-1 pb-1.5" style={{ width }}>
              <Text variant="small" weight="bold" numberOfLines={2} className="text-center">
                {court.name}
              </Text>
              <Text variant="caption" tone="muted" className="text-center">
                {court.format}-a-side
              </Text>
            </View>
          ))}
        </Animated.View>
      </View>
      <ScrollView
        ref={rows}
        nestedScrollEnabled
        className="flex-1 border-t border-line"
        contentContainerClassName="flex-row py-1"
        onContentSizeChange={showOpeningHour}
      >
        <View aria-hidden style={{ width: hourColumn }}>
          {hours.map((hour) => (
            <View key={hour} className="justify-center" style={{ height }}>
              <Text variant="small" weight="semibold" tone="muted">
                {hourLabel(hour)}
              </Text>
            </View>
          ))}
        </View>
        <Animated.ScrollView
          horizontal
          bounces={false}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrolledAcross } } }], {
            useNativeDriver: Platform.OS !== "web",
          })}
        >
          <View>
            {hours.map((hour) => (
              <View key={hour} className="flex-row">
                {courts.map((court) => {
                  const slot = court.slots.find(({ starts_at }) => starts_at === hour);
                  return (
                    <View key={court.id} className="p-[3px]" style={{ width, height }}>
                      {slot && renderCell(slot, court)}
                    </View>
                  );
                })}
              </View>
            ))}
          </View>
        </Animated.ScrollView>
      </ScrollView>
    </View>
  );
}
