import { isNoun } from './lexemes';
import { PARTICLES, attachParticle } from './particles';

/** Adjacent nouns of one kind with the same particle form a list: 빵이랑 우유를. */
function isConjoined(constituent, next) {
  if (!next || !isNoun(constituent.lexeme) || !isNoun(next.lexeme)) {
    return false;
  }
  const getKind = ({ wordClass, isBodyPart }) =>
    isBodyPart ? 'bodyPart' : wordClass.replace('tool', 'thing');
  return (
    constituent.role !== 'possessor' &&
    constituent.particle === next.particle &&
    getKind(constituent.lexeme) === getKind(next.lexeme)
  );
}

function isParticleDropped(
  { lexeme, particle },
  { isRequest, hasInterrogative },
) {
  const isCoreParticle =
    particle === PARTICLES.subject || particle === PARTICLES.object;
  return (
    isCoreParticle && (isRequest || hasInterrogative || lexeme.omitsParticle)
  );
}

function formatPronoun(constituent, clause) {
  const { lexeme, role, particle } = constituent;
  const forms = lexeme.pronounForms[clause.register];
  if (role === 'possessor') {
    return forms.possessive;
  }
  if (
    role === 'subject' &&
    (lexeme.isInterrogative || !clause.hasInterrogative)
  ) {
    return forms.topic;
  }
  if (isParticleDropped(constituent, clause)) {
    return forms.plain;
  }
  return particle === PARTICLES.subject
    ? forms.subject
    : attachParticle(forms.plain, particle);
}

/** Returns the text of each of `constituents`, which carry the `role` and `particle` of markCases. */
export function formatNounPhrases(constituents, clause) {
  return constituents.map((constituent, index) => {
    const { lexeme, text, particle } = constituent;
    if (lexeme.pronounForms) {
      return formatPronoun(constituent, clause);
    }
    if (isConjoined(constituent, constituents[index + 1])) {
      return attachParticle(text, PARTICLES.companion);
    }
    return isParticleDropped(constituent, clause)
      ? text
      : attachParticle(text, particle);
  });
}
