import { expect, test } from 'vitest';
import { palettes, paywallColours, tintOf, TONES } from './tokens';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}
const contrast = (a: string, b: string) =>
  Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

test.each(Object.entries(palettes))(
  '%s text meets WCAG AA on every ground that it is set on',
  (_, colours) => {
    const pairs = [
      ...TONES.flatMap((tone) =>
        (['ground', 'card', 'onSolid', tintOf(tone)] as const).map((ground) => [
          colours[tone],
          colours[ground],
        ]),
      ),
      ...(['ground', 'card', ...TONES.map(tintOf)] as const).flatMap((ground) =>
        [colours.ink, colours.muted].map((text) => [text, colours[ground]]),
      ),
      [paywallColours.ink, paywallColours.ground[0]],
      [paywallColours.onAction, paywallColours.action],
    ];
    expect(pairs.filter(([text, ground]) => contrast(text, ground) < 4.5)).toEqual([]);
  },
);
