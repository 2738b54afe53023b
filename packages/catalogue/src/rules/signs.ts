import type { Allergen, Hazard } from '@planner/shared';
import { anyOf } from './words';

/**
 * The words that give away a hazard or an allergen. A noun counts only among the materials, where
 * it is real: in a step, "the river" is as likely to be a towel. Phrases count in the steps too.
 */
export interface Signs {
  materials?: RegExp;
  steps?: RegExp;
  /** Phrases that hold one of the words but not the risk. */
  except?: RegExp;
  /** The month from which it needs no tag. */
  untilMonth?: number;
}

function signs(words: {
  materials?: string;
  steps?: string;
  except?: string;
  untilMonth?: number;
}): Signs {
  return {
    materials: words.materials ? anyOf(words.materials) : undefined,
    steps: words.steps ? anyOf(words.steps) : undefined,
    except: words.except ? anyOf(words.except, 'g') : undefined,
    untilMonth: words.untilMonth,
  };
}

const PACKAGING = '(?:box|tub|pot|carton|bottle|packet|tin|lid|bowl|spoon|cup|jug|board|bag)';
const FOODS = `banana, apple, pear, satsuma, strawberry, strawberries, blueberries, raspberries,
  cucumber, melon, avocado, toast, bread, cracker, yoghurt, cheese, porridge, fruit, snack,
  finger food, cooked \\w+`;

export const HAZARD_SIGNS: Record<Hazard, Signs> = {
  'tummy-time': signs({
    steps:
      'tummy time, (?:lay|lie|put|place|settle|roll) (?:your baby|them) (?:down )?on(?:to)? their (?:tummy|front)',
    untilMonth: 6,
  }),
  holding: signs({
    steps:
      "(?:hold|carry|cradle) your baby(?!'), (?:your baby|them) (?:\\w+ )?(?:on|against) your (?:bare )?(?:chest|shoulder)",
    untilMonth: 4,
  }),
  sling: signs({ materials: 'sling, baby carrier', steps: 'in (?:a|the|your) sling' }),
  water: signs({
    materials: '(?:bowl|tub|tray|bucket|basin|pan|jug) of (?:\\w+ ){0,2}water, paddling pool',
    steps: `(?:pour|run|put|tip) [^.]{0,30}water in(?:to)? (?:a|the|one|each) (?:\\w+ ){0,2}(?:bowl|tub|tray|bucket|basin|sink|bath),
      (?:fill|filled) (?:a|the) (?:\\w+ ){0,2}(?:bowl|tub|tray|bucket|basin|sink|bath) with [^.]{0,20}water,
      (?:your child|your baby|they) (?:is|are|sits?) in the bath, (?:at|during) bath ?time, run (?:a|the) (?:\\w+ )?bath,
      (?:to|by|beside|at) (?:a|the) (?:duck pond|canal)`,
  }),
  windows: signs({
    steps:
      '(?:at|by|beside|out of|to) (?:a|the) (?:shut |closed |sunny |bright )?window, window ?sill, window ?pane',
    except: 'window (?:in|of) the \\w+, shop window, (?:bus|train|car) window',
  }),
  kitchen: signs({ steps: 'kitchen (?:sink|worktop|counter|cupboard|floor), worktop' }),
  fabric: signs({
    materials: 'scarf, scarves, muslin, pillowcase',
    steps:
      "(?:cloth|towel|blanket|sheet|flannel) over (?:their|your (?:baby|child)'s) (?:head|face), (?:crawl|hide|sit)s? under (?:a|the) (?:cloth|towel|blanket|sheet)",
    untilMonth: 24,
  }),
  cords: signs({
    materials: 'string, ribbon, wool, (?:shoe)?lace, cord, rope, twine',
    except: 'cotton wool, wool(?:len)? (?:hat|sock|jumper|scarf|blanket)',
  }),
  sun: signs({
    steps: '(?:in|into) (?:the )?(?:full|bright|hot|direct) sun(?:shine)?',
    except: '(?:never|not) in \\w+ sun(?:shine)?',
  }),
  roads: signs({
    steps: 'pavement, kerb, (?:zebra|pelican) crossing, (?:along|down|up) your (?:street|road)',
  }),
  food: signs({
    steps: `(?:they|them|child|baby) (?:can |may |to )?(?:eat|taste|nibble)s? (?:it|them|one|each|the|some)`,
    materials: `(?:ripe|sliced|chopped|grated|mashed|cooked) (?:${FOODS.split(/,\s+/).join('|')}), finger food, snack`,
    except: `\\w+ ${PACKAGING}`,
  }),
  plants: signs({
    materials:
      'soil, compost, mud, (?:fallen|dry|autumn) leaves, twig, petal, daisies, dandelion, pine ?cone, cress',
    steps:
      '(?:pick|pick up|gather|collect) (?:\\w+ ){0,3}(?:leaves|twigs|petals|daisies|dandelions)',
    except: 'paper \\w+',
  }),
  animals: signs({
    steps:
      "(?:stroke|pat|feed|brush|groom) (?:your|a friend's|the family) (?:pet|dog|cat|rabbit), (?:hold|touch|pick up) (?:a|the) (?:worm|snail|woodlouse|ladybird)",
  }),
  climbing: signs({
    steps:
      '(?:child|baby|them|they) (?:can |to )?(?:climb|clamber)s? (?:up|on|onto|over), climbing frame',
  }),
  paint: signs({
    materials: 'paint, crayon, chalk, glue, felt (?:tip|pen), marker pen',
    except: 'paint ?(?:brush|roller)',
  }),
  'raw-flour': signs({
    materials: 'flour, cornflour, (?:play ?)?dough',
    except: `flour ${PACKAGING}`,
  }),
  heat: signs({
    materials: 'sharp knife, kettle, skewer, grater',
    steps:
      '(?:boiling|boiled) water, preheat, (?:heat|light) the oven, bake (?:\\w+ ){0,3}(?:for|at) \\d+, on the hob',
  }),
  scissors: signs({
    materials: "(?:children's|child's|safety) scissors",
    steps: '(?:child|them|they) (?:can |to )?snip',
  }),
  salt: signs({
    materials: 'salt, salted',
    steps: 'salt (?:dough|tray)',
    except: '(?:no|without) salt, salt free',
  }),
  'small-parts': signs({
    materials: `bead, button, coin, pom ?pom, pebble, conker, acorn, bottle (?:top|cap), ice cube,
      (?:dry|dried|uncooked|raw) (?:pasta|rice|bean|pea|chickpea|lentil|spaghetti|penne), lentil,
      dice, paper ?clip, small stone, gravel, cotton wool ball, ping pong ball, sequin, cork`,
    except: 'ice cube tray, with (?:\\w+ ){0,3}button',
  }),
};

export const ALLERGEN_SIGNS: Record<Allergen, Signs> = {
  wheat: signs({
    materials:
      'flour, (?:play ?)?dough, pasta, spaghetti, penne, noodle, couscous, bread, toast, cracker, biscuit, cereal, pitta, chapati, tortilla, breadstick, semolina',
    except:
      '(?:corn|rice|gram) flour, cereal (?:bowl|spoon), biscuit (?:cutter|tin), bread (?:board|bin)',
  }),
  milk: signs({
    materials: 'milk, yogh?urt, cheese, butter, custard, ice cream, cream',
    except:
      '(?:oat|soya|coconut|breast) milk, (?:peanut|nut) butter, butter (?:knife|bean), (?:sun|nappy|hand|baby|moisturising|usual|skin) cream, ice cream scoop',
  }),
  egg: signs({
    materials: 'egg, eggshell, mayonnaise',
    except: 'egg (?:cup|timer|whisk|shaped|sized)',
  }),
  peanuts: signs({ materials: 'peanut, monkey nut' }),
  nuts: signs({
    materials: 'almond, walnut, hazelnut, cashew, pistachio, pesto, marzipan, nut butter',
  }),
  sesame: signs({ materials: 'sesame, tahini, hummus, houmous' }),
  soya: signs({ materials: 'soya, soy, tofu, edamame' }),
  fish: signs({ materials: 'tuna, salmon, sardine, mackerel, fish finger' }),
  latex: signs({ materials: 'latex, (?:rubber|elastic) band, (?:rubber|washing up) glove' }),
  pets: signs({
    materials: 'pet, (?:dog|cat) (?:food|brush)',
    steps: "(?:stroke|pat|feed|brush|groom) (?:your|a friend's|the family) (?:pet|dog|cat|rabbit)",
  }),
};
