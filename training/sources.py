"""Turns clip labels into frame labels.

A cry clip also holds breaths, pauses and parents' voices, and an unverified upload may hold
anything. Loudness and the teacher decide which seconds are used, so these are model-labelled.
"""

from dataclasses import dataclass, replace

import numpy as np
from numpy.typing import NDArray
from scipy.ndimage import uniform_filter1d

import teacher
from audio import SAMPLE_RATE, Samples, filter_voice_band
from corpus import Clip

type Mask = NDArray[np.bool_]

STEP_SAMPLE_COUNT = SAMPLE_RATE // 50
STEPS_PER_FRAME = SAMPLE_RATE // STEP_SAMPLE_COUNT
# In samples: 900 Hz and 310 Hz.
SHORTEST_INFANT_PERIOD = 18
LONGEST_INFANT_PERIOD = 52


@dataclass(frozen=True)
class Source:
    """A clip with the positions at which a frame of it has a known label."""

    samples: Samples
    category: str
    is_cry: bool
    frame_centers: NDArray[np.int64]
    teacher_scores: Samples


def split_steps(samples: Samples) -> Samples:
    step_count = len(samples) // STEP_SAMPLE_COUNT
    return filter_voice_band(samples[: step_count * STEP_SAMPLE_COUNT]).reshape(step_count, -1)


def find_loud_steps(samples: Samples, range_decibels: float) -> Mask:
    """Find the steps within `range_decibels` of the clip's loudest passages."""
    power = np.square(split_steps(samples)).mean(axis=1)
    is_loud: Mask = power > np.percentile(power, 97) * 10 ** (-range_decibels / 10)
    return is_loud


def find_high_pitched_steps(samples: Samples) -> Mask:
    """Find the steps whose autocorrelation peaks at the period of an infant's voice."""
    spectra = np.fft.rfft(split_steps(samples), 2 * STEP_SAMPLE_COUNT)
    autocorrelation = np.fft.irfft(np.abs(spectra) ** 2)
    infant_peak = autocorrelation[:, SHORTEST_INFANT_PERIOD:LONGEST_INFANT_PERIOD].max(axis=1)
    adult_peak = autocorrelation[:, LONGEST_INFANT_PERIOD:STEP_SAMPLE_COUNT].max(axis=1)
    is_high_pitched: Mask = infant_peak > np.maximum(0.5 * autocorrelation[:, 0], adult_peak)
    return is_high_pitched


def measure_frame_fractions(is_selected: Mask) -> Samples:
    """For each step, return the selected fraction of the second around it."""
    fractions: Samples = uniform_filter1d(
        is_selected.astype(np.float32), STEPS_PER_FRAME, mode="constant"
    )
    return fractions


def get_step_scores(scores: Samples, classes: list[int], step_count: int) -> Samples:
    """Return the highest teacher score among `classes`, interpolated to steps."""
    rows = np.arange(step_count) * STEP_SAMPLE_COUNT / teacher.HOP_SAMPLE_COUNT
    maxima = scores[:, classes].max(axis=1)
    return np.interp(rows, np.arange(len(scores)), maxima).astype(np.float32)


def select_cry_steps(samples: Samples, scores: Samples, is_verified: bool) -> Mask:
    """Select loud seconds of crying. Without a verified label, the teacher must be confident."""
    is_loud = find_loud_steps(samples, range_decibels=18)
    cry = get_step_scores(scores, teacher.CRY_CLASSES, len(is_loud))
    playful = get_step_scores(scores, teacher.PLAYFUL_CLASSES, len(is_loud))
    if is_verified:
        # The teacher misses many narrowband cries, so a sustained infant pitch also counts.
        is_sustained = measure_frame_fractions(is_loud & find_high_pitched_steps(samples)) > 0.3
        is_cry = (cry > np.maximum(0.1, playful)) | (is_sustained & (playful < 0.15))
    else:
        is_cry = (cry > np.maximum(0.25, 2 * playful)) & (np.mean(cry > 0.25) > 0.2)
    mask: Mask = is_cry & (measure_frame_fractions(is_loud) > 0.2)
    return mask


def select_audible_steps(samples: Samples) -> Mask:
    return measure_frame_fractions(find_loud_steps(samples, range_decibels=25)) > 0.15


def is_free_of_crying(scores: Samples) -> bool:
    """Return whether the teacher hears no distress in an upload, or far more play than distress."""
    distress = scores[:, teacher.DISTRESS_CLASSES].max(axis=1)
    playful = scores[:, teacher.PLAYFUL_CLASSES].max(axis=1)
    return bool(distress.max() < 0.1 or playful.mean() > 2 * distress.mean())


def create_source(
    samples: Samples, category: str, is_cry: bool, is_usable: Mask, scores: Samples
) -> Source | None:
    frame_centers = np.flatnonzero(is_usable) * STEP_SAMPLE_COUNT
    return Source(samples, category, is_cry, frame_centers, scores) if is_usable.any() else None


def label_corpus_clip(clip: Clip, scores: Samples) -> Source | None:
    """Return None if no frame of `clip` has a reliable label."""
    samples = clip.samples
    if clip.label == "other":
        return create_source(samples, clip.category, False, select_audible_steps(samples), scores)
    if clip.category.startswith("rejected-upload") and is_free_of_crying(scores):
        return create_source(samples, "other-upload", False, select_audible_steps(samples), scores)
    is_verified = clip.label == "cry"
    category = clip.category if is_verified else "crying-upload"
    is_usable = select_cry_steps(samples, scores, is_verified)
    return create_source(samples, category, True, is_usable, scores)


def label_derived_clip(
    samples: Samples, category: str, is_cry: bool, scores: Samples
) -> Source | None:
    """Keep the seconds of a generated clip in which the teacher agrees with `is_cry`."""
    is_audible = select_audible_steps(samples)
    cry = get_step_scores(scores, teacher.CRY_CLASSES, len(is_audible))
    rival = get_step_scores(scores, teacher.CAT_CLASSES + teacher.PLAYFUL_CLASSES, len(cry))
    if is_cry:
        is_usable = select_cry_steps(samples, scores, is_verified=True) & (cry > rival)
    else:
        is_usable = is_audible & (cry < np.maximum(0.08, rival))
    return create_source(samples, category, is_cry, is_usable, scores)


def widen_cry_labels(source: Source) -> Source:
    """Label every loud second of a cry clip as crying, whatever its pitch or teacher score.

    Hoarse screams have no clear pitch and the teacher misses them. A network that has never seen
    them as cries scores too few seconds of such a clip for the 3-of-4 rule.
    """
    if not source.is_cry:
        return source
    is_loud = measure_frame_fractions(find_loud_steps(source.samples, range_decibels=18)) > 0.15
    return replace(source, frame_centers=np.flatnonzero(is_loud) * STEP_SAMPLE_COUNT)
