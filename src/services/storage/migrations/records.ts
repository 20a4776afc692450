export const records = [
  `create table records (
    id text primary key, kind text not null, ownerId text, createdAt text not null, updatedAt text not null,
    deletedAt text, syncState text not null, body text not null)`,
  `create index recordsByKind on records (kind, deletedAt, createdAt)`,
  `create table liveTargets (
    id text primary key, createdAt text not null, shotAt text not null, status text not null, sessionId text,
    firearmId text, ammoId text, photoId text not null, shotsFired integer not null, distanceYd real not null)`,
  `create index targetsByAge on liveTargets (createdAt, id)`,
  `create index targetsByFirearm on liveTargets (firearmId, createdAt, id)`,
  `create index targetsByAmmo on liveTargets (ammoId, createdAt, id)`,
  `create index targetsBySession on liveTargets (sessionId, createdAt, id)`,
  `create index targetsByPhoto on liveTargets (photoId)`,
  `create index draftTargets on liveTargets (createdAt, id) where status = 'draft'`,
  `create table localValues (key text primary key, value text not null)`,
];
