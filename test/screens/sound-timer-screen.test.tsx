import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderNight, runAction } from './render-app';

async function renderPanel() {
	const harness = await renderNight();
	await pressControl('Sound & timer');
	return harness;
}

function moveSlider(label: string, stepIndex: number) {
	return runAction(() => fireEvent(screen.getByLabelText(label), 'valueChange', stepIndex));
}

test('the volume slider changes the running sound', async () => {
	const harness = await renderPanel();
	await moveSlider('Volume', 45);
	expect(harness.engine.ramp?.targetVolume).toBe(45);
});

test('a timer chip starts a countdown', async () => {
	const harness = await renderPanel();
	await pressControl('30 minutes', 'radio');
	await runAction(() => harness.feedFrames(5, 0));
	expect(screen.getByText('Fades out in 29:55. Listening goes on.')).toBeOnTheScreen();
});

test('the boost slider changes the described rise', async () => {
	await renderPanel();
	await moveSlider('Boost', 5);
	expect(screen.getByText('Rises from 30 to 55, then settles')).toBeOnTheScreen();
});

test('turning auto volume off keeps the volume level', async () => {
	await renderPanel();
	await pressControl('Auto volume', 'switch');
	expect(screen.getByText('Stays at 30')).toBeOnTheScreen();
});

test('locked shaping leads to Plus', async () => {
	await renderPanel();
	await pressControl('Shaping is part of Plus');
	expect(screen.getByText('Hushling Plus')).toBeOnTheScreen();
});

test('a neutral tone is at the middle of its slider', async () => {
	await renderPanel();
	expect(screen.getByLabelText('Tone').props).toMatchObject({ value: 20, maximumValue: 40 });
});

test('with Plus the tone slider shapes the running sound', async () => {
	const harness = await renderPanel();
	await runAction(() => harness.billing.purchase('lifetime'));
	await moveSlider('Tone', 10);
	expect(harness.engine.sound?.shaping.tone).toBe(-0.5);
});
