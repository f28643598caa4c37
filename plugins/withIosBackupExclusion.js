const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// Documents/SQLite is expo-sqlite's default directory. The flag on a directory covers the files
// created in it later, including the write-ahead log.
const EXCLUDE_DATABASE_DIRECTORY = `    do {
      var databaseDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Setting isExcludedFromBackup on Documents/SQLite failed: %@", error.localizedDescription)
    }`;

/** Excludes the database from iOS backups at every launch, before React Native starts. */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    // mergeContents throws when the anchor is missing, so a changed template fails the build.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_DATABASE_DIRECTORY,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'bothways-backup-exclusion',
      comment: '//',
    }).contents;
    return modConfig;
  });
};
