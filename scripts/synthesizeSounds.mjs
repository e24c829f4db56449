// Synthesises the three sound effects as 16-bit mono WAV files.

import { Buffer } from "node:buffer";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

const PROJECT_ROOT = path.resolve(import.meta.dirname, "..");

// The Xcode project references assets/sounds. Android needs its own copy in res/raw.
const OUTPUT_DIRECTORIES = ["assets/sounds", "android/app/src/main/res/raw"];

const SAMPLE_RATE = 44_100;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;
const WAV_HEADER_BYTES = 44;

// Linear ramps at both ends prevent clicks.
const ATTACK_SECONDS = 0.003;
const FADE_OUT_SECONDS = 0.03;

// Each timbre lists partials. `ratio` multiplies the note's frequency.
const MARIMBA = [
    { ratio: 1, gain: 1 },
    { ratio: 4, gain: 0.2 },
];
const CHIME = [
    { ratio: 1, gain: 1 },
    { ratio: 2, gain: 0.25 },
    { ratio: 3, gain: 0.08 },
];
// Strong overtones keep a low note audible on a phone's speaker.
const REED = [
    { ratio: 1, gain: 1 },
    { ratio: 2, gain: 0.6 },
    { ratio: 3, gain: 0.4 },
];

// Frequencies are in hertz, and `duration`, `start` and `decay` in seconds.
const SOUNDS = {
    // A single B5.
    add: {
        timbre: MARIMBA,
        duration: 0.12,
        peak: 0.5,
        notes: [{ frequency: 987.77, start: 0, decay: 0.028 }],
    },
    // A rising E major arpeggio.
    complete: {
        timbre: CHIME,
        duration: 0.65,
        peak: 0.7,
        notes: [
            { frequency: 987.77, start: 0, decay: 0.06 },
            { frequency: 1318.51, start: 0.07, decay: 0.08 },
            { frequency: 1661.22, start: 0.14, decay: 0.12 },
        ],
    },
    // A falling minor third.
    error: {
        timbre: REED,
        duration: 0.42,
        peak: 0.7,
        notes: [
            { frequency: 392, start: 0, decay: 0.05 },
            { frequency: 329.63, start: 0.13, decay: 0.075 },
        ],
    },
};

const sumValues = values => values.reduce((total, value) => total + value, 0);

const calculateNoteAmplitude = ({ frequency, start, decay }, timbre, time) => {
    const elapsed = time - start;
    if (elapsed < 0) {
        return 0;
    }
    // Higher partials decay faster, as on a struck bar.
    const partialAmplitudes = timbre.map(
        ({ ratio, gain }) =>
            gain *
            Math.exp((-elapsed * Math.sqrt(ratio)) / decay) *
            Math.sin(2 * Math.PI * frequency * ratio * elapsed),
    );
    return Math.min(1, elapsed / ATTACK_SECONDS) * sumValues(partialAmplitudes);
};

/** Returns samples normalised to the range from -peak to peak. */
const synthesizeSamples = ({ timbre, duration, peak, notes }) => {
    const samples = Array.from({ length: Math.round(duration * SAMPLE_RATE) }, (_, index) => {
        const time = index / SAMPLE_RATE;
        const fadeGain = Math.min(1, (duration - time) / FADE_OUT_SECONDS);
        return fadeGain * sumValues(notes.map(note => calculateNoteAmplitude(note, timbre, time)));
    });
    const maxAmplitude = Math.max(...samples.map(Math.abs));
    return samples.map(sample => (sample / maxAmplitude) * peak);
};

const encodeWav = samples => {
    const dataBytes = samples.length * BYTES_PER_SAMPLE;
    const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
    wav.write("RIFF", 0);
    wav.writeUInt32LE(wav.length - 8, 4);
    wav.write("WAVEfmt ", 8);
    wav.writeUInt32LE(16, 16); // format chunk size
    wav.writeUInt16LE(1, 20); // PCM
    wav.writeUInt16LE(1, 22); // channel count
    wav.writeUInt32LE(SAMPLE_RATE, 24);
    wav.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
    wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
    wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
    wav.write("data", 36);
    wav.writeUInt32LE(dataBytes, 40);
    samples.forEach((sample, index) => {
        const offset = WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE;
        wav.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), offset);
    });
    return wav;
};

for (const [soundName, sound] of Object.entries(SOUNDS)) {
    const wav = encodeWav(synthesizeSamples(sound));
    for (const outputDirectory of OUTPUT_DIRECTORIES) {
        await mkdir(path.join(PROJECT_ROOT, outputDirectory), { recursive: true });
        await writeFile(path.join(PROJECT_ROOT, outputDirectory, `${soundName}.wav`), wav);
    }
    console.log(`${soundName}.wav: ${wav.length} bytes`);
}
