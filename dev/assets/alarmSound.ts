import {WaveFile} from 'wavefile';

const SAMPLE_RATE_HZ = 16_000;
const MAX_SAMPLE = 32_767;
/** iOS plays its default sound in place of one that lasts 30 s or more. */
const DURATION_S = 28;
const PULSE_DURATION_S = 0.25;
/** Prevents a click at each end of a pulse. */
const FADE_DURATION_S = 0.01;

/** Hearing loss in old age spares low pitches. 0 is a pause. */
const PULSE_FREQUENCIES_HZ = [780, 520, 780, 520, 780, 520, 0, 0];
/** A square wave's harmonics, which a small speaker reproduces best. */
const HARMONICS = [1, 3, 5, 7];

function computeSample(timeS: number): number {
  const pulseIndex = Math.floor(timeS / PULSE_DURATION_S);
  const frequencyHz =
    PULSE_FREQUENCIES_HZ[pulseIndex % PULSE_FREQUENCIES_HZ.length] ?? 0;
  const elapsedS = timeS % PULSE_DURATION_S;
  const edgeDistanceS = Math.min(elapsedS, PULSE_DURATION_S - elapsedS);
  const gain = Math.min(1, edgeDistanceS / FADE_DURATION_S);
  const phase = 2 * Math.PI * frequencyHz * elapsedS;
  const amplitude = HARMONICS.reduce(
    (sum, harmonic) => sum + Math.sin(harmonic * phase) / harmonic,
    0,
  );
  return Math.round(MAX_SAMPLE * gain * amplitude);
}

export function createAlarmSound(): Uint8Array {
  const samples = Array.from(
    {length: DURATION_S * SAMPLE_RATE_HZ},
    (_, index) => computeSample(index / SAMPLE_RATE_HZ),
  );
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  return waveFile.toBuffer();
}
