"""Changes a recorded voice's pitch, formants and tempo independently of each other."""

from fractions import Fraction

import numpy as np
from scipy.ndimage import gaussian_filter, maximum_filter1d
from scipy.signal import get_window, istft, resample_poly, stft

from audio import Samples

GRAIN_SIZE = 400
GRAIN_HOP = GRAIN_SIZE // 2
# Grains may shift by half a period of a 100 Hz voice to line up with their predecessor.
MAXIMUM_GRAIN_SHIFT = 80

MAXIMUM_ENVELOPE_CORRECTION = np.log(10)


def stretch_time(samples: Samples, ratio: float) -> Samples:
    """Multiply the duration by `ratio` with waveform-similarity overlap-add (WSOLA)."""
    padded = np.pad(samples, (MAXIMUM_GRAIN_SHIFT, 2 * GRAIN_SIZE))
    window = get_window("hann", GRAIN_SIZE).astype(np.float32)
    output_size = int(len(samples) * ratio)
    output = np.zeros(output_size + GRAIN_SIZE, np.float32)
    continuation = padded[:GRAIN_SIZE]
    for output_start in range(0, output_size, GRAIN_HOP):
        earliest = int(output_start / ratio)
        candidates = padded[earliest : earliest + GRAIN_SIZE + 2 * MAXIMUM_GRAIN_SHIFT]
        start = earliest + int(np.argmax(np.correlate(candidates, continuation)))
        output[output_start : output_start + GRAIN_SIZE] += window * padded[start:][:GRAIN_SIZE]
        continuation = padded[start + GRAIN_HOP :][:GRAIN_SIZE]
    return output[:output_size]


def shift_formants(samples: Samples, ratio: float) -> Samples:
    """Multiply the frequencies of the spectral envelope by `ratio` and keep the harmonics."""
    _, _, spectrogram = stft(samples)
    # The maximum over 11 bins (690 Hz) bridges the gaps between the harmonics of a high voice.
    peaks = maximum_filter1d(np.log(np.abs(spectrogram) + 1e-6), size=11, axis=0)
    envelope = gaussian_filter(peaks, sigma=(2.5, 1))
    source_bins = np.minimum(np.arange(len(envelope)) / ratio, len(envelope) - 1).astype(int)
    correction = np.clip(
        envelope[source_bins] - envelope, -MAXIMUM_ENVELOPE_CORRECTION, MAXIMUM_ENVELOPE_CORRECTION
    )
    shifted: Samples = istft(spectrogram * np.exp(correction))[1]
    return shifted.astype(np.float32)


def convert_voice(
    samples: Samples, pitch_ratio: float, formant_ratio: float, duration_ratio: float
) -> Samples:
    speed = Fraction(pitch_ratio).limit_denominator(30)
    stretched = stretch_time(samples, duration_ratio * pitch_ratio)
    resampled = resample_poly(stretched, speed.denominator, speed.numerator)
    return shift_formants(resampled, formant_ratio / pitch_ratio)
