import { history } from './history';
import { movements } from './movements';
import { records } from './records';
import { sync } from './sync';

/** A store's `user_version` is how many of these it has had. Released ones never change: append. */
export const MIGRATIONS: string[][] = [records, movements, history, sync];
