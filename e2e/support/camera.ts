import { writeFileSync } from 'node:fs';
import QRCode from 'qrcode';

const WIDTH = 640;
const HEIGHT = 480;
const QR_PIXELS = 280;
const WHITE = 235;
const BLACK = 16;
const NO_COLOUR = 128;

function videoOf(text: string | null): Buffer {
  const brightness = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  if (text !== null) {
    const { modules } = QRCode.create(text);
    const scale = Math.floor(QR_PIXELS / modules.size);
    const side = scale * modules.size;
    const corner = Math.floor((HEIGHT - side) / 2) * WIDTH + Math.floor((WIDTH - side) / 2);
    for (let y = 0; y < side; y++) {
      for (let x = 0; x < side; x++) {
        if (modules.get(Math.floor(y / scale), Math.floor(x / scale)))
          brightness[corner + y * WIDTH + x] = BLACK;
      }
    }
  }
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  return Buffer.concat([header, brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR)]);
}

/** Chromium's camera, fed from a video file of one frame. */
export class FakeCamera {
  constructor(private readonly file: string) {
    writeFileSync(file, videoOf(null));
  }

  get flags(): string[] {
    return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${this.file}`];
  }

  /** Holds a QR code in front of the camera, or nothing. The file is rewritten in place, so a running camera sees it. */
  show(text: string | null): void {
    writeFileSync(this.file, videoOf(text), { flag: 'r+' });
  }
}
