import { execFileSync } from 'node:child_process';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'tableside-release-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

export function createTemporaryDirectory() {
  return mkdtempSync(rootDirectory + path.sep);
}

/** Generates a key pair and certificate with the command that docs/releasing.md gives. */
export function generateSigningIdentity() {
  const directory = createTemporaryDirectory();
  execFileSync('npx', [
    'expo-updates',
    'codesigning:generate',
    `--key-output-directory=${directory}/keys`,
    `--certificate-output-directory=${directory}/certificate`,
    '--certificate-validity-duration-years=1',
    '--certificate-common-name=Test',
  ]);
  const certificatePath = path.join(directory, 'certificate/certificate.pem');
  return {
    certificatePath,
    certificate: new X509Certificate(readFileSync(certificatePath)),
    privateKey: createPrivateKey(readFileSync(path.join(directory, 'keys/private-key.pem'))),
  };
}

/** Writes a minimal equivalent of the output of `npm run build` and returns its directory. */
export function writeFixtureExport({ uiVersion = '2027.2', sources = ['/index.tsx'] } = {}) {
  const directory = createTemporaryDirectory();
  const assets = [{ path: 'assets/47a282dfe68a42d302e22c4920ed9b5e', ext: 'ttf' }];
  const files = {
    'metadata.json': JSON.stringify({
      fileMetadata: {
        ios: { bundle: 'ios.hbc', assets },
        android: { bundle: 'android.hbc', assets },
      },
    }),
    'app-config.json': JSON.stringify({ version: '1.0.0', extra: { uiVersion } }),
    'ios.hbc': 'ios bytecode',
    'ios.hbc.map': JSON.stringify({ sources }),
    'android.hbc': 'android bytecode',
    [assets[0].path]: 'font',
  };
  mkdirSync(path.join(directory, 'assets'));
  for (const [relativePath, content] of Object.entries(files)) {
    writeFileSync(path.join(directory, relativePath), content);
  }
  return directory;
}
