import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import { WEB_SERVERS } from '../e2e/servers';

const VARIANTS = {
  dark: { colorScheme: 'dark' as const },
  zh: { locale: 'zh-CN' },
  ja: { locale: 'ja-JP' },
  ko: { locale: 'ko-KR' },
  small: { viewport: { width: 360, height: 640 } },
  landscape: { viewport: { width: 844, height: 390 } },
  tablet: { viewport: { width: 820, height: 1180 } },
  desktop: { viewport: { width: 1366, height: 850 } },
};

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.ts',
  outputDir: '../../test-results',
  webServer: WEB_SERVERS.map((server) => ({ ...server, cwd: '../..' })),
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'light' },
    ...Object.entries(VARIANTS).map(([name, use]) => ({ name, use, grep: /@full/ })),
  ],
});
