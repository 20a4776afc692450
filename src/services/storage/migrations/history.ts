export const history = [
  `create table groupSums (
    id text not null, flyers text not null, shotAt text not null, shotDay text not null,
    sessionId text, firearmId text, ammoId text, distanceYd real not null, distanceUnit text not null, doubt text,
    groups integer not null, shots integer not null, x real not null, y real not null, rSquared real not null,
    sizedGroups integer not null, u real not null, uSquared real not null, meanU real not null,
    meanUSquared real not null, groupMoa real, esMoa real, meanRadiusMoa real, primary key (id, flyers))`,
  `create index sumsByAge on groupSums (shotAt)`,
  `create index sumsByDistance on groupSums (distanceYd, distanceUnit)`,
  `create table liveSessions (
    id text primary key, day text not null, wind integer, windDirection integer, temperature integer,
    humidity integer, pressure integer, light integer) without rowid`,
];
