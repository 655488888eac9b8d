import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/app';
import { ApplicationHarness, flushPromises } from '../support/application-harness';

/** Runs `action` and renders everything that it causes. */
export async function runAction(action: () => unknown) {
	await act(async () => {
		await action();
		await flushPromises();
	});
}

export async function renderApp(harness = new ApplicationHarness()) {
	await harness.launch();
	render(<App application={harness.application} />);
	await runAction(flushPromises);
	return harness;
}

export function pressControl(name: string, role = 'button') {
	return runAction(() => fireEvent.press(screen.getByRole(role, { name })));
}

export async function renderNight(harness?: ApplicationHarness) {
	const renderedHarness = await renderApp(harness);
	await pressControl('Start the night');
	return renderedHarness;
}

export function triggerAccessibilityAction(label: string, actionName: string) {
	return runAction(() =>
		fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
			nativeEvent: { actionName },
		})
	);
}
