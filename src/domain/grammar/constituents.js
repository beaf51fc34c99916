import { getDisplayForm, isNoun } from './lexemes';
import { formatCount } from './numerals';

/** Returns the form of `lexemes[index]` as a modifier of a following noun, or null. */
function getModifierForm(lexemes, index) {
  const [lexeme, next] = lexemes.slice(index);
  if (!next) {
    return null;
  }
  if (lexeme.negation === 'plain') {
    return next.attributive && getModifierForm(lexemes, index + 1)
      ? lexeme.lemma
      : null;
  }
  const form = lexeme.isModifier ? lexeme.lemma : lexeme.attributive;
  return form && (isNoun(next) || getModifierForm(lexemes, index + 1))
    ? form
    : null;
}

/**
 * Groups `lexemes` into constituents `{lexeme, text}`. A noun's `text` includes the modifiers
 * before it and a numeral after it: 빨간 공 두 개.
 */
export function groupConstituents(lexemes, register) {
  const constituents = [];
  let modifiers = [];
  lexemes.forEach((lexeme, index) => {
    const modifierForm = getModifierForm(lexemes, index);
    const previous = lexemes[index - 1];
    if (modifierForm) {
      modifiers.push(modifierForm);
    } else if (
      lexeme.partOfSpeech === 'numeral' &&
      previous &&
      isNoun(previous)
    ) {
      constituents.at(-1).text +=
        ` ${formatCount(lexeme.value, previous.counter)}`;
    } else {
      constituents.push({
        lexeme,
        text: [...modifiers, getDisplayForm(lexeme, register)].join(' '),
      });
      modifiers = [];
    }
  });
  return constituents;
}

export function joinConstituents(constituents) {
  return constituents.map(({ text }) => text).join(' ');
}
