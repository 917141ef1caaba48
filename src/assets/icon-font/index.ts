import { createIconSet } from "@react-native-vector-icons/common";
import codePointsByName from "./code-points.json";
import fontSource from "./MaterialDesignIcons.ttf";

/** Has only the icons in use. After naming another Material Design icon, run `npm run generate-icon-font`. */
export const MaterialDesignIcons = createIconSet(codePointsByName, {
  postScriptName: "MaterialDesignIcons",
  fontFileName: "MaterialDesignIcons.ttf",
  fontSource,
});
