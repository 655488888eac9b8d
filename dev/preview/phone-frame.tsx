import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const PHONE_WIDTH = 390;
const MIN_PHONE_HEIGHT = 568;
const MAX_PHONE_HEIGHT = 844;
const PAGE_MARGIN = 24;
/** A taller screen gets the safe area of a phone with a notch and a home bar. */
const NOTCH_MIN_HEIGHT = 780;
const NOTCH_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const PLAIN_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

interface PhoneFrameProps {
	/** In a narrow window the app fills the window. */
	readonly isFullWindow: boolean;
	readonly children: ReactNode;
}

export function PhoneFrame({ isFullWindow, children }: PhoneFrameProps): ReactElement {
	const windowSize = useWindowDimensions();
	const framedHeight = Math.max(
		MIN_PHONE_HEIGHT,
		Math.min(MAX_PHONE_HEIGHT, windowSize.height - 2 * PAGE_MARGIN)
	);
	const { width, height } = isFullWindow
		? windowSize
		: { width: PHONE_WIDTH, height: framedHeight };
	return (
		<main className={isFullWindow ? 'phone' : 'phone framed'} style={{ width, height }}>
			<SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
				<SafeAreaInsetsContext
					value={height >= NOTCH_MIN_HEIGHT ? NOTCH_INSETS : PLAIN_INSETS}
				>
					{children}
				</SafeAreaInsetsContext>
			</SafeAreaFrameContext>
		</main>
	);
}
