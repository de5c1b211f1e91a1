const NOTES_HZ = { accepted: [880, 1320], limited: [660, 660], refused: [220, 220, 220] };
const NOTE_SECONDS = 0.12;

let audio: AudioContext | undefined;

/** Staff look at the guest's phone while they scan, so each kind of answer has its own sound. */
export function beep(tone: keyof typeof NOTES_HZ): void {
  const context = (audio ??= new AudioContext());
  const volume = new GainNode(context, { gain: 0.1 });
  volume.connect(context.destination);
  NOTES_HZ[tone].forEach((frequency, index) => {
    const note = new OscillatorNode(context, { frequency, type: 'square' });
    const startAt = context.currentTime + index * NOTE_SECONDS;
    note.connect(volume);
    note.start(startAt);
    note.stop(startAt + NOTE_SECONDS * 0.7);
  });
}
