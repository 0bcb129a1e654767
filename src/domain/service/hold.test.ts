import { listCoursesToHold } from './hold';

const COURSE_IDS = ['starters', 'mains', 'desserts'];

function listHeld(addedCourseIds, context = {}) {
  const additions = addedCourseIds.map((courseId) => ({ courseId }));
  return listCoursesToHold(additions, { courseIds: COURSE_IDS, heldCourseIds: [], ...context });
}

test('holds each course after the earliest one of the Send, whatever the order of entry', () => {
  expect(listHeld(['desserts', 'mains', 'starters'])).toEqual(['mains', 'desserts']);
});

test('does not hold a course that is sent only with lines that have none', () => {
  expect(listHeld([undefined, 'mains'])).toEqual([]);
});

test.each(['mains', 'desserts'])('holds %s while the receipt holds the mains', (courseId) => {
  expect(listHeld([courseId], { heldCourseIds: ['mains'] })).toEqual([courseId]);
});

test('does not hold a course that precedes the held one', () => {
  expect(listHeld(['starters'], { heldCourseIds: ['mains'] })).toEqual([]);
});

test('lets an override release one course', () => {
  expect(listHeld(COURSE_IDS, { holdOverrides: { mains: false } })).toEqual(['desserts']);
});

test('lets an override hold the only course', () => {
  expect(listHeld(['mains'], { holdOverrides: { mains: true } })).toEqual(['mains']);
});
