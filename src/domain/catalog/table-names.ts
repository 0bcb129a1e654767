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
