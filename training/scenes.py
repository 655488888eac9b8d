"""Mixes frames as the phone would hear them: a source in a room, over a background."""

from dataclasses import dataclass

import numpy as np

import teacher
from acoustics import Spectrum, draw_transfer_function, render_frame
from audio import Samples, convert_decibels_to_gain, draw_log_uniform, scale_to_level
from sources import Source

TRANSFER_FUNCTION_COUNT = 4_000
CRY_SPEED_RANGE = (0.87, 1.15)
OTHER_SPEED_RANGE = (0.78, 1.4)
LEVEL_RANGE_DECIBELS = (-55, -10)
# Lowest, most frequent and highest signal-to-noise ratio.
SNR_DECIBELS = (-8, 6, 45)

BACKGROUND_ONLY_PROBABILITY = 0.04
SILENCE_PROBABILITY = 0.002
SECOND_SOURCE_PROBABILITY = 0.15
CLIPPING_PROBABILITY = 0.1


@dataclass(frozen=True)
class Batch:
    waveforms: Samples
    labels: Samples
    teacher_scores: Samples


class SceneMixer:
    def __init__(
        self,
        sources: list[Source],
        backgrounds: list[Samples],
        room_responses: list[Samples],
        random: np.random.Generator,
    ) -> None:
        self._random = random
        self._backgrounds = backgrounds
        self._negatives = [source for source in sources if not source.is_cry]
        self._transfers = [
            draw_transfer_function(random, room_responses) for _ in range(TRANSFER_FUNCTION_COUNT)
        ]

    def draw_transfer(self) -> Spectrum:
        return self._transfers[self._random.integers(len(self._transfers))]

    def draw_background(self, level_decibels: float) -> Samples:
        background = self._backgrounds[self._random.integers(len(self._backgrounds))]
        return background * convert_decibels_to_gain(level_decibels)

    def mix_batch(self, sources: list[Source]) -> Batch:
        waveforms, labels, scores = zip(*map(self._mix_example, sources), strict=True)
        return Batch(np.stack(waveforms), np.array(labels, np.float32), np.stack(scores))

    def _mix_example(self, source: Source) -> tuple[Samples, bool, Samples]:
        random = self._random
        frame = self.draw_background(-random.triangular(*SNR_DECIBELS))
        is_cry, scores = False, np.zeros(teacher.CLASS_COUNT, np.float32)
        if random.random() < SILENCE_PROBABILITY:
            return np.zeros_like(frame), is_cry, scores
        if random.random() > BACKGROUND_ONLY_PROBABILITY:
            foreground, scores = self._render_source(source, level_decibels=0)
            frame += foreground
            is_cry = source.is_cry
        if random.random() < SECOND_SOURCE_PROBABILITY:
            second_source = self._negatives[random.integers(len(self._negatives))]
            frame += self._render_source(second_source, random.uniform(-20, -3))[0]
        if random.random() < CLIPPING_PROBABILITY:
            frame = np.tanh(scale_to_level(frame, random.uniform(-8, 6)))
        return scale_to_level(frame, random.uniform(*LEVEL_RANGE_DECIBELS)), is_cry, scores

    def _render_source(self, source: Source, level_decibels: float) -> tuple[Samples, Samples]:
        """Return a random labelled frame of `source` and the teacher's scores for it."""
        center = int(self._random.choice(source.frame_centers))
        speed_range = CRY_SPEED_RANGE if source.is_cry else OTHER_SPEED_RANGE
        speed = draw_log_uniform(self._random, *speed_range)
        frame = render_frame(source.samples, center, speed, self.draw_transfer())
        scores = source.teacher_scores[round(center / teacher.HOP_SAMPLE_COUNT)]
        return scale_to_level(frame, level_decibels), scores
