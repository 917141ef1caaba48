export { common } from "./common";
export { map } from "./map";
export { membership } from "./membership";
export { units } from "./units";
