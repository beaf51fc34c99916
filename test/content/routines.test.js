import { hasPicture } from '../../src/content/pictures';
import {
  BODY_PARTS,
  BODY_PICTURE_ID,
  SAFETY_CARDS,
  TASKS,
} from '../../src/content/routines';

const STEPS = TASKS.flatMap(task => task.steps);

describe('routines', () => {
  it('has a picture for every task, step, safety card and body part', () => {
    const pictureIds = [...TASKS, ...STEPS, ...SAFETY_CARDS, ...BODY_PARTS].map(
      entry => entry.pictureId,
    );

    expect(
      [BODY_PICTURE_ID, ...pictureIds].filter(id => !hasPicture(id)),
    ).toEqual([]);
  });

  it('gives every step an id that is unique across tasks', () => {
    expect(new Set(STEPS.map(step => step.id)).size).toBe(STEPS.length);
  });

  it('chooses the subject particle of a pain report by the final consonant', () => {
    expect(BODY_PARTS.map(part => part.spokenText)).toEqual(
      expect.arrayContaining(['배가 아파요.', '목이 아파요.']),
    );
  });

  it('speaks emergency numbers digit by digit', () => {
    const spokenText = SAFETY_CARDS.map(card => card.spokenText).join(' ');

    expect(spokenText).toMatch(/일일이.*일일구/);
    expect(spokenText).not.toMatch(/\d/);
  });
});
