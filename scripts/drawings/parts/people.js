const { COLORS } = require('./colors');

// Hair paths surround a face ellipse of radii 13 x 12.5 at the origin.
const SIDE_PART =
  'M-13.4 1C-17 -10 -10 -16.5 -1 -16C10 -18 17 -10 13.4 1L11 -5.5Q9 -7 7 -9.5Q-1 -5.5 -10.5 -6.5Z';
const FRINGE =
  'M-13.4 1.5C-17 -11 -8 -16 -1 -15.6L3 -18L3 -15.4C12 -15 16.5 -8 13.4 1.5L11 -5L7 -5.5L5.5 -8L3 -5.5L-3 -5.5L-5 -8L-6.5 -5.3L-11 -5Z';
const CENTER_PART =
  'M-13.6 2C-17 -21.5 17 -21.5 13.6 2Q12 -5 6 -6.5Q2 -7.5 0 -10.5Q-2 -7.5 -6 -6.5Q-12 -5 -13.6 2Z';
const BOB =
  'M-15 -3C-15 -20 15 -20 15 -3L16.5 9Q16 14 8 13.5H-8Q-16 14 -16.5 9Z';
const LONG_HAIR =
  'M-15 -3C-15 -20 15 -20 15 -3L17 17Q12 20 8 16L7 8H-7L-8 16Q-12 20 -17 17Z';
const PIGTAILS =
  'M-11 -9C-22 -13 -23 1 -19.5 8Q-14 3 -11 -9ZM11 -9C22 -13 23 1 19.5 8Q14 3 11 -9Z';
const PERM =
  'M-13 7Q-20 4 -16.5 -2Q-20 -9 -13 -12Q-12 -19 -5 -16.5Q0 -21 5 -16.5Q12 -19 13 -12Q20 -9 16.5 -2Q20 4 13 7Z';
const PERM_FRINGE =
  'M-13 -2Q-14 -13 0 -14Q14 -13 13 -2Q8 -3 8 -7.5Q3 -5 0 -8.5Q-3 -5 -8 -7.5Q-8 -3 -13 -2Z';
const TEMPLES =
  'M-13.4 1Q-17 -8 -8 -11.5Q-10 -4 -13.4 1ZM13.4 1Q17 -8 8 -11.5Q10 -4 13.4 1Z';
const BUN = 'M6 -14A5 5 0 1 1 13 -8Z';
const TUFT = 'M-5 -11.5Q0 -15 1 -17Q3 -15 5 -11.5Q3 -7 1 -9Q-2 -6 -5 -11.5Z';

const DEFAULTS = {
  hairColor: COLORS.hair,
  pants: COLORS.navy,
  shoes: COLORS.red,
};

const createPerson = traits => ({ ...DEFAULTS, ...traits });

/** The recurring cast. `boy` is the main character. */
const PEOPLE = {
  boy: createPerson({ hair: FRINGE, shirt: COLORS.blue }),
  girl: createPerson({
    hair: CENTER_PART,
    backHair: PIGTAILS,
    shirt: COLORS.pink,
  }),
  friend: createPerson({
    hair: SIDE_PART,
    hairColor: '#7A4E2D',
    shirt: COLORS.amber,
    pants: COLORS.brown,
  }),
  // Acts in the pictures of harm, so that they accuse no named person.
  stranger: createPerson({
    hair: SIDE_PART,
    hairColor: '#C9803A',
    shirt: COLORS.gray,
    pants: COLORS.darkGray,
    shoes: COLORS.darkGray,
  }),
  baby: createPerson({ hair: TUFT, shirt: COLORS.yellow, pants: COLORS.lime }),
  brother: createPerson({ hair: SIDE_PART, shirt: COLORS.teal }),
  sister: createPerson({
    hair: FRINGE,
    backHair: LONG_HAIR,
    shirt: COLORS.purple,
  }),
  mother: createPerson({
    hair: CENTER_PART,
    backHair: LONG_HAIR,
    hairColor: '#5C3A26',
    shirt: COLORS.red,
  }),
  father: createPerson({
    hair: SIDE_PART,
    shirt: COLORS.green,
    shoes: COLORS.brown,
    hasGlasses: true,
    hasTie: true,
  }),
  teacher: createPerson({
    hair: CENTER_PART,
    backHair: BOB + BUN,
    shirt: COLORS.amber,
    hasGlasses: true,
  }),
  grandmother: createPerson({
    hair: PERM_FRINGE,
    backHair: PERM,
    hairColor: COLORS.gray,
    shirt: COLORS.purple,
    hasWrinkles: true,
  }),
  grandfather: createPerson({
    hair: TEMPLES,
    hairColor: COLORS.paleGray,
    shirt: COLORS.brown,
    hasGlasses: true,
    hasWrinkles: true,
  }),
};

module.exports = { PEOPLE };
