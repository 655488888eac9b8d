"""Reads the corpus. Nothing here can open the test split."""

import csv
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

from audio import Samples, read_audio_file

type Split = Literal["train", "validation"]


@dataclass(frozen=True)
class Clip:
    samples: Samples
    label: str
    category: str


def read_clips(corpus_directory: Path, split: Split) -> list[Clip]:
    with (corpus_directory / "manifest.csv").open(newline="") as manifest:
        rows = [row for row in csv.DictReader(manifest) if row["split"] == split]
    return [
        Clip(read_audio_file(corpus_directory / row["path"]), row["label"], row["category"])
        for row in rows
    ]


def read_room_responses(corpus_directory: Path) -> list[Samples]:
    paths = sorted((corpus_directory / "room-responses").glob("train-*.wav"))
    return [read_audio_file(path) for path in paths]
