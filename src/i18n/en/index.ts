export { common } from "./common";
export { location } from "./location";
export { map } from "./map";
export { membership } from "./membership";
export { units } from "./units";
