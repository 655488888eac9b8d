function createProject(platform) {
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		roots: ['<rootDir>/test'],
		testMatch: ['**/*.test.tsx'],
		resolver: 'react-native-worklets/jest/resolver',
		// Worklets call back into JavaScript through queueMicrotask.
		fakeTimers: { enableGlobally: true, doNotFake: ['queueMicrotask'] },
		setupFiles: ['react-native-gesture-handler/jestSetup'],
		setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
	};
}

module.exports = {
	projects: ['ios', 'android'].map(createProject),
	// On a cold cache, each further worker would transform React Native again.
	maxWorkers: 1,
	testTimeout: 120_000,
};
