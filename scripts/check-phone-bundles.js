// Reads the output of `npm run build:phone`. Prints its size, and fails if it holds dev/ code.
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../dist');
const DEV_SOURCE_PATTERN = /^\/?(dev|e2e|jest)\//;

const readJson = (filePath) => JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath)));
const getMegabytes = (filePath) => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size / 1e6;

for (const [platform, { bundle, assets }] of Object.entries(
  readJson('metadata.json').fileMetadata,
)) {
  const { sources } = readJson(`${bundle}.map`);
  if (!sources.some((source) => /^\/?src\/App\.jsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list src/App.jsx.`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${devSources.join(', ')}.`);

  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  const assetMegabytes = assetPaths.reduce((sum, assetPath) => sum + getMegabytes(assetPath), 0);
  console.log(
    `${platform}: bundle ${getMegabytes(bundle).toFixed(2)} MB, assets ${assetMegabytes.toFixed(2)} MB`,
  );
}
