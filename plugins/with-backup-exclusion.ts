import { CodeGenerator, withAppDelegate, type ConfigPlugin } from "expo/config-plugins";

const LAUNCH_RETURN_PATTERN = /return super\.application\(application, didFinishLaunchingWithOptions/;

/** The directory is the root of the file storage adapter. The flag also covers files that are added to it later. */
const SWIFT_STATEMENTS = `    do {
      var downloadsUrl = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("downloads", isDirectory: true)
      try FileManager.default.createDirectory(at: downloadsUrl, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try downloadsUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not exclude the downloads directory from backups: %@", error.localizedDescription)
    }`;

/** Keeps downloads out of iCloud backups, for which expo-file-system has no API. */
const withBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "waytale-backup-exclusion",
      src: delegateConfig.modResults.contents,
      newSrc: SWIFT_STATEMENTS,
      anchor: LAUNCH_RETURN_PATTERN,
      offset: 0,
      comment: "//",
    }).contents;
    return delegateConfig;
  });

export default withBackupExclusion;
