const BYTES_PER_MB = 1_000_000;
const BYTECODE_LIMIT_MB = 7;

// A source map lists each path from the project root, with a leading slash.
const FORBIDDEN_SOURCE_PATTERNS = [
  /^\/(dev|test)\//,
  /\/node_modules\/(react-native-web|react-dom)\//,
];
const ENTRY_SOURCE_PATH = '/index.ts';

export interface ReleaseBundle {
  sizeBytes: number;
  sourcePaths: string[];
}

export function formatMegabytes(sizeBytes: number): string {
  return `${(sizeBytes / BYTES_PER_MB).toFixed(2)} MB`;
}

/** Returns one message for each reason that the bundle must not ship. */
export function listViolations({sizeBytes, sourcePaths}: ReleaseBundle): string[] {
  const violations = sourcePaths
    .filter(path => FORBIDDEN_SOURCE_PATTERNS.some(pattern => pattern.test(path)))
    .map(path => `the bundle must not contain ${path}`);
  if (!sourcePaths.includes(ENTRY_SOURCE_PATH)) {
    violations.push(`the source map must list ${ENTRY_SOURCE_PATH}; its path format is unknown`);
  }
  if (sizeBytes >= BYTECODE_LIMIT_MB * BYTES_PER_MB) {
    violations.push(
      `the bytecode must be under ${BYTECODE_LIMIT_MB} MB, got ${formatMegabytes(sizeBytes)}`,
    );
  }
  return violations;
}
