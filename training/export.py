"""Converts the front end, the network and the calibration to one TFLite file."""

import keras
import tensorflow as tf
from tensorflow.python.framework.convert_to_constants import convert_variables_to_constants_v2

from audio import FRAME_SAMPLE_COUNT
from spectrogram import compute_features

# -66 dBFS, 11 dB below the quietest training frame. The network ignores level, and without this
# limit it can mistake an inaudible leftover of the fan's tone for a distant cry.
MINIMUM_RMS = 5e-4
# Samples lie from -1 to 1, so a larger RMS (or NaN) marks a corrupt frame.
MAXIMUM_RMS = 4.0
# Pooling the frame as a matrix is several times faster in TFLite than reducing it as a vector.
ROW_COUNT = 125


def convert_to_tflite(network: keras.Model, logit_offset: float) -> bytes:
    """Return a model from float32[16000] to float32[1], with float16 weights."""

    def classify_frame(waveform: tf.Tensor) -> tf.Tensor:
        cry_logit, _ = network(compute_features(waveform), training=False)
        probability = tf.sigmoid(tf.reshape(cry_logit, [1]) + logit_offset)
        squares = tf.square(tf.reshape(waveform, [1, ROW_COUNT, 1, -1]))
        mean_square = tf.reduce_mean(tf.nn.avg_pool2d(squares, [ROW_COUNT, 1], 1, "VALID"))
        rms = tf.sqrt(tf.reshape(mean_square, [1]))
        return tf.where((rms > MINIMUM_RMS) & (rms < MAXIMUM_RMS), probability, 0.0)

    signature = tf.TensorSpec([FRAME_SAMPLE_COUNT], tf.float32, name="waveform")
    graph = convert_variables_to_constants_v2(
        tf.function(classify_frame).get_concrete_function(signature)
    )
    converter = tf.lite.TFLiteConverter.from_concrete_functions([graph])
    converter.optimizations = [tf.lite.Optimize.DEFAULT]
    converter.target_spec.supported_types = [tf.float16]
    return bytes(converter.convert())
