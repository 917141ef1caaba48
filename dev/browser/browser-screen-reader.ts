import type { ScreenReaderAdapter } from "@/adapters/screen-reader/screen-reader-adapter";

/** Announces through an ARIA live region outside the viewport. */
export function createBrowserScreenReader(): ScreenReaderAdapter {
  const liveRegion = document.createElement("div");
  liveRegion.ariaLive = "polite";
  liveRegion.style.cssText = "position: fixed; right: 100%";
  document.body.append(liveRegion);

  return {
    // A page cannot detect a screen reader.
    isRunning: () => Promise.resolve(false),
    announceMessage(message) {
      // A label instead of text content, so that the page does not contain a visible message twice.
      const note = document.createElement("div");
      note.role = "note";
      note.ariaLabel = message;
      liveRegion.replaceChildren(note);
    },
    moveFocus(element) {
      // A browser has only one focus, which an input with `autoFocus` must keep.
      if (element instanceof HTMLElement && !document.activeElement?.matches("input, textarea")) {
        element.tabIndex = -1;
        element.style.outline = "none";
        element.focus();
      }
      return () => undefined;
    },
  };
}
