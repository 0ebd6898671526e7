import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE = /^\/?(dev|test|bench|scripts)\//;
const EXPECTED_FONT_PATHS = [
  ...['400Regular', '500Medium', '600SemiBold', '700Bold'].map(
    (weight) =>
      `node_modules/@expo-google-fonts/be-vietnam-pro/${weight}/BeVietnamPro_${weight}.ttf`,
  ),
  'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf',
];

interface ExportMetadata {
  fileMetadata: Record<string, { assets: { path: string; ext: string }[] }>;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

function listSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo', 'static', 'js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => readJson<{ sources: string[] }>(path.join(directory, fileName)).sources);
}

/** An exported asset is named by the MD5 of its content. */
function listUnexpectedFonts(platform: string): string[] {
  const expectedHashes = EXPECTED_FONT_PATHS.map((fontPath) =>
    createHash('md5').update(readFileSync(fontPath)).digest('hex'),
  );
  const { fileMetadata } = readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  return (fileMetadata[platform]?.assets ?? [])
    .filter(
      (asset) =>
        /^(ttf|otf)$/.test(asset.ext) && !expectedHashes.includes(path.basename(asset.path)),
    )
    .map((asset) => asset.path);
}

function findProblems(platform: string): string[] {
  const sources = listSources(platform);
  const glyphMaps = sources.filter((source) =>
    /glyphmaps\/(?!MaterialCommunityIcons)/.test(source),
  );
  const problems = [
    ...sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    ...glyphMaps,
    ...listUnexpectedFonts(platform),
  ].map((source) => `The ${platform} bundle contains ${source}`);
  // Proves that source paths have the form that DEVELOPMENT_SOURCE expects.
  if (!sources.includes('/src/App.tsx'))
    problems.push(`The ${platform} source map lacks /src/App.tsx`);
  return problems;
}

const problems = PLATFORMS.flatMap(findProblems);
if (problems.length > 0) throw new Error(problems.join('\n'));
console.log('The phone bundles contain no development code and no unused font.');
