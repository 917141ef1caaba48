import type { ReactNode } from "react";
import { SwitchIndicator } from "../form/switch-indicator";
import { Icon, type IconName } from "../layout/icon";
import { ListRow } from "../layout/list-row";

interface Props {
  icon: IconName;
  title: string;
  caption: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ icon, title, caption, isOn, onChange }: Props): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={title}
      caption={caption}
      leading={<Icon name={icon} color="primary" />}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}
