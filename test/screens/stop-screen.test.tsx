import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pressControl, renderNight, runAction, triggerAccessibilityAction } from './render-app';

async function renderConfirmation() {
	const harness = await renderNight();
	await runAction(() => harness.feedFrames(125, 0.9));
	await pressControl('End the night');
	return harness;
}

test('the confirmation sums up the Night', async () => {
	await renderConfirmation();
	expect(
		screen.getByText('2 min so far, with 1 cry. It will be saved to your diary.')
	).toBeOnTheScreen();
});

test('a long press ends the Night and closes the confirmation', async () => {
	const harness = await renderConfirmation();
	await runAction(() => fireGestureHandler(getByGestureTestId('hold')));
	expect(harness.state.nights[0].status).toBe('ended');
	expect(screen.getByText('Ready for bed')).toBeOnTheScreen();
});

test('a screen reader ends the Night without holding', async () => {
	const harness = await renderConfirmation();
	await triggerAccessibilityAction('Stop and save the night', 'activate');
	expect(harness.engine.isRunning).toBe(false);
});

test('"Keep listening" leaves the Night running', async () => {
	await renderConfirmation();
	await pressControl('Keep listening');
	expect(screen.getByText('Soothing')).toBeOnTheScreen();
});
