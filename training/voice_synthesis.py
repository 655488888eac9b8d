"""A source-filter voice: glottal harmonics and aspiration noise through moving formants."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from scipy.signal import istft, stft

from audio import SAMPLE_RATE, Samples, draw_log_uniform, draw_smooth_curve

type Curve = NDArray[np.floating]

HIGHEST_HARMONIC_FREQUENCY = 6_000
FILTER_FFT_SIZE = 256


@dataclass(frozen=True)
class Gesture:
    """One vocalisation. Each curve holds evenly spaced knots that span its duration."""

    duration_seconds: float
    pitch_curve: Curve
    amplitude_curve: Curve
    # One curve for each formant, in Hz.
    formant_curves: list[Curve]
    # Standard deviation of the cycle-to-cycle pitch, as a fraction.
    jitter: float
    # Aspiration noise relative to the voice.
    breathiness: float
    # Depth of the modulation at half the pitch, which adds subharmonics.
    roughness: float = 0


def interpolate_curve(curve: Curve, point_count: int) -> Samples:
    positions = np.linspace(0, len(curve) - 1, point_count)
    return np.interp(positions, np.arange(len(curve)), curve).astype(np.float32)


def synthesize_source(gesture: Gesture, random: np.random.Generator) -> Curve:
    sample_count = max(FILTER_FFT_SIZE, round(gesture.duration_seconds * SAMPLE_RATE))
    cycle_count = int(gesture.duration_seconds * gesture.pitch_curve.mean())
    jitter = gesture.jitter * draw_smooth_curve(random, sample_count, cycle_count // 2)
    shimmer = 6 * gesture.jitter * draw_smooth_curve(random, sample_count, cycle_count // 4)
    pitch = interpolate_curve(gesture.pitch_curve, sample_count) * (1 + jitter)
    phase = (2 * np.pi * np.cumsum(pitch, dtype=np.float64) / SAMPLE_RATE).astype(np.float32)

    harmonics = np.arange(
        1, max(2, HIGHEST_HARMONIC_FREQUENCY // pitch.max() + 1), dtype=np.float32
    )
    amplitudes = harmonics ** -random.uniform(0.4, 1.5) * random.lognormal(0, 0.3, len(harmonics))
    voice = amplitudes @ np.sin(np.outer(harmonics, phase))
    roughness = gesture.roughness * np.clip(draw_smooth_curve(random, sample_count, 5), 0, 1)
    voice *= np.exp(shimmer) * (1 + roughness * np.sin(phase / 2))
    aspiration = (gesture.breathiness + roughness / 2) * random.standard_normal(sample_count)
    envelope = interpolate_curve(gesture.amplitude_curve, sample_count)
    source: Curve = (voice + aspiration) * envelope
    return source


def synthesize_gesture(gesture: Gesture, random: np.random.Generator) -> Samples:
    frequencies, _, spectrogram = stft(
        synthesize_source(gesture, random), SAMPLE_RATE, nperseg=FILTER_FFT_SIZE
    )
    # Resonators in series: a low first formant also attenuates everything above it.
    for curve in gesture.formant_curves:
        ratios = frequencies[:, np.newaxis] / interpolate_curve(curve, spectrogram.shape[1])
        spectrogram /= np.hypot(1 - ratios**2, ratios / draw_log_uniform(random, 3, 9))
    samples: Samples = istft(spectrogram, nperseg=FILTER_FFT_SIZE)[1].astype(np.float32)
    samples /= np.abs(samples).max() + 1e-9
    return samples
