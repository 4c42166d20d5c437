import { readdirSync } from 'node:fs';

/**
 * The folders in each of these, from the top down. A folder imports only from those after it. One
 * that is not named, such as each feature, stands on top and is imported by none beside it.
 */
// prettier-ignore
const LAYERS = {
  'apps/mobile/src': [
    'navigation', 'features', 'parts', 'session', 'reports', 'ui', 'i18n', 'api', 'storage', 'device',
  ],
  'apps/mobile/src/features': [],
  'apps/mobile/src/parts': ['report', 'report-card', 'account', 'policies'],
  'apps/mobile/src/reports': ['sync'],
  'apps/server/src': [
    'account', 'backup',
    'links', 'damage', 'policies', 'signing', 'media', 'reports', 'submissions', 'notices', 'pdf',
    'report-store', 'auth', 'quotas', 'insurer', 'mail', 'push', 'http', 'monitoring', 'db',
  ],
  'packages/domain/src': ['damage', 'sketch', 'report', 'policy', 'input'],
};

/** For the rule `import/no-restricted-paths`. */
export const layerZones = Object.entries(LAYERS).flatMap(([parent, layers]) => {
  const folders = readdirSync(new URL(parent, import.meta.url), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name);

  return folders.flatMap((folder) => {
    const allowed = [folder, ...layers.slice(layers.indexOf(folder) + 1)];
    return folders
      .filter((other) => !allowed.includes(other))
      .map((other) => ({
        target: `${parent}/${folder}`,
        from: `${parent}/${other}`,
        message: 'Imports run one way. See eslint.layers.js.',
      }));
  });
});
