/** Run in order, each once. A released step is never edited: add another. */
export const MIGRATIONS = [
  `create table cache (key text primary key, value text not null);
   create table outbox (
     position integer primary key autoincrement,
     owner text not null,
     kind text not null,
     payload text not null
   );
   create table box (id integer primary key check (id = 1), summary text not null);
   create table box_coins (
     date text primary key,
     id text not null,
     amountCents integer not null
   ) without rowid;
   create table box_gifts (
     id text primary key,
     communityName text not null,
     date text not null,
     amountCents integer not null,
     boxCents integer not null,
     status text not null
   );`,
];

/** Copies of what the server holds for the signed-in user, emptied when that user leaves. */
export const MIRROR_TABLES = ['cache', 'box', 'box_coins', 'box_gifts'];
