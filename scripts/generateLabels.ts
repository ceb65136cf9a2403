import { readFileSync, writeFileSync } from 'node:fs';

const SOURCE_PATH = 'server/labels/labels.json';
const OUTPUT_PATH = 'mobile/src/core/catalog/labels.generated.json';

/** Only the server's prompt reads `facts`, so the app bundle leaves them out. */
function omitFacts(key: string, value: unknown): unknown {
  return key === 'facts' ? undefined : value;
}

const labels: unknown = JSON.parse(readFileSync(SOURCE_PATH, 'utf8'));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(labels, omitFacts, 2)}\n`);
