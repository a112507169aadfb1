// The icon is three rising candles under the moon: New York trades through Korea's night.
import { mkdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { Canvas, CanvasKit, Paint } from 'canvaskit-wasm';

const loadCanvasKit = createRequire(import.meta.url)('canvaskit-wasm') as () => Promise<CanvasKit>;
const kit = await loadCanvasKit();

function paint(color: string): Paint {
  const created = new kit.Paint();
  created.setAntiAlias(true);
  created.setColor(kit.parseColorString(color));
  return created;
}

function box(
  canvas: Canvas,
  edges: [number, number, number, number],
  radius: number,
  color: string,
): void {
  canvas.drawRRect(kit.RRectXY(kit.LTRBRect(...edges), radius, radius), paint(color));
}

/** On a square of 100, inside the circle that a launcher's mask leaves. */
function drawMark(canvas: Canvas): void {
  const candles = [
    { x: 32, top: 57, bottom: 70, color: '#F0F2F5' },
    { x: 50, top: 45, bottom: 65, color: '#F0F2F5' },
    { x: 68, top: 29, bottom: 57, color: '#FF5361' },
  ];
  for (const { x, top, bottom, color } of candles) {
    box(canvas, [x - 1.3, top - 6, x + 1.3, bottom + 6], 1.3, color);
    box(canvas, [x - 6, top, x + 6, bottom], 2.6, color);
  }
  canvas.clipRRect(
    kit.RRectXY(kit.XYWHRect(29.5, 21.5, 15, 15), 7.5, 7.5),
    kit.ClipOp.Difference,
    true,
  );
  canvas.drawCircle(32.5, 32.5, 8.5, paint('#F5B547'));
}

const shapes = {
  square: { radius: 0, scale: 1 },
  rounded: { radius: 22, scale: 1.05 },
  // Android shows only the middle two thirds of an adaptive icon.
  foreground: { radius: null, scale: 0.7 },
};

async function drawIcon(path: string, size: number, shape: keyof typeof shapes): Promise<void> {
  const { radius, scale } = shapes[shape];
  const surface = kit.MakeSurface(size, size);
  if (!surface) throw new Error(`Cannot draw ${path}`);
  const canvas = surface.getCanvas();
  canvas.clear(kit.TRANSPARENT);
  canvas.scale(size / 100, size / 100);
  if (radius !== null) box(canvas, [0, 0, 100, 100], radius, '#16191F');
  canvas.translate(50 * (1 - scale), 50 * (1 - scale));
  canvas.scale(scale, scale);
  drawMark(canvas);
  const png = surface.makeImageSnapshot().encodeToBytes();
  if (!png) throw new Error(`Cannot encode ${path}`);
  await writeFile(new URL(`../${path}`, import.meta.url), png);
}

await mkdir(new URL('../public/icons', import.meta.url), { recursive: true });
await drawIcon('assets/icon.png', 1024, 'square');
await drawIcon('assets/icon-rounded.png', 1024, 'rounded');
await drawIcon('assets/icon-foreground.png', 1024, 'foreground');
await drawIcon('public/icons/rounded-192.png', 192, 'rounded');
await drawIcon('public/icons/rounded-512.png', 512, 'rounded');
await drawIcon('public/icons/square-512.png', 512, 'square');
