import type { Allergen, Hazard } from '@planner/shared';

/**
 * The words that give away a hazard or an allergen, as patterns for `anyOf`. A bare noun counts
 * only among the materials, where it is real: in a step, "the river" is as likely to be a towel.
 */
export interface Signs {
  materials?: string;
  steps?: string;
  /** Phrases that hold one of the words but not the risk. */
  except?: string;
  /** The month from which it needs no tag. */
  untilMonth?: number;
  /** The steps count only out of doors, as indoors the thing is make-believe. */
  outdoors?: true;
}

const FEW_WORDS = '(?:\\w+ ){0,3}';
const CHILD = '(?:your baby|your child|them)';
const VESSEL = '(?:bowl|tub|tray|bucket|basin|pan|sink|bath)';
const PETTING = `(?:stroke|pat|feed|brush|groom) (?:your|a friend's|the family) (?:pet|dog|cat|rabbit)`;

export const HAZARD_SIGNS: Record<Hazard, Signs> = {
  'tummy-time': {
    steps: `tummy time, tummy down, on their (?:front|forearms), (?:baby|them) (?:is |lies? |lying |down )?on(?:to)? their tummy`,
    untilMonth: 6,
  },
  holding: {
    steps: `(?:hold|carry|cradle) your baby(?!'), ${CHILD} ${FEW_WORDS}(?:on|against|over|in) your (?:bare )?(?:chest|shoulder|arms)`,
    untilMonth: 4,
  },
  sling: { materials: 'sling, baby carrier', steps: 'in (?:a|the|your) sling' },
  water: {
    materials: `${VESSEL} (?:of|with) ${FEW_WORDS}water, full of water, paddling pool, baby bath, (?:jug|saucepan) (?:of|with) ${FEW_WORDS}water`,
    steps: `(?:pour|run|put|tip) [^.]{0,30}water in(?:to)? (?:a|the|one|each) ${FEW_WORDS}${VESSEL},
      fill (?:a|the) ${FEW_WORDS}${VESSEL} with ${FEW_WORDS}water, ^in the bath, (?:is|are|sits?) in the bath,
      (?:at|during) bath ?time, bath ?water, run (?:a|the) ${FEW_WORDS}bath, duck pond, canal, footbridge, enough water, edge of a pond`,
  },
  windows: {
    steps:
      '(?:at|by|beside|near|out of|to|find) (?:a|the) (?:shut |closed |sunny |bright )?window, window ?(?:sill|pane)',
    except:
      '(?:shop|bus|train|car) window, window (?:in|of) the \\w+, (?:towards|points? to) the window',
  },
  kitchen: {
    steps: 'kitchen (?:sink|worktop|counter|cupboard|floor|drawer), worktop, while you cook',
  },
  fabric: {
    materials: 'scarf, scarves, muslin, pillowcase, flannel, tea towel',
    steps: `(?:cloth|towel|blanket|sheet) over (?:their|your (?:baby|child)'s) (?:head|face),
      (?:crawl|hide|sit)s? under (?:a|the) (?:cloth|towel|blanket|sheet)`,
    except: 'damp flannel',
    untilMonth: 24,
  },
  cords: {
    materials: 'string, ribbon, wool, (?:shoe)?lace, cord, rope, twine',
    except: 'cotton wool, wool (?:hat|sock|jumper|scarf|blanket)',
  },
  sun: { steps: 'sunshine, sunny, in the sun', outdoors: true },
  roads: {
    steps: 'pavement, kerb, (?:zebra|pelican) crossing, bus stop, (?:quiet|your) street',
    outdoors: true,
  },
  food: {
    materials: `(?:ripe|sliced|chopped|grated|mashed|cooked|boiled) (?:soft )?(?:banana|apple|pear|cheese|carrot|potato|pea|rice|fruit|avocado),
      finger food, (?:soft|slice of) (?:fruit|vegetable|bread), cooked (?:until )?soft, toast, yogh?urt, pancake, raspberries, strawberries, blueberries`,
    steps:
      '(?:they|them|child|baby) (?:can |may |to )?(?:eat|taste|nibble)s? (?:it|them|one|each|the|some)',
    except: 'yogh?urt (?:pot|tub|lid), (?:your own|grains? of|crumbs? of) [^.]+',
  },
  plants: {
    materials: `soil, compost, mud, (?:fallen|dry|autumn) (?:leaf|leaves), twig, petal, daisies, dandelion,
      (?:pine|fir) ?cone, cress, potted \\w+, (?:house|pot) ?plant`,
    steps: `(?:pick|pick up|gather|collect) ${FEW_WORDS}(?:leaf|leaves|twig|petal|daisy|daisies|dandelion|flower), fallen leaves`,
    except: 'paper \\w+',
    outdoors: true,
  },
  animals: {
    materials: 'pet',
    steps: `${PETTING}, (?:hold|touch|pick up|find) (?:a|the) (?:worm|snail|woodlouse|ladybird), city farm`,
  },
  climbing: {
    steps: `(?:child|baby|them|they) (?:can |to )?(?:climb|clamber)s? (?:up|on|onto|over), climbing frame, (?:jump|step) (?:off|down from) (?:a|the) ${FEW_WORDS}(?:step|log|wall|stump)`,
  },
  paint: {
    materials: 'paint, crayon, chalk, glue, felt (?:tip|pen), marker pen',
    except: 'paint ?(?:brush|roller)',
  },
  'raw-flour': { materials: 'flour, cornflour, (?:play ?)?dough' },
  heat: {
    materials: 'knife, kettle, skewer, grater, frying pan',
    steps: `(?:boiling|boiled) water, boil the, preheat, heat the oven, in a hot oven, simmer, bake ${FEW_WORDS}(?:for|at) \\d+, on the hob`,
    except: `(?:table|butter|blunt|plastic|child's|children's|cutlery|toddler) knife`,
  },
  scissors: {
    materials: `(?:children's|child's|safety) scissors`,
    steps: '(?:child|them|they) (?:can |to )?snip',
  },
  salt: {
    materials: 'salt, salted',
    steps: 'salt (?:dough|tray)',
    except: 'pinch of salt, salt free',
  },
  'small-parts': {
    materials: `bead, button, coin, pom ?pom, pebble, conker, acorn, bottle (?:top|cap), ice cube,
      (?:dry|dried|uncooked|raw) (?:pasta|rice|bean|pea|chickpea|spaghetti|penne), lentil,
      (?:sunflower|pumpkin) seed, dice, paper ?clip, small stone, gravel, cotton wool ball,
      ping pong ball, sequin, cork, small (?:brick|shell), lego`,
    except: `ice cube tray, with ${FEW_WORDS}button`,
  },
};

export const ALLERGEN_SIGNS: Record<Allergen, Signs> = {
  wheat: {
    materials: `flour, (?:play ?)?dough, pasta, spaghetti, penne, noodle, couscous, bread, toast,
      cracker, biscuit, cereal, pitta, chapati, tortilla, soft wrap, scone, flatbread, pancake, breadstick, semolina`,
    except:
      '(?:corn|rice|gram) flour, cereal (?:bowl|spoon), biscuit (?:cutter|tin), bread (?:board|bin)',
  },
  milk: {
    materials:
      'milk, yogh?urt, cheese, butter, custard, (?:ice|double|single|whipping) cream, pancake',
    except:
      '(?:oat|soya|coconut|breast) milk, (?:peanut|nut) butter, butter (?:knife|bean), ice cream scoop',
  },
  egg: {
    materials: 'egg, eggshell, mayonnaise, omelette, pancake',
    except: 'egg (?:cup|timer|whisk|shaped|sized), size of an egg',
  },
  peanuts: { materials: 'peanut, monkey nut' },
  nuts: { materials: 'almond, walnut, hazelnut, cashew, pistachio, pesto, marzipan, nut butter' },
  sesame: { materials: 'sesame, tahini, hummus, houmous' },
  soya: { materials: 'soya, soy, tofu, edamame' },
  fish: { materials: 'tuna, salmon, sardine, mackerel, fish finger' },
  latex: { materials: 'latex, (?:rubber|elastic) band, (?:rubber|washing up) glove' },
  pets: { materials: 'pet, (?:dog|cat) (?:food|brush)', steps: PETTING },
};
