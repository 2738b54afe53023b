// prettier-ignore
export const LEARNING_AREAS = [
  'communication', 'personal', 'physical', 'literacy', 'maths', 'world', 'arts',
] as const;
export type LearningArea = (typeof LEARNING_AREAS)[number];

export const PRIME_AREAS: readonly LearningArea[] = ['communication', 'personal', 'physical'];

/** `official` is the framework's name; `plain` is what a carer reads first. */
export const AREA_NAMES: Record<LearningArea, { official: string; plain: string }> = {
  communication: { official: 'Communication and Language', plain: 'Talking and listening' },
  personal: {
    official: 'Personal, Social and Emotional Development',
    plain: 'Feelings and friends',
  },
  physical: { official: 'Physical Development', plain: 'Moving and handling' },
  literacy: { official: 'Literacy', plain: 'Stories and letters' },
  maths: { official: 'Mathematics', plain: 'Numbers and shapes' },
  world: { official: 'Understanding the World', plain: 'Exploring the world' },
  arts: { official: 'Expressive Arts and Design', plain: 'Making and imagining' },
};

export const GOAL_DETAILS = {
  listening: { area: 'communication', plain: 'listening and understanding' },
  speaking: { area: 'communication', plain: 'putting ideas into words' },
  'self-regulation': { area: 'personal', plain: 'handling feelings and waiting' },
  'managing-self': { area: 'personal', plain: 'doing things for themselves' },
  relationships: { area: 'personal', plain: 'getting on with others' },
  'gross-motor': { area: 'physical', plain: 'strength, balance and big movements' },
  'fine-motor': { area: 'physical', plain: 'control of hands and fingers' },
  comprehension: { area: 'literacy', plain: 'following and retelling stories' },
  'word-reading': { area: 'literacy', plain: 'linking sounds to letters' },
  writing: { area: 'literacy', plain: 'making marks that mean something' },
  number: { area: 'maths', plain: 'counting and knowing how many' },
  patterns: { area: 'maths', plain: 'noticing pattern, shape and size' },
  'past-and-present': { area: 'world', plain: 'a sense of then and now' },
  'people-and-communities': { area: 'world', plain: 'knowing how people live' },
  'natural-world': { area: 'world', plain: 'finding out how the world works' },
  creating: { area: 'arts', plain: 'making things with materials' },
  imagining: { area: 'arts', plain: 'pretending, singing and performing' },
} as const satisfies Record<string, { area: LearningArea; plain: string }>;
export type Goal = keyof typeof GOAL_DETAILS;
export const GOALS = Object.keys(GOAL_DETAILS) as Goal[];

export const CHARACTERISTICS = [
  'playing-and-exploring',
  'active-learning',
  'thinking-critically',
] as const;
export type Characteristic = (typeof CHARACTERISTICS)[number];
