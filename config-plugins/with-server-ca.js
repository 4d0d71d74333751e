const { copyFile, mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <application android:networkSecurityConfig="@xml/network_security_config" />
</manifest>
`;

const NETWORK_SECURITY_CONFIG = `<network-security-config>
  <base-config cleartextTrafficPermitted="false">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="@raw/server_ca" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

/**
 * Makes Android trust the certificate authority in `certificateFile` besides the system's. Only the release
 * source set gets the configuration, which would override the debug build's permission to use plain HTTP.
 */
module.exports = function withServerCa(config, certificateFile) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const releaseDirectory = join(modConfig.modRequest.platformProjectRoot, 'app/src/release');
      await mkdir(join(releaseDirectory, 'res/raw'), { recursive: true });
      await mkdir(join(releaseDirectory, 'res/xml'), { recursive: true });
      await copyFile(certificateFile, join(releaseDirectory, 'res/raw/server_ca.pem'));
      await writeFile(join(releaseDirectory, 'res/xml/network_security_config.xml'), NETWORK_SECURITY_CONFIG);
      await writeFile(join(releaseDirectory, 'AndroidManifest.xml'), MANIFEST);
      return modConfig;
    },
  ]);
};
