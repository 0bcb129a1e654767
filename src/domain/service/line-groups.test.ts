import { groupLines, listCourseGroups } from './line-groups';
import { createSentLine } from '@/domain/order/order.fixtures';

const COURSES = [
  { id: 'mains', name: 'Mains', sort: 1 },
  { id: 'starters', name: 'Starters', sort: 0 },
];

function createDish(courseId, kitchenStatus, time = '19:00') {
  const kitchenStatusUpdatedAt = `2027-01-10T${time}:00.000Z`;
  return createSentLine({ productId: 'dish', courseId, kitchenStatus, kitchenStatusUpdatedAt });
}

const listIds = (groups) => groups.map(({ id }) => id);

test('lists drinks, then courses in serving order, then other lines', () => {
  const lines = [
    createSentLine({ productId: 'deposit' }),
    createDish('mains', 'held'),
    createDish('starters', 'fired'),
    createSentLine({ productId: 'lager' }),
  ];

  const groups = groupLines(lines, COURSES, ({ productId }) => productId === 'lager');

  expect(listIds(groups)).toEqual(['drinks', 'starters fired', 'mains held', 'other']);
});

test('gives each status of a course its own group', () => {
  const lines = [createDish('mains', 'held'), createDish('mains', 'served')];

  expect(listIds(listCourseGroups(lines, COURSES))).toEqual(['mains served', 'mains held']);
});

test('lists a course that has left the catalog last', () => {
  const lines = [createDish('cheese', 'held'), createDish('mains', 'held')];

  expect(listIds(listCourseGroups(lines, COURSES))).toEqual(['mains held', 'cheese held']);
});

test.each([
  ['fired', '2027-01-10T19:05:00.000Z'],
  ['served', '2027-01-10T19:20:00.000Z'],
])('gives a %s group the timestamp %s', (status, expectedTimestamp) => {
  const lines = [createDish('mains', status, '19:20'), createDish('mains', status, '19:05')];

  expect(listCourseGroups(lines, COURSES)[0].timestamp).toBe(expectedTimestamp);
});
