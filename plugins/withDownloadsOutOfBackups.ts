import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

// The folder is the one in src/services/content/files.ts. Its mark covers all that is later put inside it.
// iOS can drop the mark, so it is set at every launch. A failure must not stop the app.
const SWIFT = `    if var downloads = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      downloads.appendPathComponent("content", isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: downloads, withIntermediateDirectories: true)
      try? downloads.setResourceValues(values)
    }`;

/** Keeps downloads, which can be fetched again, from filling a family's iCloud backup. */
const withDownloadsOutOfBackups: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    // This throws if Expo's template no longer has the line.
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'downloads-out-of-backups',
      comment: '    //',
    }).contents;
    return mod;
  });

export default withDownloadsOutOfBackups;
