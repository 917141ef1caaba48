import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { Divider } from "react-native-paper";
import { Card } from "./card";

interface Props {
  children: ReactNode;
}

/** A card with a divider between its children. */
export function RowGroup({ children }: Props): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
