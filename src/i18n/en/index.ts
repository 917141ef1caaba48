export { common } from "./common";
export { location } from "./location";
export { map } from "./map";
export { membership } from "./membership";
export { player } from "./player";
export { units } from "./units";
