import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'mobile/dist';
const MAX_BYTECODE_BYTES = { ios: 4_900_000, android: 5_000_000 };

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8')) as Value;
}

const { fileMetadata } = readJson<ExportMetadata>(join(OUTPUT_DIRECTORY, 'metadata.json'));

for (const platform of ['ios', 'android'] as const) {
  const bundlePath = join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const byteCount = statSync(bundlePath).size;
  const maxByteCount = MAX_BYTECODE_BYTES[platform];
  console.log(`${platform}: ${byteCount} bytes of bytecode, limit ${maxByteCount}`);
  if (byteCount > maxByteCount) throw new Error(`The ${platform} bundle exceeds the limit`);

  // Source paths start at the workspace root.
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes('/mobile/index.tsx')) {
    throw new Error(`The ${platform} source map does not list /mobile/index.tsx`);
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains dev files: ${devSources.join(', ')}`);
  }
}
