import type { Db } from './database/tables';
import type { PhotoFolder } from './photos/PhotoFolder';

/** All that a signed-in call can reach. The account comes from the token, never from the request's contents. */
export interface Owner {
  db: Db;
  accountId: string;
  photos: PhotoFolder;
}
