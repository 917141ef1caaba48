import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { AppText } from "../layout/app-text";
import { Icon, type IconName } from "../layout/icon";
import { ListRow } from "../layout/list-row";

const MAX_INLINE_FONT_SCALE = 1.3;

interface Props {
  icon: IconName;
  title: string;
  value?: string;
  onPress: () => void;
}

/** With large text, `value` moves under the title. */
export function MenuRow({ icon, title, value, onPress }: Props): ReactNode {
  const isValueInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE;
  return (
    <ListRow
      title={title}
      caption={isValueInline ? undefined : value}
      leading={<Icon name={icon} color="primary" />}
      trailing={isValueInline && value !== undefined && <AppText variant="caption">{value}</AppText>}
      hasChevron
      onPress={onPress}
    />
  );
}
