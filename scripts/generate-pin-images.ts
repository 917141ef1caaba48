import { mkdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { format } from "prettier";
import sharp from "sharp";
import iconCodePoints from "@/assets/icon-font/code-points.json";
import { FACILITY_ICONS, FACILITY_KINDS } from "@/constants/facilities";
import { MAP_COLORS } from "@/constants/map-colors";
import { MAX_CLUSTER_COUNT, MAX_PIN_NUMBER } from "@/domain/map/pin-images";
import { runCommand } from "./command-error";

const OUTPUT_DIRECTORY = "src/assets/pins";
const PIXEL_RATIOS = [1, 2, 3];

const DEFAULT_MARGIN = 8;
const POINTS_PER_INCH = 72;

const ICON_FONT = {
  family: "Material Design Icons",
  file: path.resolve("src/assets/icon-font/MaterialDesignIcons.ttf"),
};
const TEXT_FONT = { family: "Inter Bold", file: require.resolve("@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf") };

interface PinShape {
  size: number;
  /** Room for the shadow and the halo, in points. It also enlarges the touch target. */
  margin: number;
  cornerRadius: number;
  fillColor: string;
  glyphColor: string;
  hasHalo: boolean;
}

interface PinGlyph {
  text: string;
  font: typeof TEXT_FONT;
  /** The font size as a fraction of the shape's size. */
  scale: number;
}

interface PinDesign {
  name: string;
  shape: PinShape;
  glyph?: PinGlyph;
}

function createShape(size: number, fillColor: string, overrides: Partial<PinShape> = {}): PinShape {
  return {
    size,
    margin: DEFAULT_MARGIN,
    cornerRadius: size / 2,
    fillColor,
    glyphColor: MAP_COLORS.outline,
    hasHalo: false,
    ...overrides,
  };
}

function createIconGlyph(icon: keyof typeof iconCodePoints, scale = 0.58): PinGlyph {
  return { text: String.fromCodePoint(iconCodePoints[icon]), font: ICON_FONT, scale };
}

function createTextGlyph(text: string | number): PinGlyph {
  return { text: String(text), font: TEXT_FONT, scale: 0.45 };
}

function listPinDesigns(): PinDesign[] {
  const spot = createShape(30, MAP_COLORS.spot);
  const selectedSpot = createShape(42, MAP_COLORS.selection);
  const lockedSpot = createShape(28, MAP_COLORS.outline, { glyphColor: MAP_COLORS.spot });
  const cluster = createShape(32, MAP_COLORS.spot, { hasHalo: true });
  const facility = createShape(22, MAP_COLORS.facility, { cornerRadius: 6, margin: 11 });
  const largeFacility = createShape(32, MAP_COLORS.facility, { cornerRadius: 9 });
  const selectedFacility = createShape(38, MAP_COLORS.selection, { cornerRadius: 10 });

  const designs: PinDesign[] = [
    { name: "user", shape: createShape(18, MAP_COLORS.user, { hasHalo: true }) },
    { name: "place", shape: selectedSpot, glyph: createIconGlyph("map-marker") },
    { name: "origin", shape: spot, glyph: createIconGlyph("weather-sunset-up") },
    { name: "spot", shape: spot, glyph: createIconGlyph("headphones") },
    { name: "spot-selected", shape: selectedSpot, glyph: createIconGlyph("headphones") },
    { name: "spot-played", shape: createShape(28, MAP_COLORS.playedSpot), glyph: createIconGlyph("check-bold") },
    { name: "spot-locked", shape: lockedSpot, glyph: createIconGlyph("lock") },
    { name: "cluster", shape: cluster, glyph: createTextGlyph(`${MAX_CLUSTER_COUNT}+`) },
  ];
  for (let number = 1; number <= MAX_PIN_NUMBER; number++) {
    designs.push({ name: `spot-${number}`, shape: spot, glyph: createTextGlyph(number) });
    designs.push({ name: `spot-selected-${number}`, shape: selectedSpot, glyph: createTextGlyph(number) });
  }
  for (let count = 2; count <= MAX_CLUSTER_COUNT; count++) {
    designs.push({ name: `cluster-${count}`, shape: cluster, glyph: createTextGlyph(`×${count}`) });
  }
  for (const kind of FACILITY_KINDS) {
    const glyph = createIconGlyph(FACILITY_ICONS[kind], 0.68);
    designs.push({ name: kind, shape: facility, glyph });
    designs.push({ name: `${kind}-large`, shape: largeFacility, glyph });
    designs.push({ name: `${kind}-selected`, shape: selectedFacility, glyph });
  }
  return designs;
}

function drawShape({ size, margin, cornerRadius, fillColor, glyphColor, hasHalo }: PinShape): Buffer {
  const imageSize = size + 2 * margin;
  const halo = `<circle cx="50%" cy="50%" r="${imageSize / 2 - 1}" fill="${fillColor}" opacity="0.26"/>`;
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${imageSize}" height="${imageSize}">
      <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
        <feDropShadow dx="0" dy="1.5" stdDeviation="1.6" flood-opacity="0.32"/>
      </filter>
      ${hasHalo ? halo : ""}
      <rect x="${margin}" y="${margin}" width="${size}" height="${size}" rx="${cornerRadius}"
        fill="${fillColor}" stroke="${glyphColor}" stroke-width="2" filter="url(#shadow)"/>
    </svg>`);
}

async function writePinImage({ name, shape, glyph }: PinDesign, pixelRatio: number): Promise<void> {
  const dpi = POINTS_PER_INCH * pixelRatio;
  const image = sharp(drawShape(shape), { density: dpi });
  if (glyph) {
    const text = `<span foreground="${shape.glyphColor}">${glyph.text}</span>`;
    const font = `${glyph.font.family} ${shape.size * glyph.scale}`;
    image.composite([{ input: { text: { text, font, fontfile: glyph.font.file, dpi, rgba: true } } }]);
  }
  const suffix = pixelRatio === 1 ? "" : `@${pixelRatio}x`;
  await image
    .png({ palette: true, quality: 70, dither: 0 })
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}${suffix}.png`));
}

function getVariableName(imageName: string): string {
  return imageName.replace(/-(.)/g, (_, character: string) => character.toUpperCase()) + "Image";
}

async function writeIndexModule(names: string[]): Promise<void> {
  const source = `// Generated by \`npm run generate-pins\`. Do not edit.
    ${names.map((name) => `import ${getVariableName(name)} from "./${name}.png";`).join("\n")}

    export const PIN_IMAGES = { ${names.map((name) => `"${name}": ${getVariableName(name)}`).join(",")} };`;
  await writeFile(path.join(OUTPUT_DIRECTORY, "index.ts"), await format(source, { parser: "typescript" }));
}

async function generatePinImages(): Promise<void> {
  const designs = listPinDesigns();
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(OUTPUT_DIRECTORY);
  for (const design of designs) {
    for (const pixelRatio of PIXEL_RATIOS) await writePinImage(design, pixelRatio);
  }
  await writeIndexModule(designs.map(({ name }) => name));
}

runCommand(generatePinImages);
