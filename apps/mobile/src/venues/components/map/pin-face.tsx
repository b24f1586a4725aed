import { countLabel, nprLabel } from "@futsal/core";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { Text } from "@/components/ui";
import { useColors } from "@/theme";
import type { Crowd } from "./crowds";
import type { MapPin } from "./map-layer";

export function crowdLabel({ lead, members }: Crowd<MapPin>) {
  const label = lead.price_npr ? `${lead.title}, ${nprLabel(lead.price_npr)}` : lead.title;
  const others = members.length - 1;
  return others > 0 ? `${label}, and ${countLabel(others, "more venue")}` : label;
}

function PlainPin() {
  const colors = useColors();
  return (
    <Svg width={32} height={42} viewBox="0 0 32 42">
      <Path d="M16 42C5 28 1 22 1 16a15 15 0 0 1 30 0c0 6-4 12-15 26z" fill={colors.action} />
      <Circle cx={16} cy={16} r={6} fill={colors["on-action"]} />
    </Svg>
  );
}

type PinFaceProps = { crowd: Crowd<MapPin>; chosen: boolean };

/** Its tip, in the middle of its lower edge, marks the place. */
export function PinFace({ crowd: { lead, members }, chosen }: PinFaceProps) {
  const colors = useColors();
  if (!lead.price_npr) return <PlainPin />;
  return (
    <View className="items-center">
      <View
        className={`h-7 flex-row items-center gap-1 rounded-full border-[1.5px] border-action px-2 ${chosen ? "bg-gold-500" : "bg-action"}`}
      >
        <Text
          variant="caption"
          weight="bold"
          tone={chosen ? "ink" : "on-action"}
          allowFontScaling={false}
        >
          {lead.price_npr}
        </Text>
        {members.length > 1 && (
          <View className="-mr-1.5 rounded-full bg-white px-1 py-px">
            <Text variant="caption" weight="bold" tone="action" allowFontScaling={false}>
              +{members.length - 1}
            </Text>
          </View>
        )}
      </View>
      <Svg width={10} height={6}>
        <Path d="M0 0h10L5 6z" fill={colors.action} />
      </Svg>
    </View>
  );
}
