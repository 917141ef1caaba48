import { registerRootComponent } from "expo";
import { PreviewPage } from "./preview/preview-page";
import { startBrowserApp } from "./start-browser-app";

/** Room for the phone frame and one column of the simulation panel. */
const MIN_PREVIEW_WIDTH_PX = 780;

// The preview page loads this entry again in its frame, where the window has a phone's width.
if (window.innerWidth >= MIN_PREVIEW_WIDTH_PX) registerRootComponent(PreviewPage);
else startBrowserApp();
