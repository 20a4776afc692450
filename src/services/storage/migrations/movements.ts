export const movements = [
  `create table movements (
    id text primary key, type text not null, at text not null, ammoId text, firearmId text, sessionId text,
    rounds integer not null, price text)`,
  // These two hold every column that a count or a cost needs, so that neither reads the table itself.
  `create index movementsByAmmo on movements (ammoId, at, id, type, rounds, price, firearmId, sessionId)`,
  `create index movementsByFirearm on movements (firearmId, at, id, type, rounds)`,
  `create index movementsByTime on movements (at)`,
];
