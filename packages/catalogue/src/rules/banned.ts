import { firstMatch, sentencesOf, without } from './words';

const BANNED = `
  balloon, water bead, marble, magnet, magnetic, (?:button|coin) (?:battery|batteries|cell),
  tea ?light, candle, fairy light, glitter, slime, borax, shaving (?:foam|cream), essential oil,
  (?:foil|space|emergency) blanket,
  (?:plastic|carrier|freezer|sandwich|zip|zip ?lock?|polythene|bin) bag, bin liner,
  glass (?:jar|bottle|bowl), drinking glass, (?:coloured|craft) sand, whole (?:pea)?nut, popcorn,
  (?:hard|boiled) sweet, marshmallow, jelly cube, whole grape,
  (?:carrot|apple|sausage) (?:rounds|coin), rounds of (?:raw )?(?:carrot|apple|sausage), honey,
  kidney bean, wild (?:berry|berries|mushroom|fungi), baby walker, door bouncer,
  (?:toss|throw|shake) your (?:baby|child)(?!'), swing (?:them|your baby|your child) by,
  (?:tie|knot|loop|hang) [^.]{1,40} a?round (?:their|your (?:baby|child)'s) neck,
  (?:in|into|on|onto|over|above|to) (?:the|their) cot, taste safe, safe depth
`;

// Figures of speech, and the one thing that does belong in a cot.
const HARMLESS = `
  (?:pretend|imaginary|invisible|paper|finger) (?:birthday )?(?:balloon|candle|honey|popcorn),
  (?:like|as|be|being|becomes?|(?:finger|fingers|tummy) (?:is|are)) (?:an? |the )?(?:\\w+ ){0,2}(?:balloon|candle|magnet|popcorn),
  (?:balloon|candle) breath, hot air balloon, honey ?bee, (?:snail|slug)(?:'s)? slime,
  (?:back|sleep|down) in (?:the|their) cot
`;

/** The first thing in some text that no activity or guide may use, at any age. */
export function bannedThingIn(texts: readonly (string | undefined)[]): string | undefined {
  return firstMatch(without(sentencesOf(texts), HARMLESS), BANNED);
}

export const bannedMessage = (thing: string) =>
  `names "${thing}", which the safety rules forbid at every age: use something else`;
