export const sync = [
  `create index recordsBySyncState on records (syncState, deletedAt, kind)`,
  `create table syncProblems (id text primary key, reason text not null)`,
  `create table photoUploads (photoId text primary key, failure text)`,
];
