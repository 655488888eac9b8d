"""Trains the cry classifier and writes it as a TFLite file."""

import argparse
import os
from pathlib import Path

# Both are read at import. Fixed thread counts also fix the order of floating-point sums.
os.environ["TF_ENABLE_ONEDNN_OPTS"] = "1"
os.environ["OPENBLAS_NUM_THREADS"] = "1"

import keras
import numpy as np
import tensorflow as tf

from backgrounds import build_backgrounds, render_echo_frames
from calibration import calibrate_network
from corpus import read_clips, read_room_responses
from derived_sources import derive_sources
from export import convert_to_tflite
from network import build_network
from optimization import fit_network
from sampling import SourceSampler
from scenes import SceneMixer
from sources import Source, label_corpus_clip, widen_cry_labels
from teacher import Teacher

PROJECT_DIRECTORY = Path(__file__).resolve().parent.parent
CACHE_DIRECTORY = PROJECT_DIRECTORY / ".cache/training"
MODEL_FILE = PROJECT_DIRECTORY / "assets/models/cry-classifier.tflite"
THREAD_COUNT = 2
PEAK_LEARNING_RATE = 3e-3
FINE_TUNING_LEARNING_RATE = 1e-3


def parse_options() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--corpus-directory", type=Path, required=True)
    parser.add_argument("--teacher-file", type=Path, required=True, help="yamnet.tflite")
    parser.add_argument("--output-file", type=Path, default=MODEL_FILE)
    parser.add_argument("--step-count", type=int, default=28_000)
    parser.add_argument("--fine-tuning-step-count", type=int, default=5_000)
    parser.add_argument("--seed", type=int, default=1)
    return parser.parse_args()


def load_sources(
    corpus_directory: Path, teacher_file: Path, random: np.random.Generator
) -> list[Source]:
    teacher = Teacher(teacher_file, CACHE_DIRECTORY)
    clips = read_clips(corpus_directory, "train")
    labelled = (label_corpus_clip(clip, teacher.score_clip(clip.samples)) for clip in clips)
    recorded = [source for source in labelled if source]
    derived = derive_sources(recorded, teacher, random)
    print(f"Sources: {len(recorded)} recorded and {len(derived)} derived", flush=True)
    return recorded + derived


def main() -> None:
    options = parse_options()
    tf.config.threading.set_intra_op_parallelism_threads(THREAD_COUNT)
    tf.config.threading.set_inter_op_parallelism_threads(THREAD_COUNT)
    keras.utils.set_random_seed(options.seed)
    random = np.random.default_rng(options.seed)

    sources = load_sources(options.corpus_directory, options.teacher_file, random)
    echo_frames = render_echo_frames(PROJECT_DIRECTORY, options.corpus_directory)
    backgrounds = build_backgrounds(echo_frames, random)
    rooms = read_room_responses(options.corpus_directory)
    sampler_random, training_random, validation_random = random.spawn(3)

    network = build_network()
    training_mixer = SceneMixer(sources, backgrounds, rooms, training_random)
    sampler = SourceSampler(sources, sampler_random)
    fit_network(network, sources, sampler, training_mixer, options.step_count, PEAK_LEARNING_RATE)

    widened_sources = [widen_cry_labels(source) for source in sources]
    fine_tuning_sampler_random, fine_tuning_random = random.spawn(2)
    fit_network(
        network,
        widened_sources,
        SourceSampler(widened_sources, fine_tuning_sampler_random),
        SceneMixer(widened_sources, backgrounds, rooms, fine_tuning_random),
        options.fine_tuning_step_count,
        FINE_TUNING_LEARNING_RATE,
    )
    network.save_weights(CACHE_DIRECTORY / "network.weights.h5")

    validation_mixer = SceneMixer(sources, backgrounds, rooms, validation_random)
    validation_clips = read_clips(options.corpus_directory, "validation")
    logit_offset = calibrate_network(network, validation_clips, validation_mixer)
    options.output_file.write_bytes(convert_to_tflite(network, logit_offset))
    print(f"Wrote {options.output_file}")


if __name__ == "__main__":
    main()
