import { spawnSync } from 'node:child_process';
import path from 'node:path';

const ESLINT_PATH = path.join(
  path.dirname(require.resolve('eslint/package.json')),
  'bin',
  'eslint.js',
);

function lintSource(filePath, lines) {
  const options = { input: lines.join('\n'), encoding: 'utf8' };
  const { stdout } = spawnSync(
    process.execPath,
    [ESLINT_PATH, '--format', 'json', '--stdin', '--stdin-filename', filePath],
    options,
  );
  return JSON.parse(stdout)[0].messages;
}

const VIOLATIONS = [
  ["import '../hooks/useLedger';", 'src/components may import only'],
  ["import '../../dev/scenarios';", 'The app must work without these'],
  ["export const color = '#FF0000';", 'Colours belong in src/theme'],
  ["export const label = 'Ghi nợ';", 'belongs in src/locales/vi.json'],
  ['export const title = <AppText>Save</AppText>;', 'disallow literal string'],
  ["export const row = <View>{t('common.save')}</View>;", 'A string outside <Text>'],
  ['export const note = <View>{text && <View />}</View>;', 'Use a ternary'],
  ["export const response = fetch('/');", 'no network calls'],
];

const messages = lintSource(
  'src/components/Example.tsx',
  VIOLATIONS.map(([line]) => line),
);

test.each(VIOLATIONS.map((violation, index) => [...violation, index + 1]))(
  'the linter rejects: %s',
  (_source, text, line) => {
    expect(messages).toContainEqual(
      expect.objectContaining({ line, message: expect.stringContaining(text) }),
    );
  },
);

test('the linter rejects translation in the domain', () => {
  const lines = ["import { translate } from '../locales/i18n';", 'export default translate;'];

  expect(lintSource('src/domain/example.ts', lines)).toContainEqual(
    expect.objectContaining({ message: expect.stringContaining('Return a Message') }),
  );
});
