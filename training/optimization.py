"""The training loop."""

from concurrent.futures import ThreadPoolExecutor

import keras
import numpy as np
import tensorflow as tf

from sampling import Indices, SourceSampler
from scenes import Batch, SceneMixer
from sources import Source
from spectrogram import compute_features

BATCH_SIZE = 64
WARMUP_STEP_COUNT = 200
WEIGHT_DECAY = 0.1
LABEL_SMOOTHING = 0.02
# The teacher loss is a mean over 521 classes, nearly all of which are absent from any frame.
TEACHER_LOSS_WEIGHT = 25
REPORT_STEP_COUNT = 1_000


def fit_network(
    network: keras.Model,
    sources: list[Source],
    sampler: SourceSampler,
    mixer: SceneMixer,
    step_count: int,
    peak_learning_rate: float,
) -> None:
    """Train on `step_count` batches, none of which repeats a mix."""
    schedule = keras.optimizers.schedules.CosineDecay(
        initial_learning_rate=0.0,
        warmup_target=peak_learning_rate,
        warmup_steps=WARMUP_STEP_COUNT,
        decay_steps=step_count - WARMUP_STEP_COUNT,
    )
    optimizer = keras.optimizers.AdamW(schedule, weight_decay=WEIGHT_DECAY)
    optimizer.exclude_from_weight_decay(var_names=["bias", "beta", "gamma"])
    cry_loss = keras.losses.BinaryCrossentropy(from_logits=True, label_smoothing=LABEL_SMOOTHING)
    teacher_loss = keras.losses.BinaryCrossentropy(from_logits=True)

    def run_step(waveforms: tf.Tensor, labels: tf.Tensor, scores: tf.Tensor) -> tf.Tensor:
        """Update the weights and return each frame's |probability - label|."""
        features = compute_features(waveforms)
        with tf.GradientTape() as tape:
            cry_logits, teacher_logits = network(features, training=True)
            loss = cry_loss(labels, cry_logits[:, 0])
            loss += TEACHER_LOSS_WEIGHT * teacher_loss(scores, teacher_logits)
        variables = network.trainable_variables
        optimizer.apply(tape.gradient(loss, variables), variables)
        return tf.abs(tf.sigmoid(cry_logits[:, 0]) - labels)

    def mix_batch(indices: Indices) -> tuple[Indices, Batch]:
        return indices, mixer.mix_batch([sources[index] for index in indices])

    run_compiled_step = tf.function(run_step)
    mean_errors = []
    # The mixer works exactly one batch ahead, so its thread cannot reorder the random draws.
    with ThreadPoolExecutor(max_workers=1) as executor:
        next_batch = executor.submit(mix_batch, sampler.draw_indices(BATCH_SIZE))
        for step in range(1, step_count + 1):
            indices, batch = next_batch.result()
            next_batch = executor.submit(mix_batch, sampler.draw_indices(BATCH_SIZE))
            errors = run_compiled_step(batch.waveforms, batch.labels, batch.teacher_scores).numpy()
            sampler.record_errors(indices, errors)
            mean_errors.append(errors.mean())
            if step % REPORT_STEP_COUNT == 0:
                mean_error = np.mean(mean_errors[-REPORT_STEP_COUNT:])
                print(f"Step {step} of {step_count}: mean error {mean_error:.3f}", flush=True)
