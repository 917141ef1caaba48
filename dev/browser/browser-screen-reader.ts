import type { ScreenReaderAdapter } from "@/adapters/screen-reader/screen-reader-adapter";

/** Announces through an ARIA live region outside the viewport. */
export function createBrowserScreenReader(): ScreenReaderAdapter {
  const liveRegion = document.createElement("div");
  liveRegion.ariaLive = "polite";
  liveRegion.style.cssText = "position: fixed; right: 100%";
  document.body.append(liveRegion);

  return {
    announceMessage(message) {
      // A label instead of text content, so that the page does not contain a visible message twice.
      const note = document.createElement("div");
      note.role = "note";
      note.ariaLabel = message;
      liveRegion.replaceChildren(note);
    },
  };
}
