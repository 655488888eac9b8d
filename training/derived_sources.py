"""Widens the few hard categories with converted and synthesized voices."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass

import numpy as np

import synthetic_calls
from audio import SAMPLE_RATE, Samples, convert_decibels_to_gain, draw_log_uniform
from sources import Source, label_derived_clip
from teacher import Teacher
from voice_conversion import convert_voice

type Range = tuple[float, float]

EXCERPT_SAMPLE_COUNT = 3 * SAMPLE_RATE
# The teacher was trained on recordings, and digital silence between calls misleads it.
NOISE_FLOOR_DECIBELS = -60


@dataclass(frozen=True)
class Conversion:
    category: str
    original_categories: tuple[str, ...]
    clip_count: int
    pitch_ratio: Range
    formant_ratio: Range
    duration_ratio: Range
    is_cry: bool = False


@dataclass(frozen=True)
class Synthesis:
    category: str
    synthesize_clip: Callable[[np.random.Generator], Samples]
    clip_count: int
    is_cry: bool = False


CRIES = ("infant-cry-freesound", "infant-cry-wideband", "infant-cry-narrowband")
SPEECH = ("child-speech", "adult-speech")
CALLS = ("rooster", "sheep", "crow", "cow", "dog", "hen", "pig", "door-wood-creaks")

CONVERSIONS = [
    Conversion("converted-cry", CRIES, 900, (0.84, 1.18), (0.85, 1.15), (0.7, 1.35), is_cry=True),
    Conversion("converted-cat", ("cat",), 600, (0.55, 1.4), (0.8, 1.25), (0.6, 1.9)),
    Conversion("converted-laughter", ("laughing",), 400, (1.1, 2), (1.1, 1.55), (0.8, 1.5)),
    Conversion("converted-babble", SPEECH, 700, (1.2, 2), (1.1, 1.45), (0.9, 2.5)),
    Conversion("converted-call", CALLS, 400, (0.6, 1.8), (0.8, 1.4), (0.7, 1.6)),
]

SYNTHESES = [
    Synthesis("synthetic-wail", synthetic_calls.synthesize_wails, 500, is_cry=True),
    Synthesis("synthetic-meow", synthetic_calls.synthesize_meows, 1_500),
    Synthesis("synthetic-laughter", synthetic_calls.synthesize_laughter, 300),
    Synthesis("synthetic-singing", synthetic_calls.synthesize_singing, 300),
    Synthesis("synthetic-siren", synthetic_calls.synthesize_siren, 150),
    Synthesis("synthetic-yowl", synthetic_calls.synthesize_yowl, 600),
]


def generate_conversions(
    conversion: Conversion, sources: list[Source], random: np.random.Generator
) -> Iterator[Samples]:
    """Convert excerpts of each original category equally often."""
    originals = [
        [source for source in sources if source.category == category]
        for category in conversion.original_categories
    ]
    for clip_index in range(conversion.clip_count):
        candidates = originals[clip_index % len(originals)]
        source = candidates[random.integers(len(candidates))]
        start = max(0, int(random.choice(source.frame_centers)) - EXCERPT_SAMPLE_COUNT // 2)
        yield convert_voice(
            source.samples[start : start + EXCERPT_SAMPLE_COUNT],
            draw_log_uniform(random, *conversion.pitch_ratio),
            draw_log_uniform(random, *conversion.formant_ratio),
            draw_log_uniform(random, *conversion.duration_ratio),
        )


def generate_syntheses(synthesis: Synthesis, random: np.random.Generator) -> Iterator[Samples]:
    for _ in range(synthesis.clip_count):
        samples = synthesis.synthesize_clip(random)
        noise = random.standard_normal(len(samples), np.float32)
        yield samples + convert_decibels_to_gain(NOISE_FLOOR_DECIBELS) * noise


def derive_sources(
    sources: list[Source], teacher: Teacher, random: np.random.Generator
) -> list[Source]:
    recipes: list[tuple[Conversion | Synthesis, Iterator[Samples]]] = [
        *(
            (recipe, generate_conversions(recipe, sources, *random.spawn(1)))
            for recipe in CONVERSIONS
        ),
        *((recipe, generate_syntheses(recipe, *random.spawn(1))) for recipe in SYNTHESES),
    ]
    labelled = (
        label_derived_clip(samples, recipe.category, recipe.is_cry, teacher.score_clip(samples))
        for recipe, clips in recipes
        for samples in clips
    )
    return [source for source in labelled if source]
