import type { ReactNode } from "react";
import { Icon, type IconName } from "../layout/icon";
import { ListRow } from "../layout/list-row";

interface Props {
  icon: IconName;
  title: string;
  value?: string;
  onPress: () => void;
}

export function MenuRow({ icon, ...rowProps }: Props): ReactNode {
  return <ListRow {...rowProps} leading={<Icon name={icon} color="primary" />} hasChevron />;
}
