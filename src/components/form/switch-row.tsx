import type { ReactNode } from "react";
import type { ColorRole } from "@/constants/colors";
import { Icon, type IconName } from "../layout/icon";
import { ListRow } from "../layout/list-row";
import { SwitchIndicator } from "./switch-indicator";

interface Props {
  icon: IconName;
  iconColor?: ColorRole;
  title: string;
  caption?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ icon, iconColor = "primary", title, caption, isOn, onChange }: Props): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={title}
      caption={caption}
      leading={<Icon name={icon} color={iconColor} />}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}
