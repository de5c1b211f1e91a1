import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const FRAME_PAUSE_MS = 120;

// Left to itself, the decoder fetches its WebAssembly from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

/** Shows the camera in `video` until it sees a QR code or `signal` aborts, then turns it off. */
export async function readFromCamera(
  video: HTMLVideoElement,
  facingMode: string,
  signal: AbortSignal,
): Promise<string | null> {
  const stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode } });
  try {
    if (signal.aborted) return null;
    video.srcObject = stream;
    await video.play();
    const frame = new OffscreenCanvas(video.videoWidth, video.videoHeight).getContext('2d', {
      willReadFrequently: true,
    });
    while (frame && !signal.aborted) {
      const { width, height } = frame.canvas;
      frame.drawImage(video, 0, 0, width, height);
      const [found] = await readBarcodes(frame.getImageData(0, 0, width, height), { formats: ['QRCode'] });
      if (found && !signal.aborted) return found.text;
      await new Promise((resume) => setTimeout(resume, FRAME_PAUSE_MS));
    }
    return null;
  } finally {
    stream.getTracks().forEach((track) => track.stop());
  }
}
