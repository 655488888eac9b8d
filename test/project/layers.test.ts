import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint();

test.each([
	['src/domain/probe.ts', "import '../application/state/store';", 'import/no-restricted-paths'],
	[
		'src/application/probe.ts',
		"import '../infrastructure/storage/records';",
		'import/no-restricted-paths',
	],
	[
		'src/components/probe.ts',
		"import '../infrastructure/storage/records';",
		'import/no-restricted-paths',
	],
	['src/probe.ts', "import '../dev/fakeBilling';", 'import/no-restricted-paths'],
	['src/domain/probe.ts', "import 'react-native';", 'no-restricted-imports'],
	['src/application/probe.ts', 'setTimeout(() => {}, 1);', 'no-restricted-globals'],
	['src/screens/probe.ts', 'document.title = "";', 'no-restricted-globals'],
])('lint rejects %s containing %s', async (filePath, code, expectedRuleId) => {
	const [{ messages }] = await eslint.lintText(code, { filePath });
	expect(messages.map(({ ruleId }) => ruleId)).toContain(expectedRuleId);
});
