const plain = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** The people whose name holds every word typed, in any order, whatever the accents and case. */
export function searchByName<Person extends { name: string }>(people: Person[], typed: string) {
  const words = plain(typed)
    .split(/[\s'’-]+/)
    .filter(Boolean);
  return people.filter(({ name }) => words.every((word) => plain(name).includes(word)));
}
