import { createLevelMeter, FULL_SCALE_DB } from './level-meter';

function levelOf(hertz, sampleRate, weighting, amplitude = 0.5) {
  const levels = [];
  const hear = createLevelMeter(sampleRate, weighting, (level) => levels.push(level));
  const wave = Float32Array.from(
    { length: sampleRate },
    (_, at) => amplitude * Math.sin((2 * Math.PI * hertz * at) / sampleRate),
  );
  for (let at = 0; at < wave.length; at += 1000) hear(wave.subarray(at, at + 1000));
  return levels.at(-1);
}

describe.each([44100, 48000])('at %i Hz', (sampleRate) => {
  test.each([
    [31.62, -39.4],
    [100, -19.1],
    [1000, 0],
    [4000, 1.0],
  ])('A-weighting at %d Hz is %d dB', (hertz, gain) => {
    expect(Math.abs(levelOf(hertz, sampleRate, 'A') - levelOf(hertz, sampleRate, 'Z') - gain)).toBeLessThan(0.5);
  });
});

test('Z-weighting is the plain level, and silence is zero', () => {
  expect(levelOf(1000, 48000, 'Z', 1)).toBeCloseTo(FULL_SCALE_DB - 3.01, 1);
  expect(levelOf(1000, 48000, 'A', 0)).toBe(0);
});
