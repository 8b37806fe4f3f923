import { assetImportsIn, findAssetImports, listAssets } from '../asset-imports';

test('finds the imports of one asset folder, in either kind of quote', () => {
  const source = `
    import apple from '@assets/pictures/red-apple.webp';
    import tap from '@assets/sounds/tap.m4a';
    const owl = require("@assets/pictures/owl.webp");
  `;
  expect(assetImportsIn(source, 'pictures')).toEqual(['red-apple.webp', 'owl.webp']);
});

test.each(['sounds', 'pictures'])('assets/%s has no missing and no orphaned file', (folder) => {
  const imported = [...findAssetImports('src', folder).keys()];
  expect(listAssets(`assets/${folder}`).sort()).toEqual(imported.sort());
});
