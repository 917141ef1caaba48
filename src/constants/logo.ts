export const LOGO_COLORS = { background: "#124f5c", pin: "#fbf1df", waveform: "#d9622b" };

/** SVG path data in a square of `size` units. */
export const LOGO_SHAPE = {
  size: 96,
  pinPath: "M48 82C34 67 22 55 22 41a26 26 0 0 1 52 0c0 14-12 26-26 41Z",
  waveformPath: "M35 38v6M43.7 29v24M52.3 33v16M61 38v6",
  waveformStrokeWidth: 5,
};
