"""Scores clips with YAMNet. Its scores select frames and serve as an auxiliary target."""

import hashlib
from pathlib import Path

import numpy as np
import tensorflow as tf

from audio import SAMPLE_RATE, Samples

CLASS_COUNT = 521
HOP_SAMPLE_COUNT = SAMPLE_RATE // 2
WINDOW_SAMPLE_COUNT = 15_600
PEAK_AMPLITUDE = 0.5

# Indices in the AudioSet class map.
SPEECH_CLASSES = [0, 2, 3]
CRY_CLASSES = [19, 20]
PLAYFUL_CLASSES = [1, 4, 13, 14, 15, 16, 17, 18]
CAT_CLASSES = [76, 78, 80]
# Crying, whimpering and wailing. The teacher also mistakes some real cries for cats.
DISTRESS_CLASSES = [*CRY_CLASSES, 21, 22, *CAT_CLASSES]


class Teacher:
    def __init__(self, model_file: Path, cache_directory: Path) -> None:
        self._interpreter = tf.lite.Interpreter(model_path=str(model_file), num_threads=1)
        self._interpreter.allocate_tensors()
        self._input_index = self._interpreter.get_input_details()[0]["index"]
        self._output_index = self._interpreter.get_output_details()[0]["index"]
        self._cache_directory = cache_directory / "teacher-scores"
        self._cache_directory.mkdir(parents=True, exist_ok=True)

    def score_clip(self, samples: Samples) -> Samples:
        """Return class scores. Row i is the window centred on sample i * `HOP_SAMPLE_COUNT`."""
        cache_file = self._cache_directory / f"{hashlib.sha256(samples.tobytes()).hexdigest()}.npy"
        if not cache_file.exists():
            np.save(cache_file, self._run_model(samples))
        scores: Samples = np.load(cache_file)
        return scores

    def _run_model(self, samples: Samples) -> Samples:
        normalized = samples * np.float32(PEAK_AMPLITUDE / (np.abs(samples).max() + 1e-9))
        padded = np.pad(normalized, (WINDOW_SAMPLE_COUNT // 2, WINDOW_SAMPLE_COUNT))
        rows = []
        for start in range(0, len(samples) + HOP_SAMPLE_COUNT // 2, HOP_SAMPLE_COUNT):
            window = padded[start : start + WINDOW_SAMPLE_COUNT]
            self._interpreter.set_tensor(self._input_index, window)
            self._interpreter.invoke()
            rows.append(self._interpreter.get_tensor(self._output_index).reshape(CLASS_COUNT))
        return np.stack(rows)
