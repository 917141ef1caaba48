import { type DrawingContext, fillCircle, fillPolygon, type MapSymbol, strokeLines } from "../drawing.ts";
import { COLORS } from "../palette.ts";
import type { Vector } from "../plane-geometry.ts";
import { type Scene, selectPoints } from "../scene.ts";

// Offsets from the tower's position.
const BODY: Vector[] = [
  [-12, 10],
  [-10.5, -11],
  [10.5, -11],
  [12, 10],
  [-12, 10],
];
const SHADED_SIDE: Vector[] = [
  [5.5, 10],
  [5, -11],
  [10.5, -11],
  [12, 10],
];
const MERLON_OFFSETS = [-12, -2.7, 6.6];
const ARCH_OFFSETS = [-6, 0.6];

function drawTower(context: DrawingContext, position: Vector): void {
  context.save();
  context.translate(...position);
  context.fillStyle = COLORS.shadow;
  context.fillRect(-8, -4, 25, 17);
  fillPolygon(context, [BODY], COLORS.terrace);
  fillPolygon(context, [SHADED_SIDE], COLORS.wayCasing);
  strokeLines(context, [BODY], [{ color: COLORS.stoneShade, width: 1.2 }]);
  context.fillStyle = COLORS.parapet;
  context.fillRect(-12, -13, 24, 5);
  for (const x of MERLON_OFFSETS) context.fillRect(x, -17, 5.4, 5);
  for (const x of ARCH_OFFSETS) {
    fillCircle(context, [x, -1.5], 1.8, COLORS.cable);
    context.fillRect(x - 1.8, -1.5, 3.6, 5);
  }
  context.restore();
}

export function createTowerSymbols(scene: Scene): MapSymbol[] {
  return selectPoints(scene, "tower").map((position) => ({
    sortY: position[1],
    draw: (context) => drawTower(context, position),
  }));
}
