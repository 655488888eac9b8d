/** Sends the first input channel to the page. */
class MicrophoneProcessor extends AudioWorkletProcessor {
	process([channels]) {
		if (channels.length > 0) this.port.postMessage(channels[0]);
		return true;
	}
}

registerProcessor('microphone', MicrophoneProcessor);
