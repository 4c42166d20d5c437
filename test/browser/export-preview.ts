import { execSync } from 'node:child_process';
import { join } from 'node:path';

export const PREVIEW_DIR = join(import.meta.dirname, '../../dev/preview');

export default function exportPreview() {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execSync('npx expo export --platform web --no-minify', { cwd: PREVIEW_DIR, env, stdio: 'pipe' });
}
