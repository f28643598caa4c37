const { copyFile } = require('node:fs/promises');
const path = require('node:path');
const { IOSConfig, withDangerousMod } = require('expo/config-plugins');

/**
 * Restores the source PNG of each iOS alternate icon. expo-alternate-app-icons re-encodes it with
 * an alpha channel, which the App Store does not accept in an app icon.
 */
module.exports = function withOpaqueAlternateIcons(config, alternateIcons) {
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const assetCatalog = path.join(IOSConfig.Paths.getSourceRoot(projectRoot), 'Images.xcassets');
      for (const { name, ios: sourcePath } of alternateIcons) {
        await copyFile(
          path.join(projectRoot, sourcePath),
          path.join(assetCatalog, `${name}.appiconset`, path.basename(sourcePath)),
        );
      }
      return modConfig;
    },
  ]);
};
