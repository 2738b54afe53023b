/** Each hazard's one standard warning, and the month from which a child may touch or eat it. */
export const HAZARD_DETAILS = {
  'tummy-time': {
    fromMonth: 0,
    name: 'Tummy time',
    warning:
      'Only while your baby is awake and you are watching. A sleepy baby goes on their back in the cot.',
  },
  holding: {
    fromMonth: 0,
    name: 'Holding your baby',
    warning:
      'Support the head and keep the nose and mouth clear. Never doze together on a sofa or chair.',
  },
  sling: {
    fromMonth: 0,
    name: 'Sling',
    warning: 'Keep it tight, with their face in view and their chin off their chest.',
  },
  water: {
    fromMonth: 0,
    name: 'Water',
    warning:
      'Stay within arm’s reach. Test the temperature of any water you run, and empty it afterwards. Hold hands near ponds and streams.',
  },
  windows: {
    fromMonth: 0,
    name: 'Windows',
    warning: 'Keep the window shut, your child off the sill and blind cords out of reach.',
  },
  kitchen: {
    fromMonth: 0,
    name: 'Kitchen',
    warning: 'Play well away from hot drinks, hobs, knives, cleaners and laundry capsules.',
  },
  fabric: {
    fromMonth: 0,
    name: 'Cloth',
    warning: 'Never leave cloth over a face, or with a baby. Put it away when you finish.',
  },
  cords: {
    fromMonth: 0,
    name: 'String and ribbon',
    warning:
      'For under-threes, 22 cm at most and no loops. With older children, watch closely and put it away afterwards.',
  },
  sun: {
    fromMonth: 0,
    name: 'Sun',
    warning:
      'Babies under 6 months stay in the shade, and indoors on hot days. Older children need shade, a hat and sunscreen when it is sunny. Never cover a pram.',
  },
  roads: {
    fromMonth: 0,
    name: 'Roads',
    warning: 'Near traffic, hold hands or keep your child strapped in. Pause the game to cross.',
  },
  food: {
    fromMonth: 6,
    name: 'Food',
    warning:
      'Your child eats sitting down while you watch. Use only foods they have already eaten safely, and quarter round ones lengthways.',
  },
  plants: {
    fromMonth: 6,
    name: 'Plants and soil',
    warning:
      'Touch only plants you know are harmless, keep everything out of mouths and wash hands afterwards.',
  },
  animals: {
    fromMonth: 6,
    name: 'Animals',
    warning: 'Stay between your child and the animal, and wash hands afterwards.',
  },
  climbing: {
    fromMonth: 8,
    name: 'Climbing',
    warning:
      'Keep it low, soft and within your reach, away from stairs, windows and furniture that could tip.',
  },
  paint: {
    fromMonth: 12,
    name: 'Paint and crayons',
    warning: 'Use non-toxic paint, glue, chunky chalk and crayons, and keep them out of mouths.',
  },
  'raw-flour': {
    fromMonth: 24,
    name: 'Raw flour',
    warning:
      'Uncooked flour, cornflour and dough can carry germs. No tasting, and wash hands afterwards.',
  },
  heat: {
    fromMonth: 24,
    name: 'Hot or sharp',
    warning: 'You do everything hot or sharp, with your child well clear.',
  },
  scissors: {
    fromMonth: 30,
    name: 'Scissors',
    warning: 'Children’s scissors only, used sitting down beside you.',
  },
  salt: {
    fromMonth: 36,
    name: 'Salt',
    warning: 'Salt dough, salted play dough and salt trays are poisonous if eaten, to pets too.',
  },
  'small-parts': {
    fromMonth: 36,
    name: 'Small parts',
    warning:
      'These can choke. Keep them out of mouths, noses and ears, and gather every one afterwards.',
  },
} as const satisfies Record<string, { fromMonth: number; name: string; warning: string }>;

export type Hazard = keyof typeof HAZARD_DETAILS;
export const HAZARDS = Object.keys(HAZARD_DETAILS) as Hazard[];
