/** Run in order, each once. A released step is never edited: add another. */
export const MIGRATIONS = [
  `create table cache (key text primary key, value text not null);
   create table outbox (
     position integer primary key autoincrement,
     owner text not null,
     kind text not null,
     payload text not null
   );`,
];

/** Copies of what the server holds for the signed-in user, emptied when that user leaves. */
export const MIRROR_TABLES = ['cache'];
