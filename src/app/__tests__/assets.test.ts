import { readdirSync } from 'node:fs';

it('has no two assets that Android would give one name', () => {
  // A release build drops the extension, capitals and punctuation, and one file would silently replace the other.
  const names = readdirSync('assets', { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.(m4a|webp|png)$/.test(file))
    .map((file) =>
      file
        .toLowerCase()
        .replace(/[\\/]/g, '_')
        .replace(/\.\w+$|\W/g, ''),
    );
  expect(names.length).toBeGreaterThan(100);
  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});
