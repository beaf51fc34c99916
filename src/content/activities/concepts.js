/** The lexicon's nouns that activities draw from, grouped by what they have in common. */
import { getLexeme } from '../lexicon';
import { hasPhoto } from '../pictures';
import { shuffleOthers } from './options';

/** Resolves whitespace-separated lexeme ids. Throws on an unknown id. */
export function parseLexemes(idList) {
  return idList
    .trim()
    .split(/\s+/)
    .map(id => {
      const lexeme = getLexeme(id);
      if (!lexeme) {
        throw new Error(`Unknown lexeme id "${id}"`);
      }
      return lexeme;
    });
}

/**
 * Domain -> categories. Every noun is recognisable at tile size in each style, and none names
 * a class that includes another one, so any two can be choices of the same item.
 */
const DOMAINS = {
  food: [
    'apple banana strawberry tangerine grapes watermelon peach kiwi pineapple cherry lemon',
    'carrot cucumber tomato potato sweet_potato corn broccoli cabbage onion chili_pepper eggplant garlic',
    'rice ramen dumpling fried_chicken pizza hamburger sandwich spaghetti sushi egg cheese',
    'bread ice_cream cookie candy chocolate cake french_fries doughnut popcorn pudding peanut milk juice',
  ],
  animal: [
    'dog cat rabbit pig cow horse sheep mouse alpaca',
    `lion tiger elephant giraffe monkey bear dinosaur panda hippopotamus crocodile snake frog squirrel
     fox deer koala kangaroo camel rhinoceros hedgehog`,
    'chicken duck penguin owl pigeon parrot crow swan eagle',
    'fish whale turtle octopus squid crab shrimp sea_lion',
    'butterfly ant bee mosquito ladybug spider snail caterpillar',
  ],
  vehicle: [
    'car bus train bicycle kick_scooter airplane ship fire_engine truck motorcycle helicopter rocket tractor',
  ],
  clothing: [
    'shoes socks pants t_shirt coat hat dress gloves scarf glasses umbrella ribbon ring crown',
  ],
  household: [
    'door television smartphone chair bed couch window clock computer broom trash_can box basket key camera light_bulb flashlight hammer screwdriver ladder',
    'spoon chopsticks plate kettle baby_bottle toilet_paper soap toothbrush shampoo mirror bathtub',
  ],
  school: ['book bag pencil crayon scissors paintbrush ruler palette envelope'],
  toy: [
    'ball teddy_bear puzzle balloon bubbles robot dice kite yo_yo gift magnet slide sled',
  ],
  instrument: [
    'piano drum guitar recorder maracas trumpet violin bell microphone',
  ],
  nature: [
    'flower tree maple_leaf cactus rock sun moon star cloud rainbow snowman earth mountain',
  ],
};

const CATEGORIES_BY_DOMAIN = Object.values(DOMAINS).map(idLists =>
  idLists.map(parseLexemes),
);
const CONCEPTS_BY_DOMAIN = CATEGORIES_BY_DOMAIN.map(categories =>
  categories.flat(),
);

export const CONCEPT_CATEGORIES = CATEGORIES_BY_DOMAIN.flat();
export const CONCEPTS = CONCEPTS_BY_DOMAIN.flat();

/** The first ten are the earliest words. */
export const FAMILIAR_CONCEPTS = parseLexemes(`
  dog cat car bus ball apple banana shoes spoon book
  airplane chair fish flower duck pig bicycle milk hat umbrella scissors pencil`);

/** Objects with the same dominant colour in both `realistic` and `drawing`. Not true of the photos. */
export const COLOR_GROUPS = [
  'apple strawberry cherry tomato crab ribbon balloon telephone book bag ladybug fire_engine',
  'banana lemon cheese chick star bell sunflower taxi crown notebook',
  'broccoli cabbage dinosaur snake frog turtle cactus tree kiwi',
  'cookie bear chestnut basket door violin teddy_bear monkey',
  'pants dress whale fish ice water',
].map(parseLexemes);

/** Returns the other members of the group in `groups` that holds `concept`, in random order. */
export function pickFromSameGroup(groups, concept, random) {
  return shuffleOthers(
    groups.find(group => group.includes(concept)),
    concept,
    random,
  );
}

export function pickSameCategory(concept, { random }) {
  return pickFromSameGroup(CONCEPT_CATEGORIES, concept, random);
}

/** Returns `concepts` without `concept`, in random order. Photographed ones lead where the item can use photos. */
export function shuffleConcepts(concepts, concept, { imageStyle, random }) {
  const others = shuffleOthers(concepts, concept, random);
  if (imageStyle !== 'photo' || !hasPhoto(concept.pictureId)) {
    return others;
  }
  return [
    ...others.filter(other => hasPhoto(other.pictureId)),
    ...others.filter(other => !hasPhoto(other.pictureId)),
  ];
}

/** Returns one concept from each other domain. */
export function pickUnrelated(concept, context) {
  const otherDomains = CONCEPTS_BY_DOMAIN.filter(
    concepts => !concepts.includes(concept),
  );
  return context.random
    .shuffle(otherDomains)
    .map(concepts => shuffleConcepts(concepts, concept, context)[0]);
}
