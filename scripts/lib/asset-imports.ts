import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The files of one folder under assets/ that a source text imports. */
export function assetImportsIn(source: string, folder: string): string[] {
  return [...source.matchAll(/['"]@assets\/([^/'"\n]+)\/([^'"\n]+)['"]/g)].flatMap(([, from, file]) =>
    from === folder && file ? [file] : [],
  );
}

/** Each file of one asset folder that is imported under `sourceDir`, with a source file that imports it. */
export function findAssetImports(sourceDir: string, folder: string): Map<string, string> {
  const sources = readdirSync(sourceDir, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => join(sourceDir, path));
  return new Map(
    sources.flatMap((path) =>
      assetImportsIn(readFileSync(path, 'utf8'), folder).map((file) => [file, path] as const),
    ),
  );
}

/** The files of an asset folder, without hidden ones such as .DS_Store. */
export function listAssets(assetDir: string): string[] {
  return existsSync(assetDir) ? readdirSync(assetDir).filter((file) => !file.startsWith('.')) : [];
}
