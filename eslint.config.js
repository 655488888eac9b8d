const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each layer of `src/`, with the other layers that it may import. */
const ALLOWED_LAYER_IMPORTS = {
	domain: [],
	application: ['domain'],
	infrastructure: ['domain', 'application'],
	theme: ['domain'],
	hooks: ['domain', 'application', 'theme'],
	components: ['domain', 'theme', 'hooks'],
	screens: ['domain', 'theme', 'hooks', 'components'],
};

const SHIPPED_PATHS = ['./index.ts', './src', './modules', './plugins'];
const TOOLING_PATHS = ['./dev', './test', './e2e', './scripts'];

const layerZones = Object.entries(ALLOWED_LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
	target: `./src/${layer}`,
	from: './src',
	except: [layer, ...allowedLayers].map((name) => `./${name}`),
	message: `src/${layer} may import only these layers: ${[layer, ...allowedLayers].join(', ')}.`,
}));

const nativeModuleZone = {
	target: Object.keys(ALLOWED_LAYER_IMPORTS)
		.filter((layer) => layer !== 'infrastructure')
		.map((layer) => `./src/${layer}`),
	from: './modules',
	message: 'Only src/infrastructure may import a native module.',
};

const toolingZone = {
	target: SHIPPED_PATHS,
	from: TOOLING_PATHS,
	message: 'Shipped code must not import development tooling.',
};

const ENVIRONMENT_GLOBALS = ['window', 'document', 'navigator', 'localStorage', '__DEV__'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const TIMER_GLOBALS = ['setTimeout', 'setInterval', 'setImmediate', 'requestAnimationFrame'];

module.exports = defineConfig([
	globalIgnores(['dist', 'build', '.cache', 'ios', 'android', '**/.expo', 'dev/public/litert']),
	expoConfig,
	{
		rules: {
			'import/no-cycle': ['error', { ignoreExternal: true }],
			'import/no-restricted-paths': [
				'error',
				{ zones: [...layerZones, nativeModuleZone, toolingZone] },
			],
			'import/order': ['error', { alphabetize: { order: 'asc' } }],
			'max-lines': ['error', { max: 250, skipBlankLines: true, skipComments: true }],
			'no-nested-ternary': 'error',
		},
	},
	{
		files: ['**/*.{ts,tsx}'],
		ignores: ['test/**', 'e2e/**'],
		rules: {
			'@typescript-eslint/explicit-function-return-type': [
				'error',
				{ allowExpressions: true },
			],
			'@typescript-eslint/no-explicit-any': 'error',
			'@typescript-eslint/no-non-null-assertion': 'error',
		},
	},
	{
		files: ['index.ts', 'src/**', 'modules/**'],
		rules: { 'no-restricted-globals': ['error', ...ENVIRONMENT_GLOBALS, ...NETWORK_GLOBALS] },
	},
	{
		// JavaScript timers stop on a locked phone, so the session runs on engine ticks alone.
		files: ['src/domain/**', 'src/application/**'],
		rules: {
			'no-restricted-globals': [
				'error',
				...ENVIRONMENT_GLOBALS,
				...NETWORK_GLOBALS,
				...TIMER_GLOBALS,
			],
			'no-restricted-imports': [
				'error',
				{
					patterns: [
						{
							regex: '^(?!\\.|date-fns)',
							message: 'Inner layers reach libraries through a port.',
						},
					],
				},
			],
		},
	},
	{
		files: ['*.js', 'dev/*.js'],
		languageOptions: { globals: { __dirname: 'readonly' } },
	},
]);
