import {spawnSync} from 'node:child_process';

function findRestrictedPatterns(filePath) {
  const {stdout} = spawnSync('node_modules/.bin/eslint', ['--print-config', filePath]);
  const [, {patterns}] = JSON.parse(stdout).rules['no-restricted-imports'];
  return patterns.map(({regex}) => new RegExp(regex));
}

test.each([
  ['index.ts', 'dev/fakes/fakeBilling'],
  ['components/core/Icon.tsx', 'components/storms/StormSection'],
  ['utils/time.ts', 'hooks/useNow'],
])('the lint rules keep %s from importing %s', (filePath, moduleName) => {
  expect(findRestrictedPatterns(filePath).some(pattern => pattern.test(moduleName))).toBe(true);
});
