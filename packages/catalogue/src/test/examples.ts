import type { Source } from '../load';
import { activityFile, guideFile } from '../folder';
import type { WrittenActivity, WrittenGuide } from '../schema';

export const FERRY: WrittenActivity = {
  id: 'flannel-ferry',
  version: 1,
  title: 'Flannel ferry',
  emoji: '💧',
  summary: 'Move water from one bowl to another with nothing but a flannel.',
  minAgeMonths: 19,
  maxAgeMonths: 30,
  minutes: 10,
  prepMinutes: 2,
  mess: 'some',
  energy: 'calm',
  timeSlots: ['morning', 'afternoon'],
  setting: 'either',
  weatherOk: ['dry', 'wet', 'hot', 'cold'],
  seasons: [],
  interestTags: ['water', 'sensory'],
  keywords: ['flannel', 'squeezing'],
  materials: ['Two plastic bowls', 'A clean flannel'],
  steps: [
    'Pour a cup of water into one bowl.',
    'Soak the flannel, then squeeze it over the empty bowl.',
    'Hand it over and wait for the drips.',
  ],
  say: "It was heavy, and now it's light.",
  easier: 'Squeeze together.',
  harder: 'Move the bowls apart.',
  why: 'Squeezing works the hand muscles.',
  learningAreas: ['physical', 'world'],
  goals: ['fine-motor', 'natural-world'],
  characteristic: 'active-learning',
  needs: ['sitting'],
  hazards: ['water', 'fabric'],
  allergens: [],
  safety: 'Wipe up spills.',
};

export const SOCKS: WrittenActivity = {
  id: 'sock-toss',
  version: 1,
  title: 'Sock toss',
  emoji: '🧦',
  summary: 'Throw rolled socks at a basket.',
  minAgeMonths: 18,
  maxAgeMonths: 30,
  minutes: 5,
  prepMinutes: 1,
  mess: 'none',
  energy: 'busy',
  timeSlots: ['morning'],
  setting: 'indoor',
  weatherOk: ['dry', 'wet'],
  seasons: [],
  interestTags: ['balls'],
  keywords: [],
  materials: ['A laundry basket'],
  steps: [
    'Roll some socks into balls.',
    'Stand one step from the basket.',
    'Take turns to throw, and cheer the misses too.',
  ],
  say: 'Ready, steady… in!',
  easier: 'Drop them in from above.',
  harder: 'Take a step back.',
  why: 'Letting go at the right moment takes practice.',
  learningAreas: ['physical', 'personal'],
  goals: ['gross-motor', 'relationships'],
  characteristic: 'playing-and-exploring',
  needs: ['standing'],
  hazards: [],
  allergens: [],
};

export const ROLL: WrittenActivity = {
  ...SOCKS,
  id: 'tunnel-roll',
  title: 'Tunnel roll',
  emoji: '⚽',
  summary: 'Roll a ball between your feet.',
  materials: ['A large ball'],
  steps: [
    'Make an arch with your legs.',
    'Ask your child to roll the ball through.',
    'Turn round and send it back.',
  ],
  say: 'Here it comes: through the tunnel!',
  easier: 'Sit close together.',
  harder: 'Make the arch narrower.',
  why: 'Aiming joins eye and hand.',
};

export const GUIDE: WrittenGuide = {
  band: '18-23',
  area: 'physical',
  notice: 'Your child may carry things everywhere. They like a job.',
  ways: ['Let them walk.', 'Hand over the spoon.', 'Dance before tea.'],
  activityIds: [FERRY.id, SOCKS.id, ROLL.id],
};

export function sourceOf(activities: WrittenActivity[], guides: WrittenGuide[] = []): Source {
  return {
    activities: activities.map((value) => ({ file: activityFile(value), value })),
    guides: guides.map((value) => ({ file: guideFile(value), value })),
    characteristics: [],
    signOffs: [],
    unreadable: [],
    texts: new Map(),
  };
}
