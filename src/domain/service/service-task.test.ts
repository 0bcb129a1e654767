import { createSentLine } from '@/domain/order/order.fixtures';
import { isTaskDue, listServiceTasks, sortServiceTasks } from './service-task';

const COURSES = ['starters', 'mains', 'desserts'].map((id, sort) => ({ id, name: id, sort }));

const toTimestamp = (time) => `2027-01-10T${time}:00.000Z`;
const createDrink = (time = '19:00') => createSentLine({ orderedAt: toTimestamp(time) });

function createDish(courseId, kitchenStatus, time = '19:00') {
  return { ...createDrink(), courseId, kitchenStatus, kitchenStatusUpdatedAt: toTimestamp(time) };
}

function listTasks(lines, overrides = {}) {
  return listServiceTasks({ id: 'r-1', state: 'open', lines, ...overrides }, COURSES);
}

const listTypes = (tasks) => tasks.map(({ type }) => type);

test('offers only the next held course', () => {
  const tasks = listTasks([createDish('desserts', 'held'), createDish('mains', 'held')]);

  expect(tasks).toMatchObject([{ type: 'held', group: { course: { id: 'mains' } } }]);
});

test('measures the wait for a held course from the previous course', () => {
  const tasks = listTasks([createDish('starters', 'served', '19:20'), createDish('mains', 'held')]);

  expect(tasks).toMatchObject([{ type: 'held', startTimeMs: Date.parse(toTimestamp('19:20')) }]);
});

test.each([
  ['19:39', false],
  ['19:40', true],
])('at %s, a last order at 19:10 makes the quiet task due: %s', (time, isExpectedDue) => {
  const [task] = listTasks([createDrink('19:00'), createDrink('19:10')]);

  expect(isTaskDue(task, Date.parse(toTimestamp(time)))).toBe(isExpectedDue);
});

test.each([
  ['a ready course', [createDish('mains', 'ready')], {}, ['ready']],
  ['a fired course', [createDish('mains', 'fired')], {}, ['in_kitchen', 'quiet']],
  ['a served course', [createDish('mains', 'served')], {}, ['quiet']],
  ['a printed bill', [createDrink()], { billPrintedAt: toTimestamp('19:30') }, ['bill']],
  ['a payment lock', [createDrink()], { state: 'paying', billPrintedAt: toTimestamp('19:30') }, []],
  ['a take-away', [createDrink()], { isTakeaway: true }, []],
  ['no line', [], {}, []],
])('derives the tasks of a receipt with %s', (_description, lines, overrides, expectedTypes) => {
  expect(listTypes(listTasks(lines, overrides))).toEqual(expectedTypes);
});

test('sorts the tasks by type', () => {
  const tasks = [
    ...listTasks([createDish('mains', 'fired')]),
    ...listTasks([createDish('mains', 'held')], { billPrintedAt: toTimestamp('19:30') }),
    ...listTasks([createDish('mains', 'ready')]),
  ];

  expect(listTypes(sortServiceTasks(tasks))).toEqual([
    'ready',
    'bill',
    'held',
    'quiet',
    'in_kitchen',
  ]);
});

test('sorts the longest wait first within a type', () => {
  const tasks = ['19:20', '19:05'].flatMap((time) =>
    listTasks([createDish('mains', 'ready', time)]),
  );

  expect(sortServiceTasks(tasks)[0].startTimeMs).toBe(Date.parse(toTimestamp('19:05')));
});
