import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// Documents/SQLite is expo-sqlite's defaultDatabaseDirectory. The flag covers every file in it,
// including the write-ahead log. File operations can reset the flag, so each launch sets it.
const EXCLUDE_DATABASE_SOURCE = `    var databaseDirectory = FileManager.default
      .urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    do {
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot set isExcludedFromBackup on Documents/SQLite: %@", error.localizedDescription)
    }`;

/** Excludes the SQLite database, which holds voucher codes, from iCloud and computer backups. */
const withBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: delegateConfig.modResults.contents,
      newSrc: EXCLUDE_DATABASE_SOURCE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
      tag: 'backup-exclusion',
      comment: '    //',
    }).contents;
    return delegateConfig;
  });

export default withBackupExclusion;
