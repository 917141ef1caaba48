import { atom, useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { SheetStackContext } from "@/hooks/app/useSheetStack";

interface Props {
  children: ReactNode;
}

/** Draws each `ModalSheet` of `children` above them, and hides them from screen readers while one is open. */
export function SheetHost({ children }: Props): ReactNode {
  const [sheetIdsAtom] = useState(() => atom<string[]>([]));
  const hasOpenSheet = useAtomValue(sheetIdsAtom).length > 0;
  return (
    <SheetStackContext value={sheetIdsAtom}>
      <Portal.Host>
        <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
