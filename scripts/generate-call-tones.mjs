// Synthesises the ringtone and the ringback tone into assets/sounds/. It needs `lame` on PATH.
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const SAMPLE_RATE_HZ = 22_050;
const MAX_SAMPLE_VALUE = 32_767;

/** A rising E major arpeggio, twice. */
const RINGTONE_NOTES = [0, 0.75].flatMap((phraseStartSeconds) =>
  [659.26, 830.61, 987.77, 1318.51].map((frequencyHz, index) => ({
    frequencyHz,
    startSeconds: phraseStartSeconds + index * 0.12,
  })),
);

function getSine(frequencyHz, seconds) {
  return Math.sin(2 * Math.PI * frequencyHz * seconds);
}

function getChimeSample(frequencyHz, seconds) {
  if (seconds < 0) return 0;
  const envelope = Math.min(1, seconds / 0.004) * Math.exp(-5 * seconds);
  return envelope * (0.38 * getSine(frequencyHz, seconds) + 0.06 * getSine(3 * frequencyHz, seconds));
}

function getRingtoneSample(seconds) {
  return RINGTONE_NOTES.reduce(
    (sum, note) => sum + getChimeSample(note.frequencyHz, seconds - note.startSeconds),
    0,
  );
}

/** One second of 425 Hz, faded in and out so that it does not click. */
function getRingbackSample(seconds) {
  const envelope = Math.max(0, Math.min(1, seconds / 0.03, (1 - seconds) / 0.03));
  return 0.22 * envelope * getSine(425, seconds);
}

function writeTone(fileName, durationSeconds, getSample) {
  const samples = Int16Array.from(
    { length: durationSeconds * SAMPLE_RATE_HZ },
    (_, index) => MAX_SAMPLE_VALUE * getSample(index / SAMPLE_RATE_HZ),
  );
  const outputPath = fileURLToPath(new URL(`../assets/sounds/${fileName}`, import.meta.url));
  const options = ['--quiet', '-r', '-s', String(SAMPLE_RATE_HZ / 1000), '-m', 'm', '-V', '6'];
  execFileSync('lame', [...options, '-', outputPath], { input: samples });
}

// react-native-incall-manager finds the tones by these names.
writeTone('incallmanager_ringtone.mp3', 3, getRingtoneSample);
writeTone('incallmanager_ringback.mp3', 4, getRingbackSample);
