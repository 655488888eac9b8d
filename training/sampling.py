"""Decides how often each source is heard, and mines hard negatives."""

from collections import Counter

import numpy as np
from numpy.typing import NDArray

from audio import Samples
from sources import Source

type Indices = NDArray[np.int64]

CRY_FRACTION = 0.36

# A category's share of its class. Unlisted categories have `DEFAULT_CATEGORY_SHARE` each.
CATEGORY_SHARES = {
    "infant-cry-freesound": 8,
    "infant-cry-wideband": 24,
    "infant-cry-narrowband": 22,
    "crying-upload": 16,
    "converted-cry": 24,
    "synthetic-wail": 3,
    "cat": 4,
    "converted-cat": 8,
    "synthetic-meow": 8,
    "synthetic-yowl": 3,
    "laughing": 2,
    "converted-laughter": 5,
    "synthetic-laughter": 1.5,
    "converted-babble": 6,
    "other-upload": 8,
    "child-speech": 6,
    "adult-speech": 5,
    "converted-call": 4,
    "animal-or-effect": 4,
    "synthetic-singing": 2.5,
    "instrument": 2.5,
    "music": 1.5,
    "ringtone": 1.5,
}
DEFAULT_CATEGORY_SHARE = 0.8

ERROR_SMOOTHING = 0.1
# A negative that is always mistaken for a cry is drawn this much more often than an easy one.
MAXIMUM_MINING_FACTOR = 12


class SourceSampler:
    def __init__(self, sources: list[Source], random: np.random.Generator) -> None:
        source_counts = Counter(source.category for source in sources)
        self._random = random
        self._is_cry = np.array([source.is_cry for source in sources])
        self._errors = np.zeros(len(sources))
        self._base_weights = np.array(
            [
                CATEGORY_SHARES.get(source.category, DEFAULT_CATEGORY_SHARE)
                / source_counts[source.category]
                for source in sources
            ]
        )

    def draw_indices(self, count: int) -> Indices:
        # Cries are not mined: the hardest of them are mostly wrong frame labels.
        mining_factors = 1 + (MAXIMUM_MINING_FACTOR - 1) * self._errors * ~self._is_cry
        weights = self._base_weights * mining_factors
        weights[self._is_cry] *= CRY_FRACTION / weights[self._is_cry].sum()
        weights[~self._is_cry] *= (1 - CRY_FRACTION) / weights[~self._is_cry].sum()
        return self._random.choice(len(weights), count, p=weights)

    def record_errors(self, indices: Indices, errors: Samples) -> None:
        """Update each source's running mean of |probability - label|."""
        self._errors[indices] += ERROR_SMOOTHING * (errors - self._errors[indices])
