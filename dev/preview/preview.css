body {
	background: #1b1c27;
	color-scheme: dark;
}

.preview {
	display: flex;
	flex: 1;
	align-items: safe center;
	justify-content: center;
	gap: 40px;
	overflow: auto;
}

.phone {
	display: flex;
	flex: none;
	overflow: hidden;
	user-select: none;
}

/* A phone composites each animated view. Chromium repaints them instead, and leaves seams. */
.phone div:has(> svg) {
	will-change: transform;
}

.phone.framed {
	border-radius: 44px;
	box-shadow:
		0 0 0 6px #07070b,
		0 0 0 7px #3b3d50;
}

.panel {
	box-sizing: border-box;
	width: 372px;
	max-height: 100%;
	padding: 24px 0;
	overflow-y: auto;
	color: #d5d7e6;
	font:
		13px/1.4 Figtree_400Regular,
		sans-serif;
	accent-color: #bfc6ff;
}

.narrow .panel {
	position: fixed;
	inset: 0;
	width: auto;
	padding: 32px 16px;
	background: #1b1c27;
}

.panel h2 {
	margin: 0 0 12px;
	font:
		21px Fraunces_400Regular,
		serif;
}

.panel p {
	margin: 8px 0 0;
	color: #a2a5bd;
}

.panel .message {
	color: #ffc9a3;
}

.panel fieldset,
.readouts {
	min-width: 0;
	margin: 8px 0 0;
	padding: 12px 16px;
	border: 0;
	border-radius: 16px;
	background: #262838;
}

.panel legend {
	float: left;
	width: 100%;
	margin-bottom: 4px;
	padding: 0;
	color: #a2a5bd;
	font-size: 11px;
	letter-spacing: 1px;
	text-transform: uppercase;
}

.readouts {
	display: grid;
	grid-template-columns: repeat(3, 1fr);
	gap: 16px;
	white-space: nowrap;
}

.readouts strong {
	display: block;
	font-size: 22px;
	font-weight: normal;
	font-variant-numeric: tabular-nums;
}

.readouts progress {
	width: 100%;
}

.options {
	display: grid;
	clear: both;
	grid-template-columns: 1fr 1fr;
}

.options.speeds {
	grid-template-columns: repeat(4, auto);
}

.option,
.field {
	display: flex;
	clear: both;
	align-items: center;
	gap: 8px;
	min-height: 28px;
}

.option:has(:disabled) {
	opacity: 0.5;
}

.field {
	justify-content: space-between;
	margin-top: 4px;
}

.field > label:first-child {
	flex: 1;
}

.field input[type='file'],
.field input[type='range'] {
	width: 60%;
}

.panel button,
.panel input::file-selector-button,
.panel input[type='time'],
.panel input[type='number'] {
	padding: 5px 10px;
	border: 0;
	border-radius: 8px;
	background: #3b3d55;
	color: inherit;
	font: inherit;
}

.panel button:disabled {
	opacity: 0.5;
}

/* It lies in the phone's status bar area, which the app leaves empty. */
.panel-toggle {
	position: fixed;
	top: 0;
	left: 50%;
	height: 20px;
	padding: 0 12px;
	transform: translateX(-50%);
	border: 0;
	border-radius: 0 0 8px 8px;
	background: #262838;
	color: #a2a5bd;
	font:
		11px Figtree_400Regular,
		sans-serif;
}
