import { createCanvas } from '@napi-rs/canvas';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const POINTS_PER_INCH = 72;
const MM_PER_INCH = 25.4;
const THERMAL_PRINTER_DPI = 203;

/** A PDF's first page as a receipt printer would put it on paper. */
export async function rasterise(pdf: Buffer): Promise<{ pages: number; widthMm: number; png: Buffer }> {
  const document = await getDocument({ data: new Uint8Array(pdf) }).promise;
  const page = await document.getPage(1);
  const viewport = page.getViewport({ scale: THERMAL_PRINTER_DPI / POINTS_PER_INCH });
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
  const widthMm = (viewport.width / THERMAL_PRINTER_DPI) * MM_PER_INCH;
  return { pages: document.numPages, widthMm, png: canvas.toBuffer('image/png') };
}
