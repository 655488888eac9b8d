import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/app';
import { ApplicationRig, flushPromises } from '../support/application-rig';

/** Runs `action` and renders everything that it causes. */
export async function runAction(action: () => unknown) {
	await act(async () => {
		await action();
		await flushPromises();
	});
}

export async function renderApp(rig = new ApplicationRig()) {
	await rig.launch();
	render(<App application={rig.application} />);
	await runAction(flushPromises);
	return rig;
}

export function pressControl(name: string, role = 'button') {
	return runAction(() => fireEvent.press(screen.getByRole(role, { name })));
}

export async function renderNight(rig?: ApplicationRig) {
	const renderedRig = await renderApp(rig);
	await pressControl('Start the night');
	return renderedRig;
}

export function triggerAccessibilityAction(label: string, actionName: string) {
	return runAction(() =>
		fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
			nativeEvent: { actionName },
		})
	);
}
