// Fails if an exported Hermes bundle is too large, or contains anything from mobile/dev or mobile/test.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const MAX_BUNDLE_BYTES = 8_000_000;

const outputDirectory = process.argv[2];
const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json')));

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const bundle = fs.readFileSync(bundlePath);
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`));

  assert(
    sources.some((source) => source.endsWith('mobile/src/App.js')),
    `${platform}: the source map lacks App.js`,
  );
  assert.deepEqual(
    sources.filter((source) => /mobile\/(dev|test)\//.test(source)),
    [],
    `${platform}: dev modules are bundled`,
  );
  assert(!bundle.includes('harapan.example'), `${platform}: the bundle contains a demo login`);
  assert(bundle.length < MAX_BUNDLE_BYTES, `${platform}: the bundle has ${bundle.length} bytes`);
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(1)} MB, nothing from dev/`);
}
