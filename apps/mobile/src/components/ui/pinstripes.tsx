import { useId } from "react";
import { View } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";
import { palette } from "@/theme";

// iOS ignores `patternTransform`, so the slant is drawn into the tile. The lines lie 20 px apart.
const DIAGONALS = "M-2 12l18 18M12 -2l18 18";

type PinstripesProps = { faint?: boolean };

/** Gold stripes that fill their parent, behind its other children. */
export function Pinstripes({ faint }: PinstripesProps) {
  const id = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={28} height={28} patternUnits="userSpaceOnUse">
            <Path
              d={DIAGONALS}
              stroke={palette.gold[500]}
              strokeWidth={2}
              strokeOpacity={faint ? 0.04 : 0.08}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
