import assert from 'node:assert/strict';
import { hash, verify } from 'node:crypto';

/** Downloads and verifies a release with the checks of expo-updates' native FileDownloader. */
export async function downloadRelease(manifestUrl, certificate) {
  const response = await fetch(manifestUrl);
  assert.equal(response.status, 200, `Manifest request returned ${response.status}`);
  assert.equal(response.headers.get('expo-protocol-version'), '1');

  const body = Buffer.from(await response.arrayBuffer());
  const [, signature] = /^sig="([^"]+)", keyid="main", alg="rsa-v1_5-sha256"$/.exec(
    response.headers.get('expo-signature'),
  );
  const isValid = verify('sha256', body, certificate.publicKey, Buffer.from(signature, 'base64'));
  assert.ok(isValid, 'Incorrect signature');

  const manifest = JSON.parse(body.toString());
  const contentByKey = {};
  for (const asset of [manifest.launchAsset, ...manifest.assets]) {
    const assetResponse = await fetch(new URL(asset.url, manifestUrl));
    const content = Buffer.from(await assetResponse.arrayBuffer());
    assert.equal(hash('sha256', content, 'base64url'), asset.hash, 'Incorrect asset hash');
    contentByKey[asset.key] = content.toString();
  }
  return { manifest, contentByKey };
}
