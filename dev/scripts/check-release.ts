import { exportRelease } from '../release/export-release';
import { runScript } from './script';

const DEVELOPMENT_SOURCE = /^\/(dev|tests)\//;

runScript(async () => {
  for (const { platform, byteCount, sources } of await exportRelease()) {
    if (!sources.includes('/src/App.tsx')) {
      throw new Error(`The ${platform} source map does not list /src/App.tsx`);
    }
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
    if (developmentSources.length > 0) {
      throw new Error(`The ${platform} bundle holds ${developmentSources.join(', ')}`);
    }
    console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules, none from dev/`);
  }
});
