import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { expect, it } from 'vitest';

registerDynamicLanguage({ swift });

const swiftPaths = readdirSync('modules', { recursive: true })
	.filter((file) => file.endsWith('.swift'))
	.map((file) => path.join('modules', file));

/** The parser marks unexpected text as ERROR, and inserts a missing token as an empty node. */
function findErrorLines(node) {
	const { start, end } = node.range();
	if (node.kind() === 'ERROR' || start.index === end.index) {
		return [start.line + 1];
	}
	return node.children().flatMap(findErrorLines);
}

const findSyntaxErrors = (source) => findErrorLines(parse('swift', source).root());

it.each(swiftPaths)('%s has no syntax error', (swiftPath) => {
	expect(findSyntaxErrors(readFileSync(swiftPath, 'utf8'))).toEqual([]);
});

it.each(['func stop() {\n  let count = 1\n', 'let = = 1\n'])('reports an error in %j', (source) => {
	expect(findSyntaxErrors(source)).not.toEqual([]);
});
