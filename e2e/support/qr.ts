import { expect, type Locator, type Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** The text of the QR code in a PNG, or null if none can be read. */
export function decodeQr(png: Buffer): string | null {
  const { data, width, height } = PNG.sync.read(png);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data ?? null;
}

/** Reads a QR code off the screen as a scanner would, waiting until one is there. */
export async function readQr(target: Page | Locator): Promise<string> {
  let text: string | null = null;
  await expect
    .poll(async () => (text = decodeQr(await target.screenshot())), 'a readable QR code')
    .not.toBeNull();
  return text!;
}
