/** When a line is said, by the start of its id. The first match counts. */
const OCCASIONS: readonly (readonly [RegExp, string])[] = [
  [/^numbers-word/, 'Counting aloud, as the child touches each thing'],
  [/^numbers-total/, 'When the child has counted them all'],
  [/^letters-name/, 'When the child touches a letter. Say its sound, its word and then its name'],
  [/-(game|tile)-name$/, 'When the child chooses this game in the Play Tent'],
  [/^(animals|body)-name|^colouring-colour|^wardrobe-item/, 'Naming what the child has just touched'],
  [/-(find|ask|place|match|step)\b/, 'Asking the child, who then answers by touch'],
  [/^praise|-(praise|popped|pair|done|arrival|applause)-/, 'Warmly, when the child has just done it'],
  [/^cheer/, 'At the end of a round'],
  [/-invite/, 'A gentle invitation, when the child is still'],
  [/^book-/, 'Reading a page of a picture book'],
  [/^(sleep|times-up)/, 'Softly, as play ends for the day'],
  [/^guides/, 'When the child touches the guide'],
  [/^(garden|visitor)/, 'At play in the Garden'],
  [/^wardrobe/, 'While the child dresses the doll'],
];

/** The occasion, and the line's id in plain words, which says the rest. */
export function occasionOf(id: string): string {
  const subject = id
    .replace(/(?<=[a-z])(?=[A-Z])/g, ' ')
    .replaceAll('-', ' ')
    .toLowerCase();
  return `${OCCASIONS.find(([pattern]) => pattern.test(id))?.[1] ?? 'During play'} (${subject})`;
}
