import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = [
  'mobile/src/core/catalog/labels.generated.json',
  'mobile/src/db/migrations/meta/_journal.json',
  'mobile/src/services/api.generated.ts',
  'server/internal/openapi/openapi.gen.go',
];

const contentsBefore = GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'));
execSync('npm run generate', { stdio: 'inherit' });
const stalePaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, 'utf8') !== contentsBefore[index],
);

if (stalePaths.length > 0) {
  console.error(`Regenerated stale files; review and commit them: ${stalePaths.join(', ')}`);
  process.exitCode = 1;
}
