import { DARK_COLORS, LIGHT_COLORS, SCRIM_COLORS, type ColorRole } from "../colors";
import { MAP_COLORS } from "../map-colors";

type ForegroundsByBackground = Partial<Record<ColorRole, ColorRole[]>>;

const TEXT_COLORS: ForegroundsByBackground = {
  background: ["onSurface", "onSurfaceVariant", "primary", "onTertiaryContainer", "error"],
  surface: ["onSurface", "onSurfaceVariant", "primary", "tertiary", "onTertiaryContainer", "error"],
  surfaceVariant: ["onSurface", "onSurfaceVariant"],
  primary: ["onPrimary"],
  primaryContainer: ["primary", "onPrimaryContainer", "onSurface", "onSurfaceVariant"],
  secondaryContainer: ["onSecondaryContainer", "onSurface", "onSurfaceVariant", "primary", "onTertiaryContainer"],
  tertiaryContainer: ["onTertiaryContainer", "onSurface"],
  error: ["onError"],
  inverseSurface: ["inverseOnSurface", "inverseOnSurfaceVariant", "inversePrimary"],
};

const ICON_AND_BORDER_COLORS: ForegroundsByBackground = {
  background: ["outline", "tertiary"],
  surface: ["outline", "navigationPath"],
  secondaryContainer: ["tertiary"],
  navigationPath: ["onImage"],
};

function parseHexColor(color: string) {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}

function blendOverWhite(rgbaColor: string) {
  const [red, green, blue, alpha] = Array.from(rgbaColor.matchAll(/[\d.]+/g), Number);
  return [red, green, blue].map((channel) => channel * alpha + 255 * (1 - alpha));
}

/** WCAG 2's relative luminance. */
function getLuminance(channels: number[]) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground: number[], background: number[]) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("the %s theme", (_, colors: Record<string, string>) => {
  function findPairsBelow(minRatio: number, pairs: ForegroundsByBackground) {
    return Object.entries(pairs).flatMap(([background, foregrounds]) =>
      foregrounds
        .filter((role) => getContrastRatio(parseHexColor(colors[role]), parseHexColor(colors[background])) < minRatio)
        .map((role) => `${role} on ${background}`),
    );
  }

  it("gives text a contrast of 4.5:1", () => {
    expect(findPairsBelow(4.5, TEXT_COLORS)).toEqual([]);
  });

  it("gives icons and field borders a contrast of 3:1", () => {
    expect(findPairsBelow(3, ICON_AND_BORDER_COLORS)).toEqual([]);
  });
});

it.each(["onImage", "onImageAccent"] as const)("gives %s text a contrast of 4.5:1 on a white image's scrim", (role) => {
  const ratio = getContrastRatio(parseHexColor(LIGHT_COLORS[role]), blendOverWhite(SCRIM_COLORS.top));

  expect(ratio).toBeGreaterThanOrEqual(4.5);
});

it.each(["spot", "playedSpot", "selection", "facility"] as const)(
  "gives a %s pin's glyph a contrast of 4.5:1",
  (pin) => {
    const ratio = getContrastRatio(parseHexColor(MAP_COLORS.outline), parseHexColor(MAP_COLORS[pin]));

    expect(ratio).toBeGreaterThanOrEqual(4.5);
  },
);
