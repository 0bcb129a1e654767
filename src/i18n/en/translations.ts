import { common } from './common';
import { connect } from './connect';
import { connection } from './connection';
import { notices } from './notices';
import { order } from './order';
import { payment } from './payment';
import { privacy } from './privacy';
import { rooms } from './rooms';
import { scanner } from './scanner';
import { service } from './service';
import { settings } from './settings';
import { shift } from './shift';
import { split } from './split';
import { table } from './table';
import { tasks } from './tasks';

export const english = {
  common,
  connect,
  connection,
  notices,
  order,
  payment,
  privacy,
  rooms,
  scanner,
  service,
  settings,
  shift,
  split,
  table,
  tasks,
};

/** Every other language has this type, so a missing translation fails the type check. */
export type Translations = typeof english;
