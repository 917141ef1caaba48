import type { ComponentProps, ReactNode } from "react";
import { MaterialDesignIcons } from "@/assets/icon-font";
import type { ColorRole } from "@/constants/colors";
import { useColors } from "@/hooks/app/useColors";

export type IconName = ComponentProps<typeof MaterialDesignIcons>["name"];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the surrounding control carries the label. */
export function Icon({ name, size = 24, color = "onSurface" }: Props): ReactNode {
  const colors = useColors();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
