import { spectrumOf } from '@/tests/sound/measure';

import { expect, test } from './support/app';
import { fingerOn, settled, TOUCH_SCREEN } from './support/touch';

const ON_AIR = { mode: 'onAir', manners: 0, callers: 2, baseWpm: 50 };

const expectAt = (app, text) =>
  expect(app.id('filter')).toHaveAttribute('aria-valuetext', text);

/** Lets `passband` find the stages that the app makes. */
function noteStages() {
  window.stages = [];
  window.BiquadFilterNode = class extends BiquadFilterNode {
    constructor(...given) {
      super(...given);
      window.stages.push(this);
    }
  };
}

/** The centre and width at -3 dB, in Hz, of those stages as they are now. */
function passband() {
  const pitches = Float32Array.from({ length: 1500 }, (_, hz) => hz);
  const gains = pitches.map(() => 1);
  for (const stage of window.stages) {
    const each = pitches.slice();
    stage.getFrequencyResponse(pitches, each, pitches.slice());
    each.forEach((gain, hz) => (gains[hz] *= gain));
  }
  const halfPower = Math.max(...gains) * Math.SQRT1_2;
  const passed = pitches.filter((hz) => gains[hz] > halfPower);
  return [(passed[0] + passed.at(-1)) / 2, passed.length];
}

for (const toneCentreHz of [450, 900]) {
  test(`the arrow keys set the filter at a tone centre of ${toneCentreHz} Hz, and the field can still be edited`, async ({
    app,
    page,
  }) => {
    await page.addInitScript(noteStages);
    await app.open({ ...ON_AIR, toneCentreHz });
    await app.start();
    await expectAt(app, 'Wide');
    async function press(keys, centreHz, widthHz) {
      for (const key of keys) await page.keyboard.press(key);
      await expectAt(app, `${centreHz} hertz, ${widthHz} wide`);
      await expect(async () => {
        const [centre, width] = await page.evaluate(passband);
        expect(Math.abs(centre - centreHz)).toBeLessThan(2);
        expect(Math.abs(width / widthHz - 1)).toBeLessThan(0.15);
      }).toPass({ timeout: 15_000 });
    }
    await press(['ArrowLeft', 'ArrowDown'], toneCentreHz - 50, 250);
    await page.keyboard.type('KA');
    await press(
      ['ArrowLeft', 'ArrowUp', 'Shift+ArrowDown', '1'],
      toneCentreHz - 25,
      120,
    );
    await expect(app.id('call-input')).toHaveValue('K1A');
    await page.keyboard.press('Shift+ArrowUp');
    await page.keyboard.press('Shift+ArrowUp');
    await expectAt(app, 'Wide');
  });
}

test.describe('by touch', () => {
  test.use(TOUCH_SCREEN);

  test('a drag on the band moves the filter, the noise follows it, and the field keeps its focus', async ({
    app,
    page,
  }) => {
    await app.open({ ...ON_AIR, noise: 1 });
    await app.start();
    await settled(page);
    const finger = await fingerOn(page);
    const { x, y, width } = await app.id('filter').boundingBox();
    // Android's Back gesture takes touches that begin nearer the edge.
    expect(x).toBeGreaterThanOrEqual(40);
    const middle = { x: x + width / 2, y: y + 20 };
    await finger.tap(middle);
    await expectAt(app, '750 hertz, 250 wide');
    await finger.swipe(middle, { dx: -10 - width / 2, dy: -30 });
    await app.id('filter-width').tap();
    await expectAt(app, '500 hertz, 120 wide');
    await expect(app.id('call-input')).toBeFocused();

    const { left: before, sampleRate } = await app.listenFor(6);
    const { left } = await app.listenFor(before.length / sampleRate + 1.5);
    const { powerIn } = spectrumOf(left.subarray(-sampleRate), sampleRate);
    expect(powerIn(420, 580) / powerIn(0, 3000)).toBeGreaterThan(0.85);

    await app.id('filter-width').tap();
    await expectAt(app, 'Wide');
  });
});
