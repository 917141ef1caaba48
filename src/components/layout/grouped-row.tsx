import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "./card";

interface Props {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** Gives the rows of a virtualized list the look of one `RowGroup`. */
export function GroupedRow({ index, rowCount, children }: Props): ReactNode {
  return <Card style={[index > 0 && styles.joinedTop, index < rowCount - 1 && styles.joinedBottom]}>{children}</Card>;
}

const styles = StyleSheet.create({
  joinedTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
