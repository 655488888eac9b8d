"""What the classifier hears besides the source: the app's own sounds and the room's noise."""

import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np
from scipy import fft

from acoustics import FFT_SIZE, FREQUENCIES, draw_equalizer
from audio import (
    FRAME_SAMPLE_COUNT,
    Samples,
    draw_smooth_curve,
    filter_voice_band,
    measure_rms,
    read_audio_file,
)

ROOM_NOISE_FRAME_COUNT = 2_000


def render_echo_frames(project_directory: Path, corpus_directory: Path) -> list[Samples]:
    """Return frames of raw echo and canceller residue from the shipped core."""
    with TemporaryDirectory() as directory:
        output_file = Path(directory) / "backgrounds.wav"
        command = ["npx", "tsx", "scripts/render-training-backgrounds.ts"]
        command += ["--corpus-directory", str(corpus_directory.resolve())]
        command += ["--output-file", str(output_file)]
        subprocess.run(command, cwd=project_directory, check=True)
        return list(read_audio_file(output_file).reshape(-1, FRAME_SAMPLE_COUNT))


def synthesize_room_noise(random: np.random.Generator) -> Samples:
    """Return a frame of noise between white and brown, whose level may fluctuate."""
    white = fft.rfft(random.standard_normal(FFT_SIZE, np.float32))
    slope = np.maximum(FREQUENCIES, 50) ** -random.uniform(0, 1)
    noise = fft.irfft(white * slope * draw_equalizer(random))[:FRAME_SAMPLE_COUNT]
    fluctuation = draw_smooth_curve(random, FRAME_SAMPLE_COUNT, int(random.integers(2, 9)))
    frame: Samples = (noise * np.exp(random.choice([0, 0, 0.5]) * fluctuation)).astype(np.float32)
    return frame


def build_backgrounds(echo_frames: list[Samples], random: np.random.Generator) -> list[Samples]:
    """Return echo and noise frames, each with an RMS of 1 in the band that the model sees."""
    noise_frames = [synthesize_room_noise(random) for _ in range(ROOM_NOISE_FRAME_COUNT)]
    return [frame / measure_rms(filter_voice_band(frame)) for frame in echo_frames + noise_frames]
