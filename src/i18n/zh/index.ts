export { common } from "./common";
export { membership } from "./membership";
export { units } from "./units";
