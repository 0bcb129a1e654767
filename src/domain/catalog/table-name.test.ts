import { qualifyTables } from './table-name';

const ROOMS_BY_ID = new Map([
  ['inside', { name: 'Inside' }],
  ['terrace', { name: 'Terrace' }],
]);

function listRoomNames(...tables) {
  const records = tables.map(([roomId, name]) => ({ roomId, name }));
  return qualifyTables(records, ROOMS_BY_ID).map(({ roomName }) => roomName);
}

test('sets roomName only on the tables whose name occurs in two rooms', () => {
  expect(listRoomNames(['inside', '1'], ['inside', '2'], ['terrace', '1'])).toEqual([
    'Inside',
    undefined,
    'Terrace',
  ]);
});

test('ignores case and surrounding spaces', () => {
  expect(listRoomNames(['inside', 'A1'], ['terrace', 'a1 '])).toEqual(['Inside', 'Terrace']);
});

test('sets no roomName for equal names within one room', () => {
  expect(listRoomNames(['inside', '1'], ['inside', '1'])).toEqual([undefined, undefined]);
});
