// Fails if an exported production bundle holds a module from dev/, test/ or scripts/.

import { globSync, readFileSync } from 'node:fs';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/?(dev|test|scripts)\//;

for (const platform of PLATFORMS) {
  const [sourceMapPath] = globSync(`dist/bundles/_expo/static/js/${platform}/*.map`);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  if (!sources.includes('/src/registerApp.tsx')) {
    throw new Error(`${sourceMapPath} does not list /src/registerApp.tsx; the path format changed`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or scripts/`);
}
