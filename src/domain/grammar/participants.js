import { isNoun, isPronoun } from './lexemes';
import { PARTICLES } from './particles';

/** An animal takes part as a person does in 강아지가 저를 물었어요, and is a thing in 강아지를 그려요. */
function isActingAnimal(lexeme, { head, leading, isRequest }) {
  if (
    !lexeme.isAnimal ||
    lexeme.isFood ||
    isRequest ||
    head.partOfSpeech !== 'verb'
  ) {
    return false;
  }
  const hasOtherParticipant = leading.some(
    ({ lexeme: other }) =>
      other.wordClass === 'person' ||
      (head.actsOnPerson && other.isAnimal && other !== lexeme),
  );
  return Boolean(
    head.takesAnimalSubject ||
    (head.valency === 'intransitive' && !head.takesSecondSubject) ||
    (head.personParticle && !head.takesSecondSubject && hasOtherParticipant),
  );
}

/** 우리 is a determiner in 우리 엄마, but it is the subject in 우리 친구를 때렸어요. */
function isDeterminer(lexeme, following, head) {
  const [next] = following;
  if (
    !lexeme.omitsParticle ||
    !next ||
    !isNoun(next) ||
    next.wordClass !== 'person'
  ) {
    return false;
  }
  return (
    !head.actsOnPerson ||
    following.slice(1).some(other => other.wordClass === 'person')
  );
}

/** 엄마 is part of a location in 엄마 옆, but 나 is the subject in 밖에 가요 and 앞에 앉고 싶어요. */
function isPartOfLocation(lexeme, next, { auxiliaryRoles }) {
  const isOwnWish = lexeme.isSpeaker && auxiliaryRoles.includes('desire');
  return Boolean(next?.isPosition) && !next.excludesPerson && !isOwnWish;
}

/** Returns the constituents of `clause` that can act or be acted on as a person, in tile order. */
function listPeople(clause) {
  return clause.leading.filter(({ lexeme }, index) => {
    const following = clause.leading.slice(index + 1).map(next => next.lexeme);
    if (
      isPartOfLocation(lexeme, following[0], clause) ||
      isDeterminer(lexeme, following, clause.head)
    ) {
      return false;
    }
    return lexeme.wordClass === 'person' || isActingAnimal(lexeme, clause);
  });
}

/** Returns the particle of a person who is not the subject of `clause`. */
export function getPersonParticle({ head, auxiliaryRoles, leading }) {
  const isDesire = auxiliaryRoles.includes('desire');
  const defaultParticle = auxiliaryRoles.includes('benefactive')
    ? PARTICLES.recipient
    : PARTICLES.companion;
  const particle =
    (isDesire && head.desirePersonParticle) ||
    head.personParticle ||
    defaultParticle;
  // 저는 엄마가 있어요, but 엄마랑 같이 있어요 and 엄마랑 집에 있어요.
  const isExistential = head.partOfSpeech === 'verb' && head.takesSecondSubject;
  const isAccompanying = leading.some(
    ({ lexeme }) =>
      lexeme.isComitative || (isExistential && lexeme.wordClass === 'location'),
  );
  return isAccompanying && !head.actsOnPerson ? PARTICLES.companion : particle;
}

function findAddressee(people, clause) {
  const [first, second] = people;
  if (!first || isPronoun(first.lexeme)) {
    return undefined;
  }
  if (clause.isRequest || (clause.head.isAddressed && !second)) {
    return first;
  }
  // 엄마, 저는 아파요: a state, an accident or a wish is the speaker's alone.
  const { head, auxiliaryRoles } = clause;
  const isState =
    head.takesSecondSubject && getPersonParticle(clause) === PARTICLES.subject;
  const isWish = auxiliaryRoles.includes('desire') && !head.actsOnPerson;
  return second?.lexeme.isSpeaker && (isState || isWish || head.isInvoluntary)
    ? first
    : undefined;
}

function findSubject(people, clause) {
  const [first] = people;
  if (!first || clause.isRequest) {
    return undefined;
  }
  if (clause.mood === 'suggestion') {
    return first.lexeme.omitsParticle ? first : undefined;
  }
  if (!clause.auxiliaryRoles.includes('desire')) {
    return first;
  }
  // The speaker is the implied subject of 싶다, unless a tile names another one.
  const isNamedSubject = isPronoun(first.lexeme)
    ? !first.lexeme.isInterrogative
    : clause.hasInterrogative;
  const hasSpeakerTile = people.some(({ lexeme }) => lexeme.isSpeaker);
  return isNamedSubject || hasSpeakerTile ? first : undefined;
}

/** Assigns the roles of the people in `clause`. `addressee` and `subject` may be undefined. */
export function findParticipants(clause) {
  const allPeople = listPeople(clause);
  const addressee = findAddressee(allPeople, clause);
  const people = allPeople.filter(person => person !== addressee);
  const subject = findSubject(people, clause);
  return {
    addressee,
    subject,
    otherPeople: people.filter(person => person !== subject),
  };
}
