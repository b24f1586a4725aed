import { useId } from "react";
import { View } from "react-native";
import Svg, { Defs, Pattern, Rect } from "react-native-svg";
import { palette } from "@/theme";

type PinstripesProps = { faint?: boolean };

/** Gold stripes that fill their parent, behind its other children. */
export function Pinstripes({ faint }: PinstripesProps) {
  const id = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={id}
            width={20}
            height={20}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(-45)"
          >
            <Rect width={2} height={20} fill={palette.gold[500]} opacity={faint ? 0.04 : 0.08} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
