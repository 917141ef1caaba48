import type { ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { LOGO_COLORS } from "@/constants/logo-colors";

interface Props {
  size: number;
}

export function Logo({ size }: Props): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={LOGO_COLORS.background} />
      <Path d="M48 82C34 67 22 55 22 41a26 26 0 0 1 52 0c0 14-12 26-26 41Z" fill={LOGO_COLORS.pin} />
      <Path
        d="M35 38v6M43.7 29v24M52.3 33v16M61 38v6"
        stroke={LOGO_COLORS.waveform}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
