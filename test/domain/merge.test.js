import { mergeLocalEdit } from '../../src/domain/merge';

const NOW = '2026-03-02T09:00:00.000Z';
const EARLIER = '2026-03-01T09:00:00.000Z';
const ASSIGNMENT = {
  id: 'a1',
  studentId: 's1',
  activityId: 'count',
  date: '2026-03-02',
  isHomework: false,
  order: 0,
  status: 'pending',
  stampedAt: null,
  planUpdatedAt: EARLIER,
  updatedAt: EARLIER,
  deletedAt: null,
};

const mergeEdit = (type, record, previous) =>
  mergeLocalEdit({ type, record }, previous, Date.parse(NOW));

describe('mergeLocalEdit', () => {
  it('is 1 ms newer than a previous version from the future', () => {
    const previous = { updatedAt: '2030-01-01T00:00:00.000Z' };

    expect(mergeEdit('sentences', {}, previous).updatedAt).toBe(
      '2030-01-01T00:00:00.001Z',
    );
  });

  it('keeps a tombstone', () => {
    const tombstone = {
      id: 'a1',
      studentId: 's1',
      updatedAt: EARLIER,
      deletedAt: EARLIER,
    };

    expect(mergeEdit('assignments', ASSIGNMENT, tombstone)).toBe(tombstone);
  });

  it('keeps the stored plan when a stale copy is stamped', () => {
    const stamped = { ...ASSIGNMENT, status: 'done', stampedAt: NOW };

    expect(
      mergeEdit('assignments', stamped, { ...ASSIGNMENT, order: 3 }),
    ).toMatchObject({
      order: 3,
      planUpdatedAt: EARLIER,
      status: 'done',
      stampedAt: NOW,
    });
  });

  it('keeps the stamp when a stale copy is reordered', () => {
    const stamped = { ...ASSIGNMENT, status: 'done', stampedAt: EARLIER };

    expect(
      mergeEdit('assignments', { ...ASSIGNMENT, order: 3 }, stamped),
    ).toMatchObject({
      order: 3,
      planUpdatedAt: NOW,
      status: 'done',
      stampedAt: EARLIER,
    });
  });

  it('keeps the stored consent on a settings edit', () => {
    const previous = {
      mediaConsent: false,
      consentEpoch: 2,
      updatedAt: EARLIER,
    };

    expect(
      mergeEdit('settings', { mediaConsent: true, consentEpoch: 1 }, previous),
    ).toMatchObject({ mediaConsent: false, consentEpoch: 2 });
  });
});
