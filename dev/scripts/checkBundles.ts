// Exports the production bundles for both phones, and fails if one holds a file from dev/.
import { globSync, readFileSync, statSync } from 'node:fs';

import { runExpoExport, runScript } from './scriptSupport';

const PLATFORMS = ['ios', 'android'];

function checkBundle(platform: string): void {
  const [mapPath] = globSync(`dist/_expo/static/js/${platform}/*.map`);
  if (!mapPath) throw new Error(`The export has no source map for ${platform}`);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, 'utf8'));
  const ownSources = sources.filter((source) => !source.includes('node_modules/'));
  const developmentSources = ownSources.filter((source) => /(^|\/)dev\//.test(source));
  if (!ownSources.some((source) => source.endsWith('AppRoot.tsx'))) {
    throw new Error(`The ${platform} source map does not list AppRoot.tsx`);
  }
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentSources.join(', ')}`);
  }
  const megabytes = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(
    `${platform}: ${megabytes.toFixed(1)} MB, ${ownSources.length} app files, none from dev/`,
  );
}

runScript(async () => {
  const flags = [...PLATFORMS.map((platform) => `--platform=${platform}`), '--source-maps'];
  // The Hermes compiler has no Arm Linux build.
  if (process.platform === 'linux' && process.arch === 'arm64') flags.push('--no-bytecode');
  runExpoExport('.', flags, { EXPO_PUBLIC_API_URL: 'https://api.example.org' });
  PLATFORMS.forEach(checkBundle);
});
