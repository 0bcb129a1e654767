import type { BaseContext } from './base-context';
import type { LocalChangesRepository } from './storage/local-changes-repository';
import type { ShiftRepository } from './storage/shift-repository';

/** The dependencies of the actions and the session. */
export type StoreContext = BaseContext & {
  localChangesRepository: LocalChangesRepository;
  shiftRepository: ShiftRepository;
};
