import { Fragment } from "react";
import { View } from "react-native";
import type { SortableGridProps } from "react-native-sortables";

/** The library needs Reanimated's UI runtime. A drop is `fireEvent(screen.getByTestId("sortable-grid"), "dragEnd", params)`. */
function Grid<Item>({ data, keyExtractor, renderItem, onDragEnd }: SortableGridProps<Item>) {
  return (
    <View testID="sortable-grid" onDragEnd={onDragEnd}>
      {data.map((item, index) => (
        <Fragment key={keyExtractor(item)}>{renderItem({ item, index })}</Fragment>
      ))}
    </View>
  );
}

export default { Grid, Handle: View };
