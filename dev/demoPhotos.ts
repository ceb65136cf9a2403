import type { IsoDate } from '@/core/dates';
import type { Photo } from '@/core/records/photo';
import type { PhotoStore } from '@/services/photoStore';

const WIDTH_PX = 600;
const HEIGHT_PX = 800;
const FLOOR_Y = 690;
const COLORS = [
  { wall: '#E8DFD3', shirt: '#3F7D8C' },
  { wall: '#DCE5EA', shirt: '#C9694F' },
  { wall: '#E3E7DA', shirt: '#6B5B95' },
] as const;
const SKIN_COLOR = '#C68F6B';
const TROUSER_COLOR = '#2F3A4F';
const HAIR_COLOR = '#3A2A22';

function fillPath(canvas: OffscreenCanvasRenderingContext2D, color: string, path: string): void {
  canvas.fillStyle = color;
  canvas.fill(new Path2D(path));
}

function strokePath(
  canvas: OffscreenCanvasRenderingContext2D,
  color: string,
  width: number,
  path: string,
): void {
  Object.assign(canvas, { strokeStyle: color, lineWidth: width, lineCap: 'round' });
  canvas.stroke(new Path2D(path));
}

/** Draws the right half of a figure whose center line is at x = 0. */
function drawHalfFigure(
  canvas: OffscreenCanvasRenderingContext2D,
  waistPx: number,
  shirtColor: string,
): void {
  const shoulderPx = 46 + waistPx * 0.32;
  const legPath = `M${waistPx * 0.5} 440L${22 + waistPx * 0.22} 700`;
  const armPath = `M${shoulderPx} 252Q${waistPx + 42} 340 ${waistPx + 34} 448`;
  strokePath(canvas, TROUSER_COLOR, waistPx * 0.42 + 30, legPath);
  strokePath(canvas, '#FFFFFF', 30, `M${14 + waistPx * 0.22} 728h34`);
  strokePath(canvas, SKIN_COLOR, waistPx * 0.14 + 20, armPath);
  fillPath(canvas, TROUSER_COLOR, `M-1 420H${waistPx}L${waistPx * 0.7 + 14} 520L-1 490Z`);
  fillPath(canvas, SKIN_COLOR, 'M-1 170h20v60h-20Z');
  fillPath(
    canvas,
    shirtColor,
    `M-1 226L20 212Q${shoulderPx + 22} 218 ${shoulderPx + 34} 284L${shoulderPx - 2} 300` +
      `Q${waistPx + 8} 370 ${waistPx + 2} 436L-1 442Z`,
  );
  fillPath(canvas, HAIR_COLOR, 'M-1 84C60 84 62 150 46 190L-1 170Z');
  fillPath(canvas, SKIN_COLOR, 'M-1 108C52 112 48 200 -1 200Z');
}

async function drawPhoto(weightKg: number, index: number): Promise<Uint8Array> {
  const surface = new OffscreenCanvas(WIDTH_PX, HEIGHT_PX);
  const canvas = surface.getContext('2d');
  if (!canvas) throw new Error('OffscreenCanvas has no 2d context');
  const { wall, shirt } = COLORS[index % COLORS.length] ?? COLORS[0];
  fillPath(canvas, wall, `M0 0H${WIDTH_PX}V${FLOOR_Y}H0Z`);
  fillPath(canvas, '#BFA588', `M0 ${FLOOR_Y}H${WIDTH_PX}V${HEIGHT_PX}H0Z`);
  fillPath(canvas, '#FFFFFF66', 'M440 110h120v220H440Z');
  for (const direction of [1, -1]) {
    canvas.setTransform(direction, 0, 0, 1, WIDTH_PX / 2, 0);
    drawHalfFigure(canvas, weightKg * 1.7 - 75, shirt);
  }
  const blob = await surface.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await blob.arrayBuffer());
}

/**
 * Draws one picture for each of `weights`, stores the files and returns the rows to insert.
 * Drawing needs a browser's canvas, so elsewhere the result is empty.
 */
export async function createDemoPhotos(
  photoStore: PhotoStore,
  weights: readonly { date: IsoDate; weightKg: number }[],
): Promise<Photo[]> {
  if (typeof OffscreenCanvas === 'undefined') return [];
  const photos: Photo[] = [];
  for (const [index, { date, weightKg }] of weights.entries()) {
    const id = `demo-photo-${index}`;
    const fileName = `${id}.jpg`;
    await photoStore.writeBytes(fileName, await drawPhoto(weightKg, index));
    photos.push({ id, fileName, takenOn: date, weightKg, createdAt: Date.parse(date) });
  }
  return photos;
}
