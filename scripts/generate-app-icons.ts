import { mkdir } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { LOGO_COLORS, LOGO_SHAPE } from "@/constants/logo";
import { runCommand } from "./command-error";

const OUTPUT_DIRECTORY = "src/assets/app-icons";

interface IconSpecification {
  name: string;
  sizePx: number;
  /** In the logo's units, on each side. A negative margin crops the logo's own. */
  margin: number;
  content: string;
  /** The App Store rejects an icon that has an alpha channel. */
  isOpaque?: boolean;
}

function drawLogo(pinColor: string, waveformColor: string): string {
  const { pinPath, waveformPath, waveformStrokeWidth } = LOGO_SHAPE;
  return `<path d="${pinPath}" fill="${pinColor}"/>
    <path d="${waveformPath}" stroke="${waveformColor}" stroke-width="${waveformStrokeWidth}" stroke-linecap="round"/>`;
}

const COLOR_LOGO = drawLogo(LOGO_COLORS.pin, LOGO_COLORS.waveform);
const MONOCHROME_LOGO = `<mask id="logo">${drawLogo("white", "black")}</mask>
  <path d="${LOGO_SHAPE.pinPath}" fill="white" mask="url(#logo)"/>`;

/** A launcher shows only the central two thirds of an adaptive icon. */
const ADAPTIVE_MARGIN = LOGO_SHAPE.size / 4;

const ICONS: IconSpecification[] = [
  { name: "icon", sizePx: 1024, margin: 0, content: COLOR_LOGO, isOpaque: true },
  { name: "splash", sizePx: 1024, margin: 0, content: COLOR_LOGO },
  { name: "adaptive-foreground", sizePx: 1024, margin: ADAPTIVE_MARGIN, content: COLOR_LOGO },
  { name: "adaptive-monochrome", sizePx: 1024, margin: ADAPTIVE_MARGIN, content: MONOCHROME_LOGO },
  { name: "notification", sizePx: 96, margin: -11, content: MONOCHROME_LOGO },
];

async function writeIcon({ name, sizePx, margin, content, isOpaque }: IconSpecification): Promise<void> {
  const viewBoxSize = LOGO_SHAPE.size + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="${-margin} ${-margin} ${viewBoxSize} ${viewBoxSize}">${content}</svg>`;
  const image = sharp(Buffer.from(svg));
  if (isOpaque) image.flatten({ background: LOGO_COLORS.background });
  await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}

async function generateAppIcons(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all(ICONS.map(writeIcon));
}

runCommand(generateAppIcons);
