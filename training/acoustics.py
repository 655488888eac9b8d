"""What a room and a microphone do to a sound on its way to the phone."""

import numpy as np
from numpy.typing import NDArray
from scipy import fft

from audio import FRAME_SAMPLE_COUNT, SAMPLE_RATE, Samples, draw_log_uniform

type Spectrum = NDArray[np.complex64]

# Circular convolution wraps the response's tail into the first part, which is then discarded.
FFT_SIZE = 25_600
RESPONSE_SAMPLE_COUNT = FFT_SIZE - FRAME_SAMPLE_COUNT
FREQUENCIES = np.fft.rfftfreq(FFT_SIZE, 1 / SAMPLE_RATE)
DIRECT_SAMPLE_COUNT = 40


def draw_equalizer(random: np.random.Generator) -> Samples:
    """Return gains at `FREQUENCIES`: a tilt, a few resonances and a limited bandwidth."""
    octaves = np.log2(np.maximum(FREQUENCIES, 100) / 1_000)
    ripple = np.interp(octaves, np.linspace(-3.4, 3, 12), random.normal(0, 3, 12))
    decibels = random.normal(0, 2) * octaves + ripple
    high_pass = FREQUENCIES**2 / (FREQUENCIES**2 + draw_log_uniform(random, 40, 400) ** 2)
    cutoff = random.uniform(2_500, 4_000) if random.random() < 0.25 else SAMPLE_RATE
    low_pass = 1 / (1 + (FREQUENCIES / cutoff) ** 24)
    gains: Samples = (10 ** (decibels / 20) * high_pass * low_pass).astype(np.float32)
    return gains


def draw_room_response(random: np.random.Generator, measured: list[Samples]) -> Samples:
    """Return a measured or a statistical response, with a random decay and direct level."""
    seconds = np.arange(RESPONSE_SAMPLE_COUNT) / SAMPLE_RATE
    if random.random() < 0.6:
        response = measured[random.integers(len(measured))]
        onset = int(np.argmax(np.abs(response) > 0.3 * np.abs(response).max()))
        tail = response[onset + DIRECT_SAMPLE_COUNT :][:RESPONSE_SAMPLE_COUNT]
        decay_seconds = draw_log_uniform(random, 0.3, 5)
    else:
        tail = random.standard_normal(RESPONSE_SAMPLE_COUNT, np.float32)
        decay_seconds = draw_log_uniform(random, 0.15, 0.8)
    damped = tail * 10 ** (-3 * seconds / decay_seconds)
    damped[:DIRECT_SAMPLE_COUNT] = 0
    damped /= np.linalg.norm(damped)
    damped[0] = 10 ** (random.uniform(-12, 10) / 20)
    result: Samples = damped.astype(np.float32)
    return result


def draw_transfer_function(random: np.random.Generator, measured: list[Samples]) -> Spectrum:
    """Return a room and a microphone. A quarter have no room: recordings bring their own."""
    equalizer = draw_equalizer(random)
    if random.random() < 0.25:
        return equalizer.astype(np.complex64)
    spectrum: Spectrum = fft.rfft(draw_room_response(random, measured), FFT_SIZE) * equalizer
    return spectrum


def slice_with_padding(samples: Samples, start: int, sample_count: int) -> Samples:
    segment = np.zeros(sample_count, np.float32)
    available = samples[max(0, start) : max(0, start + sample_count)]
    segment[max(0, -start) :][: len(available)] = available
    return segment


def render_frame(samples: Samples, center: int, speed: float, transfer: Spectrum) -> Samples:
    """Return the second around `center`, played at about `speed` through `transfer`.

    An inverse FFT of another length than the forward FFT resamples, so one pair does both jobs.
    """
    input_size = fft.next_fast_len(round(FFT_SIZE * speed), real=True)
    end = center + round(FRAME_SAMPLE_COUNT / 2 * speed)
    spectrum = fft.rfft(slice_with_padding(samples, end - input_size, input_size))
    bin_count = min(len(spectrum), len(transfer))
    output: Samples = fft.irfft(spectrum[:bin_count] * transfer[:bin_count], FFT_SIZE)
    return output[-FRAME_SAMPLE_COUNT:]
