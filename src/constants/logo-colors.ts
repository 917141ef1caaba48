export const LOGO_COLORS = { background: "#124f5c", pin: "#fbf1df", waveform: "#d9622b" };
