import type { Room, Table } from './catalog';

/** Returns `tables` with `roomName` set on each one whose name also occurs in another room. */
export function qualifyTables(
  tables: readonly Table[],
  roomsById: ReadonlyMap<string, Room>,
): Table[] {
  const normalizeName = ({ name }: Table) => name.trim().toLowerCase();
  const roomIdsByName = new Map(tables.map((table) => [normalizeName(table), new Set<string>()]));
  for (const table of tables) roomIdsByName.get(normalizeName(table))?.add(table.roomId);
  return tables.map((table) => {
    const isUnique = roomIdsByName.get(normalizeName(table))?.size === 1;
    return { ...table, roomName: isUnique ? undefined : roomsById.get(table.roomId)?.name };
  });
}

/** True for a `name` without a word of three letters, such as "12" or "T4", which needs "Table". */
export function isTableNumber(name: string): boolean {
  return !/\p{L}{3}/u.test(name);
}
