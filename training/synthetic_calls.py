"""Synthesizes the sounds that a small model confuses with a cry and that the corpus lacks.

Wails come from the same synthesizer, so that sounding synthetic is no evidence for either class.
Each function returns one clip. The ranges are wide, and the teacher discards implausible draws.
"""

import numpy as np
from numpy.random import Generator
from scipy.ndimage import gaussian_filter1d

from audio import SAMPLE_RATE, Samples, draw_log_uniform, draw_smooth_curve
from voice_synthesis import Curve, Gesture, synthesize_gesture

KNOT_COUNT = 200
PROGRESS = np.linspace(0, 1, KNOT_COUNT, dtype=np.float32)
CLIP_SECONDS = 2.5


def build_arch(peak_position: float, sharpness: float) -> Curve:
    """Return a curve from 0 up to 1 at `peak_position` and back. Low `sharpness` is a plateau."""
    warped = np.interp(PROGRESS, [0, peak_position, 1], [0, 0.5, 1])
    arch: Curve = np.abs(np.sin(np.pi * warped)).astype(np.float32) ** sharpness
    return arch


def draw_variation(random: Generator, depth: float, knot_count: float) -> Curve:
    """Return a smooth factor around 1, whose standard deviation is about `depth`."""
    return np.exp(depth * draw_smooth_curve(random, KNOT_COUNT, int(knot_count)))


def draw_vibrato(random: Generator, depth: float, cycle_count: float) -> Curve:
    phase = 2 * np.pi * cycle_count * np.cumsum(draw_variation(random, 0.15, 5)) / KNOT_COUNT
    vibrato: Curve = 1 + depth * np.sin(phase) * draw_variation(random, 0.4, 4)
    return vibrato


def draw_vowel(random: Generator, tract_scale: float, change_count: float = 2) -> list[Curve]:
    """Return four formant curves. `tract_scale` is 1 for a woman and about 1.5 for an infant."""
    frequencies = [random.uniform(450, 950), random.uniform(1_100, 2_000), 2_800, 3_900]
    return [tract_scale * f * draw_variation(random, 0.08, change_count) for f in frequencies]


def synthesize_pause(seconds: float) -> Samples:
    return np.zeros(round(seconds * SAMPLE_RATE), np.float32)


def synthesize_gasp(random: Generator) -> Samples:
    gesture = Gesture(
        duration_seconds=random.uniform(0.08, 0.3),
        pitch_curve=draw_log_uniform(random, 500, 1_200) * draw_variation(random, 0.2, 4),
        amplitude_curve=build_arch(0.6, 0.7),
        formant_curves=draw_vowel(random, 1.6),
        jitter=0.04,
        breathiness=draw_log_uniform(random, 0.2, 3),
    )
    return synthesize_gesture(gesture, random) * np.float32(draw_log_uniform(random, 0.03, 0.5))


def synthesize_meows(random: Generator) -> Samples:
    """A smooth melody while the mouth opens and closes, which sweeps the formants: m-i-a-o-u."""
    pitch = draw_log_uniform(random, 280, 1_100)
    tract_scale = random.uniform(0.8, 1.25)
    typical_seconds = draw_log_uniform(random, 0.4, 2)
    parts: list[Samples] = []
    while sum(map(len, parts)) < CLIP_SECONDS * SAMPLE_RATE:
        seconds = typical_seconds * random.lognormal(0, 0.25)
        opening = build_arch(random.uniform(0.2, 0.65), random.uniform(0.4, 1.5))
        rise = random.uniform(0.03, 0.45)
        melody = rise * build_arch(random.uniform(0.1, 0.7), random.uniform(0.4, 1.5))
        slope = random.normal(-0.08, 0.12) * PROGRESS
        wobble = draw_variation(random, draw_log_uniform(random, 0.003, 0.025), 12 * seconds)
        closed, opened = random.uniform(500, 1_000), random.uniform(1_100, 1_900)
        front, back = random.uniform(2_000, 3_200), random.uniform(1_300, 2_200)
        formants = [
            closed + (opened - closed) * opening,
            front + (back - front) * PROGRESS + 500 * opening,
            random.uniform(3_400, 4_400) * draw_variation(random, 0.05, 3),
            5_500 * draw_variation(random, 0.05, 3),
        ]
        call_pitch = pitch * random.lognormal(0, 0.08)
        envelope = build_arch(random.uniform(0.15, 0.6), draw_log_uniform(random, 0.15, 1.2))
        gesture = Gesture(
            duration_seconds=seconds,
            pitch_curve=call_pitch * np.exp(melody - melody.mean() + slope) * wobble,
            amplitude_curve=envelope * draw_variation(random, 0.2, 10),
            formant_curves=[tract_scale * formant for formant in formants],
            jitter=draw_log_uniform(random, 0.002, 0.025),
            breathiness=draw_log_uniform(random, 0.01, 0.25),
            roughness=random.choice(np.array([0.0, 0.0, 0.0, 0.3])),
        )
        parts += [
            synthesize_gesture(gesture, random),
            synthesize_pause(draw_log_uniform(random, 0.1, 0.9)),
        ]
    return np.concatenate(parts)


def synthesize_yowl(random: Generator) -> Samples:
    """A cat's threat: one long call whose pitch and vowel wander slowly."""
    melody = draw_variation(random, random.uniform(0.05, 0.22), int(random.integers(3, 8)))
    smoothed_melody = gaussian_filter1d(melody, sigma=KNOT_COUNT / 25, mode="nearest")
    opening = draw_variation(random, 0.3, int(random.integers(3, 8)))
    formants = [1_000 * opening, 1_900 * opening**0.5, 3_400 * draw_variation(random, 0.08, 4)]
    tract_scale = random.uniform(0.8, 1.4)
    seconds = CLIP_SECONDS * random.uniform(0.7, 1.3)
    pitch = draw_log_uniform(random, 220, 800)
    wobble = draw_variation(random, draw_log_uniform(random, 0.003, 0.015), 40)
    gesture = Gesture(
        duration_seconds=seconds,
        pitch_curve=pitch * smoothed_melody * wobble,
        amplitude_curve=build_arch(random.uniform(0.2, 0.7), 0.5) * opening,
        formant_curves=[tract_scale * formant for formant in formants],
        jitter=draw_log_uniform(random, 0.003, 0.03),
        breathiness=draw_log_uniform(random, 0.02, 0.3),
        roughness=random.choice(np.array([0.0, 0.0, 0.2])),
    )
    return synthesize_gesture(gesture, random)


def synthesize_wails(random: Generator) -> Samples:
    """An unsteady, abruptly starting voice through an open mouth, with gasps in between."""
    pitch = draw_log_uniform(random, 340, 560)
    typical_seconds = draw_log_uniform(random, 0.4, 1.4)
    parts: list[Samples] = []
    while sum(map(len, parts)) < CLIP_SECONDS * SAMPLE_RATE:
        seconds = typical_seconds * random.lognormal(0, 0.4)
        melody = random.uniform(0.1, 0.4) * build_arch(random.uniform(0.2, 0.7), 0.5)
        tremor = draw_vibrato(
            random, draw_log_uniform(random, 0.005, 0.05), random.uniform(7, 13) * seconds
        )
        wobble = draw_variation(random, 0.03, 8 * seconds)
        gesture = Gesture(
            duration_seconds=seconds,
            pitch_curve=pitch * np.exp(melody - melody.mean()) * tremor * wobble,
            amplitude_curve=build_arch(0.4, 0.25) * draw_variation(random, 0.3, 12 * seconds),
            formant_curves=draw_vowel(random, random.uniform(1.3, 1.7), 5 * seconds),
            jitter=draw_log_uniform(random, 0.005, 0.03),
            breathiness=draw_log_uniform(random, 0.03, 0.3),
            roughness=random.choice(np.array([0.0, 0.3, 0.8])),
        )
        parts += [synthesize_gesture(gesture, random), synthesize_pause(random.uniform(0.03, 0.15))]
        parts += [synthesize_gasp(random), synthesize_pause(random.uniform(0.03, 0.15))]
    return np.concatenate(parts)


def synthesize_laughter(random: Generator) -> Samples:
    """Bouts of short, breathy notes, four to seven a second, that fall in pitch and level."""
    pitch = draw_log_uniform(random, 300, 700)
    vowel = draw_vowel(random, random.uniform(1.1, 1.6))
    parts: list[Samples] = []
    while sum(map(len, parts)) < CLIP_SECONDS * SAMPLE_RATE:
        period_seconds = 1 / random.uniform(4, 7)
        for note_index in range(random.integers(3, 9)):
            note_seconds = period_seconds * random.uniform(0.45, 0.85)
            melody = random.uniform(0, 0.3) * build_arch(0.35, 1) - 0.04 * note_index
            gesture = Gesture(
                duration_seconds=note_seconds,
                pitch_curve=pitch * np.exp(melody) * draw_variation(random, 0.07, 3),
                amplitude_curve=build_arch(random.uniform(0.15, 0.5), 1),
                formant_curves=vowel,
                jitter=draw_log_uniform(random, 0.01, 0.06),
                breathiness=draw_log_uniform(random, 0.1, 1),
            )
            gain = np.float32(0.9**note_index * random.lognormal(0, 0.25))
            parts += [
                gain * synthesize_gesture(gesture, random),
                synthesize_pause(period_seconds - note_seconds),
            ]
        parts += [synthesize_gasp(random), synthesize_pause(random.uniform(0.02, 0.3))]
    return np.concatenate(parts)


def synthesize_singing(random: Generator) -> Samples:
    """A woman or a child who glides between notes of a scale, with or without vibrato."""
    note_count = int(random.integers(2, 8))
    semitones = np.cumsum(random.choice([-4, -3, -2, -1, 0, 1, 2, 3, 5], note_count))
    steps = np.pad(semitones[(PROGRESS * 0.999 * note_count).astype(int)], 3, mode="edge")
    melody = 2 ** (np.convolve(steps, np.hanning(7) / 3, "valid") / 12)
    vibrato = draw_vibrato(random, random.uniform(0, 0.04), random.uniform(4.5, 6.5) * CLIP_SECONDS)
    pitch = draw_log_uniform(random, 240, 620)
    gesture = Gesture(
        duration_seconds=CLIP_SECONDS,
        pitch_curve=pitch * melody * vibrato * draw_variation(random, 0.008, 25),
        amplitude_curve=build_arch(0.5, 0.2) * draw_variation(random, 0.35, 12),
        formant_curves=draw_vowel(random, random.uniform(0.9, 1.25), 2 * note_count),
        jitter=draw_log_uniform(random, 0.002, 0.01),
        breathiness=draw_log_uniform(random, 0.01, 0.1),
    )
    return synthesize_gesture(gesture, random)


def synthesize_siren(random: Generator) -> Samples:
    """A horn with a regular wail, yelp or two-tone sweep."""
    cycle_count = draw_log_uniform(random, 0.15, 4) * CLIP_SECONDS
    sweep = np.sin(2 * np.pi * (cycle_count * PROGRESS + random.random()))
    squareness = random.choice([0.5, 1.5, 20])
    melody = random.uniform(0.1, 0.45) * np.tanh(squareness * sweep) / np.tanh(squareness)
    gesture = Gesture(
        duration_seconds=CLIP_SECONDS,
        pitch_curve=draw_log_uniform(random, 400, 1_100) * np.exp(melody),
        amplitude_curve=draw_variation(random, 0.3, 6),
        formant_curves=draw_vowel(random, random.uniform(1.2, 2.2)),
        jitter=0.001,
        breathiness=draw_log_uniform(random, 0.005, 0.2),
    )
    return synthesize_gesture(gesture, random)
