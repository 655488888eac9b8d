"""Waveform types and level arithmetic shared by every training stage."""

from pathlib import Path

import numpy as np
import soundfile
from numpy.typing import NDArray
from scipy.signal import butter, resample_poly, sosfilt

type Samples = NDArray[np.float32]

SAMPLE_RATE = 16_000
FRAME_SAMPLE_COUNT = SAMPLE_RATE

VOICE_BAND_FILTER = butter(2, [300, 3_500], "bandpass", fs=SAMPLE_RATE, output="sos")


def read_audio_file(path: Path) -> Samples:
    """Return the file as mono samples at `SAMPLE_RATE`."""
    channels, sample_rate = soundfile.read(path, dtype="float32", always_2d=True)
    samples: Samples = resample_poly(channels.mean(axis=1), SAMPLE_RATE, sample_rate)
    return samples


def filter_voice_band(samples: Samples) -> Samples:
    filtered: Samples = sosfilt(VOICE_BAND_FILTER, samples).astype(np.float32)
    return filtered


def convert_decibels_to_gain(decibels: float) -> float:
    return float(10 ** (decibels / 20))


def measure_rms(samples: Samples) -> float:
    return float(np.sqrt(np.mean(np.square(samples))))


def scale_to_level(samples: Samples, level_decibels: float) -> Samples:
    """Scale `samples` to an RMS of `level_decibels` dBFS. Digital silence stays silent."""
    return samples * np.float32(
        convert_decibels_to_gain(level_decibels) / (measure_rms(samples) + 1e-12)
    )


def draw_log_uniform(random: np.random.Generator, low: float, high: float) -> float:
    return float(np.exp(random.uniform(np.log(low), np.log(high))))


def draw_smooth_curve(random: np.random.Generator, point_count: int, knot_count: int) -> Samples:
    """Return `point_count` values interpolated between standard normal knots."""
    knots = random.standard_normal(max(2, knot_count))
    positions = np.linspace(0, len(knots) - 1, point_count)
    return np.interp(positions, np.arange(len(knots)), knots).astype(np.float32)
