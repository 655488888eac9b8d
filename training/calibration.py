"""Places the app's three thresholds on the network's logit, using the validation split."""

import keras
import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from scipy.special import logit

from acoustics import render_frame
from audio import FRAME_SAMPLE_COUNT, Samples, measure_rms
from corpus import Clip
from scenes import SceneMixer
from spectrogram import compute_features

SCENE_FRAME_COUNT = 10
SCENE_SNRS_DECIBELS = [40, 25, 15, 10, 5]

# Mirrors `CRY_THRESHOLDS` in src/domain/cry-detector.ts.
THRESHOLDS = {"low": 0.8, "normal": 0.7, "high": 0.6}
# The budget is 2%. Nearly all of it is used, because a missed cry costs more than a needless rise.
NORMAL_FALSE_POSITIVE_RATE = 0.018


def mix_scene(clip: Clip, snr_decibels: float, mixer: SceneMixer) -> Samples:
    """Return the consecutive frames of `clip`, repeated to fill a scene, in one room."""
    repeated = np.resize(clip.samples, SCENE_FRAME_COUNT * FRAME_SAMPLE_COUNT)
    centers = range(FRAME_SAMPLE_COUNT // 2, len(repeated), FRAME_SAMPLE_COUNT)
    transfer = mixer.draw_transfer()
    frames = np.stack([render_frame(repeated, center, 1, transfer) for center in centers])
    backgrounds = np.stack([mixer.draw_background(-snr_decibels) for _ in centers])
    scene: Samples = frames / measure_rms(frames) + backgrounds
    return scene


def score_clip(clip: Clip, network: keras.Model, mixer: SceneMixer) -> Samples:
    """For each SNR, return the highest logit threshold at which 3 of 4 frames exceed it."""
    frames = np.concatenate([mix_scene(clip, snr, mixer) for snr in SCENE_SNRS_DECIBELS])
    logits, _ = network.predict_on_batch(compute_features(frames))
    windows = sliding_window_view(logits.reshape(-1, SCENE_FRAME_COUNT), 4, axis=1)
    scores: Samples = np.sort(windows)[..., -3].max(axis=1)
    return scores


def calibrate_network(network: keras.Model, clips: list[Clip], mixer: SceneMixer) -> float:
    """Return the logit offset that gives `NORMAL_FALSE_POSITIVE_RATE` at normal sensitivity."""
    verified = [clip for clip in clips if clip.label != "unverified"]
    scores = np.stack([score_clip(clip, network, mixer) for clip in verified])
    is_cry = np.array([clip.label == "cry" for clip in verified])
    normal_score = np.quantile(scores[~is_cry], 1 - NORMAL_FALSE_POSITIVE_RATE)
    offset = float(logit(THRESHOLDS["normal"]) - normal_score)

    for sensitivity, threshold in THRESHOLDS.items():
        is_detected = scores + offset > logit(threshold)
        print(
            f"Validation at {sensitivity} sensitivity: {np.mean(~is_detected[is_cry]):.1%} missed, "
            f"{np.mean(is_detected[~is_cry]):.1%} false positives"
        )
    return offset
