"""The front end, shared by training and the exported graph.

It is built from convolutions, because TFLite accelerates those and not its FFT operator.
"""

import numpy as np
import tensorflow as tf
from scipy.signal import firwin, get_window

from audio import FRAME_SAMPLE_COUNT, SAMPLE_RATE, Samples

# Over half of the cries were recorded at 8 kHz. A wider band would reveal the codec, not the cry.
LOWEST_FREQUENCY = 220
HIGHEST_FREQUENCY = 3_500
BAND_COUNT = 64

DECIMATED_SAMPLE_RATE = SAMPLE_RATE // 2
DECIMATION_BLOCK_SIZE = 32
WINDOW_SIZE = 256
HOP_SIZE = WINDOW_SIZE // 2
STEP_COUNT = 61
CHANNEL_COUNT = 2

# 50 dB as an amplitude ratio. Cells further below the frame's strongest are treated as silence.
DYNAMIC_RANGE = 316.0
# Keeps digital silence finite. It is large enough for a float16 weight.
AMPLITUDE_FLOOR = 1e-4

BIN_FREQUENCIES = np.fft.rfftfreq(WINDOW_SIZE, 1 / DECIMATED_SAMPLE_RATE)
USED_FREQUENCIES = BIN_FREQUENCIES[
    (BIN_FREQUENCIES > LOWEST_FREQUENCY) & (BIN_FREQUENCIES < HIGHEST_FREQUENCY)
]


def build_decimation_kernel() -> Samples:
    """Return a low-pass filter that maps two input blocks to one block at half the rate."""
    taps = firwin(DECIMATION_BLOCK_SIZE + 1, 3_800, fs=SAMPLE_RATE)
    kernel = np.zeros((2 * DECIMATION_BLOCK_SIZE, DECIMATION_BLOCK_SIZE // 2), np.float32)
    for output_index in range(kernel.shape[1]):
        kernel[2 * output_index : 2 * output_index + len(taps), output_index] = taps
    return kernel.reshape(2, 1, DECIMATION_BLOCK_SIZE, -1)


def build_fourier_kernel() -> Samples:
    """Return the Hann-windowed cosines, then the sines, of `USED_FREQUENCIES`."""
    phases = 2 * np.pi * np.outer(np.arange(WINDOW_SIZE), USED_FREQUENCIES) / DECIMATED_SAMPLE_RATE
    window = get_window("hann", WINDOW_SIZE)[:, np.newaxis]
    kernel: Samples = (window * np.hstack([np.cos(phases), np.sin(phases)])).astype(np.float32)
    return kernel.reshape(2, 1, HOP_SIZE, -1)


def build_mel_kernel() -> Samples:
    """Return triangular mel filters that sum the squared cosine and sine outputs."""
    lowest_mel, highest_mel = np.log1p(np.array([LOWEST_FREQUENCY, HIGHEST_FREQUENCY]) / 700)
    edges = 700 * np.expm1(np.linspace(lowest_mel, highest_mel, BAND_COUNT + 2))
    filters = np.stack(
        [np.interp(USED_FREQUENCIES, edges[i : i + 3], [0, 1, 0]) for i in range(BAND_COUNT)],
        axis=1,
    )
    filters /= filters.sum(axis=0)
    return np.vstack([filters, filters]).astype(np.float32).reshape(1, 1, -1, BAND_COUNT)


def compute_features(waveforms: tf.Tensor) -> tf.Tensor:
    """Map [batch, 16000] samples to [batch, time, band, 2] features that ignore the level.

    Channel 0 is the log-mel spectrogram. Channel 1 is the same less each band's mean over time,
    which removes steady noise and the frequency response of the room and the microphone.
    """
    block_count = FRAME_SAMPLE_COUNT // DECIMATION_BLOCK_SIZE
    blocks = tf.reshape(waveforms, [-1, block_count, 1, DECIMATION_BLOCK_SIZE])
    used_block_count = (STEP_COUNT + 1) * HOP_SIZE * 2 // DECIMATION_BLOCK_SIZE + 1
    decimated = tf.nn.conv2d(blocks[:, :used_block_count], build_decimation_kernel(), 1, "VALID")
    hops = tf.reshape(decimated, [-1, STEP_COUNT + 1, 1, HOP_SIZE])
    spectrum = tf.nn.conv2d(hops, build_fourier_kernel(), 1, "VALID")
    # Bands stay on the channel axis for as long as possible, because TFLite vectorises that axis.
    power = tf.nn.conv2d(tf.square(spectrum), build_mel_kernel(), 1, "VALID")

    band_peaks = tf.nn.max_pool2d(power, [STEP_COUNT, 1], 1, "VALID")
    peak_amplitude = tf.sqrt(tf.reduce_max(band_peaks, axis=-1, keepdims=True)) + AMPLITUDE_FLOOR
    # The peak maps to DYNAMIC_RANGE and silence to its inverse, so the logarithm is centred on 0.
    log_power = tf.math.log(power * (DYNAMIC_RANGE / tf.square(peak_amplitude)) + 1 / DYNAMIC_RANGE)
    band_means = tf.nn.avg_pool2d(log_power, [STEP_COUNT, 1], 1, "VALID")
    return tf.transpose(tf.concat([log_power, log_power - band_means], axis=2), [0, 1, 3, 2])
