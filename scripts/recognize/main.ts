import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { buildSync } from 'esbuild';

import { DEFAULT_CATALOGUE } from '@/core/catalogue';

import { parseBrand } from './parseBrand';
import { recognizeFile } from './recognizeFile';

const USAGE = 'Usage: npm run recognize -- [--brand BRAND] [--jitless] IMAGE...';

/** Node cannot load TypeScript without its JIT, so the child process reads a bundle of this script. */
function runWithoutJit(args: string[]): void {
  const { outputFiles } = buildSync({
    entryPoints: [__filename],
    bundle: true,
    platform: 'node',
    external: ['esbuild', 'sharp'],
    write: false,
  });
  const { status } = spawnSync(process.execPath, ['--jitless', '-', ...args], {
    input: outputFiles[0].contents,
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  process.exitCode = status ?? 1;
}

async function main(): Promise<void> {
  const { values, positionals: imagePaths } = parseArgs({
    allowPositionals: true,
    options: {
      brand: { type: 'string', default: DEFAULT_CATALOGUE.brand },
      jitless: { type: 'boolean', default: false },
    },
  });
  if (imagePaths.length === 0) throw new Error('IMAGE is missing');
  const catalogue = parseBrand(values.brand);
  if (values.jitless) return runWithoutJit(['--brand', values.brand, '--', ...imagePaths]);

  for (const image of imagePaths) {
    // npm changes to the project directory and records the caller's directory in INIT_CWD.
    const path = resolve(process.env.INIT_CWD ?? '.', image);
    const result = await recognizeFile(path, catalogue).catch((error: Error) => {
      process.exitCode = 1;
      return { error: error.message };
    });
    console.log(JSON.stringify({ image, ...result }));
  }
}

main().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 2;
});
