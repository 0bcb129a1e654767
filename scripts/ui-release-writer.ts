import { hash, randomUUID, sign, type KeyObject, type X509Certificate } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { isValidUiVersion, type UiRelease } from '@/domain/ui-release';
import { appVersionsSchema } from '@/platform/app-versions';
import { APP_CONFIG_FILE_NAME, listExportedFiles, PLATFORMS, readExportJson } from './app-export';

type UiReleaseOptions = {
  exportDirectory: string;
  releaseDirectory: string;
  privateKey: KeyObject;
  /** Must equal the UPDATES_CERTIFICATE_PATH certificate of the installed builds. */
  certificate: X509Certificate;
};

/** Writes an export as a signed release to `releaseDirectory/<version>`, and returns that path. */
export function writeUiRelease(options: UiReleaseOptions): string {
  const { exportDirectory, releaseDirectory, privateKey, certificate } = options;
  if (!certificate.checkPrivateKey(privateKey)) {
    throw new Error(`privateKey does not match the certificate ${certificate.subject}`);
  }
  if (!existsSync(path.join(exportDirectory, APP_CONFIG_FILE_NAME))) {
    throw new Error(`exportDirectory ${exportDirectory} is incomplete: run npm run build`);
  }
  const appConfig = readExportJson(exportDirectory, APP_CONFIG_FILE_NAME);
  const { appVersion: runtimeVersion, uiVersion } = appVersionsSchema.parse(appConfig);
  const outputDirectory = createOutputDirectory(releaseDirectory, uiVersion);

  for (const platform of PLATFORMS) {
    const { bundle, assets } = listExportedFiles(exportDirectory, platform);
    const manifest = JSON.stringify({
      id: randomUUID(),
      createdAt: new Date().toISOString(),
      runtimeVersion,
      launchAsset: copyAsset(path.join(exportDirectory, bundle), 'hbc', outputDirectory),
      assets: assets.map((asset) =>
        copyAsset(path.join(exportDirectory, asset.path), asset.ext, outputDirectory),
      ),
      metadata: {},
      extra: { expoClient: appConfig },
    });
    const manifestPath = path.join(outputDirectory, `${platform}.json`);
    writeFileSync(manifestPath, manifest);
    writeFileSync(`${manifestPath}.sig`, createSignatureHeader(manifest, privateKey));
  }

  // Write release.json last: listUiReleases skips a directory without it.
  const release: UiRelease = { version: uiVersion, runtimeVersion };
  writeFileSync(path.join(outputDirectory, 'release.json'), JSON.stringify(release));
  return outputDirectory;
}

function createOutputDirectory(releaseDirectory: string, uiVersion: string): string {
  if (!isValidUiVersion(uiVersion)) {
    throw new Error(`UI_VERSION must be a valid URL path segment, received "${uiVersion}"`);
  }
  const outputDirectory = path.join(releaseDirectory, uiVersion);
  // A device whose currentVersion equals uiVersion would never load the replacement.
  if (existsSync(path.join(outputDirectory, 'release.json'))) {
    throw new Error(`${outputDirectory} exists: raise UI_VERSION in app.config.ts and rebuild`);
  }
  mkdirSync(path.join(outputDirectory, 'assets'), { recursive: true });
  return outputDirectory;
}

/** Copies `sourcePath` into `outputDirectory` and returns its manifest entry. */
function copyAsset(sourcePath: string, extension: string, outputDirectory: string) {
  const content = readFileSync(sourcePath);
  // The bundle looks up each asset by Metro's MD5 digest, so the key must equal that digest.
  const key = hash('md5', content);
  const url = `assets/${key}.${extension}`;
  writeFileSync(path.join(outputDirectory, url), content);
  return { key, url, fileExtension: `.${extension}`, hash: hash('sha256', content, 'base64url') };
}

/** `keyid` and `alg` must equal `codeSigningMetadata` in app.config.ts. */
function createSignatureHeader(manifest: string, privateKey: KeyObject): string {
  const signature = sign('sha256', Buffer.from(manifest), privateKey).toString('base64');
  return `sig="${signature}", keyid="main", alg="rsa-v1_5-sha256"`;
}
