import { useState, type ReactNode } from "react";
import { AppText } from "../layout/app-text";
import { Icon, type IconName } from "../layout/icon";
import { ListRow } from "../layout/list-row";
import { ModalSheet } from "../layout/modal-sheet";
import { RowGroup } from "../layout/row-group";
import { MenuRow } from "./menu-row";

interface Props<Value> {
  icon: IconName;
  title: string;
  note?: string;
  options: { value: Value; label: string; caption?: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value extends string | number>({
  icon,
  title,
  note,
  options,
  selectedValue,
  onChange,
}: Props<Value>): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedLabel = options.find(({ value }) => value === selectedValue)?.label;

  function selectValue(value: Value): void {
    setIsSheetVisible(false);
    onChange(value);
  }

  return (
    <>
      <MenuRow icon={icon} title={title} value={selectedLabel} onPress={() => setIsSheetVisible(true)} />
      <ModalSheet isVisible={isSheetVisible} title={title} onDismiss={() => setIsSheetVisible(false)}>
        <RowGroup>
          {options.map(({ value, label, caption }) => (
            <ListRow
              key={value}
              role="radio"
              aria-checked={value === selectedValue}
              title={label}
              titleColor={value === selectedValue ? "primary" : undefined}
              caption={caption}
              trailing={value === selectedValue && <Icon name="check" color="primary" />}
              onPress={() => selectValue(value)}
            />
          ))}
        </RowGroup>
        {note !== undefined && <AppText variant="caption">{note}</AppText>}
      </ModalSheet>
    </>
  );
}
