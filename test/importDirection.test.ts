import {execFileSync} from 'node:child_process';

const FORBIDDEN_IMPORTS = [
  ['index.ts', 'dev/fakes/fakeBilling'],
  ['components/core/Icon.tsx', 'components/storms/StormSection'],
  ['utils/time.ts', 'hooks/useNow'],
];

// ESLint loads its config with `import()`, which Jest's sandbox lacks, so it runs in a subprocess.
const PRINT_RULES_SCRIPT = `
  import {ESLint} from 'eslint';
  const eslint = new ESLint();
  const rulesByPath = {};
  for (const filePath of process.argv.slice(1)) {
    rulesByPath[filePath] = (await eslint.calculateConfigForFile(filePath)).rules;
  }
  console.log(JSON.stringify(rulesByPath));
`;

let rulesByPath;

beforeAll(() => {
  const filePaths = FORBIDDEN_IMPORTS.map(([filePath]) => filePath);
  const options = ['--input-type=module', '--eval', PRINT_RULES_SCRIPT];
  rulesByPath = JSON.parse(execFileSync(process.execPath, [...options, ...filePaths]));
});

test.each(FORBIDDEN_IMPORTS)('the lint rules keep %s from importing %s', (filePath, moduleName) => {
  const [, {patterns}] = rulesByPath[filePath]['no-restricted-imports'];

  expect(patterns.some(({regex}) => new RegExp(regex).test(moduleName))).toBe(true);
});
