import { isNoun, isPronoun } from './lexemes';
import { getPersonParticle } from './participants';
import { PARTICLES } from './particles';

const isThing = ({ wordClass }) =>
  wordClass === 'thing' || wordClass === 'tool';

function findCollocation(lexeme, head) {
  return Object.keys(head.collocations ?? {}).find(particle =>
    head.collocations[particle].includes(lexeme.id),
  );
}

function isInstrument(lexeme, { head, leading, otherPeople, hasAgent }) {
  if (lexeme.isVehicle && head.usesVehicles) {
    return (
      hasAgent || leading.some(other => other.lexeme.wordClass === 'location')
    );
  }
  if (head.usesAnyInstrument && !lexeme.isBodyPart && otherPeople.length > 0) {
    return true;
  }
  return lexeme.wordClass === 'tool' && Boolean(head.usesTools);
}

function getThingParticle(lexeme, context) {
  const { head, hasAgent } = context;
  if (isInstrument(lexeme, context)) {
    return PARTICLES.instrument;
  }
  if (head.valency === 'transitive') {
    return PARTICLES.object;
  }
  // A thing cannot be the subject of an action that already has one.
  const canBeSubject = head.takesSecondSubject || !hasAgent;
  return (
    head.thingParticle ?? (canBeSubject ? PARTICLES.subject : PARTICLES.none)
  );
}

function getLocationParticle(lexeme, context) {
  const { head, things } = context;
  const hasThingArgument = things.some(
    thing => !findCollocation(thing.lexeme, head),
  );
  const isArgument = head.takesLocationAsThing && !hasThingArgument;
  if (isPronoun(lexeme)) {
    // 어디 가요? and 여기 아파요, but 어디에서 놀아요?
    const isActionLocation =
      head.partOfSpeech === 'verb' &&
      !isArgument &&
      !head.actsOnPerson &&
      head.locationParticle === PARTICLES.actionLocation;
    return isActionLocation && !context.isRequest
      ? PARTICLES.actionLocation
      : PARTICLES.none;
  }
  const collocation = findCollocation(lexeme, head);
  if (collocation && !hasThingArgument) {
    return collocation;
  }
  // In 화장실 어디 있어요? the question is about the location itself.
  const isAskedAbout = context.leading.some(
    other =>
      other.lexeme.isInterrogative && other.lexeme.wordClass === 'location',
  );
  return isArgument || isAskedAbout
    ? getThingParticle(lexeme, context)
    : head.locationParticle;
}

function getNonPersonParticle({ lexeme }, context) {
  if (lexeme.wordClass === 'location') {
    return getLocationParticle(lexeme, context);
  }
  if (!isThing(lexeme)) {
    return PARTICLES.none;
  }
  return (
    findCollocation(lexeme, context.head) ?? getThingParticle(lexeme, context)
  );
}

function markOtherPerson(person, next, context) {
  const { head, things, isRequest, otherPeople } = context;
  const particle = getPersonParticle(context);
  const objects = things.filter(
    thing => getNonPersonParticle(thing, context) === PARTICLES.object,
  );
  const competesWithObject =
    objects.length > 0 &&
    [PARTICLES.object, PARTICLES.subject].includes(particle);
  if (
    competesWithObject &&
    objects.includes(next) &&
    isNoun(next.lexeme) &&
    (head.actsOnPerson || next.lexeme.isBodyPart)
  ) {
    return { role: 'possessor', particle: PARTICLES.none };
  }
  // 저 물 주세요: the speaker is the implied beneficiary of a request.
  const isBeneficiary =
    !head.personParticle ||
    head.imperative ||
    competesWithObject ||
    otherPeople.length > 1;
  if (isRequest && person.lexeme.isSpeaker && isBeneficiary) {
    return { role: 'beneficiary', particle: PARTICLES.none };
  }
  return {
    role: 'person',
    particle:
      competesWithObject && !head.actsOnPerson ? PARTICLES.companion : particle,
  };
}

function markConstituent(constituent, next, context) {
  if (constituent === context.addressee) {
    return { role: 'addressee', particle: ',' };
  }
  if (constituent === context.subject) {
    return { role: 'subject', particle: PARTICLES.subject };
  }
  if (context.otherPeople.includes(constituent)) {
    return markOtherPerson(constituent, next, context);
  }
  if (next?.lexeme.isPosition) {
    return { role: 'possessor', particle: PARTICLES.none };
  }
  return {
    role: 'other',
    particle: getNonPersonParticle(constituent, context),
  };
}

/**
 * Returns the leading constituents of `clause`, each with its `role` and `particle`.
 * `participants` is the result of findParticipants.
 */
export function markCases(clause, participants) {
  const { addressee, subject, otherPeople } = participants;
  const people = [addressee, subject, ...otherPeople];
  const context = {
    ...clause,
    ...participants,
    things: clause.leading.filter(
      (constituent, index) =>
        isThing(constituent.lexeme) &&
        !people.includes(constituent) &&
        !clause.leading[index + 1]?.lexeme.isPosition,
    ),
    hasAgent:
      Boolean(subject) ||
      clause.auxiliaryRoles.length > 0 ||
      clause.mood === 'suggestion',
  };
  return clause.leading.map((constituent, index) => ({
    ...constituent,
    ...markConstituent(constituent, clause.leading[index + 1], context),
  }));
}
