import type { ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { LOGO_COLORS, LOGO_SHAPE } from "@/constants/logo";

interface Props {
  size: number;
}

export function Logo({ size }: Props): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${LOGO_SHAPE.size} ${LOGO_SHAPE.size}`}>
      <Rect width={LOGO_SHAPE.size} height={LOGO_SHAPE.size} rx={LOGO_SHAPE.size / 4} fill={LOGO_COLORS.background} />
      <Path d={LOGO_SHAPE.pinPath} fill={LOGO_COLORS.pin} />
      <Path
        d={LOGO_SHAPE.waveformPath}
        stroke={LOGO_COLORS.waveform}
        strokeWidth={LOGO_SHAPE.waveformStrokeWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
