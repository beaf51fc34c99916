import { searchActivities } from '../../src/domain/activitySearch';

const ACTIVITIES = [
  { title: '그림자 짝 찾기', guide: { goal: '윤곽을 알아봐요.' } },
  { title: '손 씻기 순서', guide: { goal: '단계를 익혀요.' } },
];

it.each([
  ['a title, whatever its spaces', ' 손씻기', ['손 씻기 순서']],
  ['a goal', '윤곽', ['그림자 짝 찾기']],
  ['everything for a blank query', ' ', ['그림자 짝 찾기', '손 씻기 순서']],
  ['nothing for an unrelated word', '우주선', []],
])('finds %s', (_, query, expectedTitles) => {
  expect(searchActivities(ACTIVITIES, query).map(({ title }) => title)).toEqual(
    expectedTitles,
  );
});
