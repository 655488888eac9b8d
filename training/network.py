"""The convolutional network that follows the front end."""

import keras
from keras import layers

import teacher
from spectrogram import BAND_COUNT, CHANNEL_COUNT, STEP_COUNT

# Filter count, kernel size and stride, each as (time, band).
SPECTRAL_BLOCKS = [
    (16, (3, 5), (2, 2)),
    (24, (3, 3), (1, 2)),
    (32, (3, 3), (2, 1)),
    (48, (3, 3), (1, 2)),
]
TEMPORAL_FILTER_COUNT = 80
TEMPORAL_BLOCK_COUNT = 3
DROPOUT_RATE = 0.1


def add_convolution(inputs: keras.KerasTensor, **options: object) -> keras.KerasTensor:
    outputs = layers.Conv2D(use_bias=False, **options)(inputs)
    return layers.ReLU()(layers.BatchNormalization(momentum=0.95)(outputs))


def build_network() -> keras.Model:
    """Map features to the cry logit and, for training only, the logits of the teacher's classes.

    The spectral blocks find harmonics and their slopes. The temporal blocks span the whole
    second, so they see the melody and the rhythm that separate a cry from a meow or a laugh.
    """
    features = keras.Input((STEP_COUNT, BAND_COUNT, CHANNEL_COUNT))
    hidden = features
    for filter_count, kernel_size, strides in SPECTRAL_BLOCKS:
        hidden = add_convolution(
            hidden, filters=filter_count, kernel_size=kernel_size, strides=strides, padding="same"
        )
    _, step_count, band_count, filter_count = hidden.shape
    hidden = layers.Reshape((step_count, 1, band_count * filter_count))(hidden)
    hidden = add_convolution(hidden, filters=TEMPORAL_FILTER_COUNT, kernel_size=1)
    for _ in range(TEMPORAL_BLOCK_COUNT):
        hidden = hidden + add_convolution(
            hidden, filters=TEMPORAL_FILTER_COUNT, kernel_size=(5, 1), padding="same"
        )
    pooled = layers.Concatenate()(
        [
            layers.AveragePooling2D((step_count, 1))(hidden),
            layers.MaxPooling2D((step_count, 1))(hidden),
        ]
    )
    embedding = layers.Dropout(DROPOUT_RATE)(layers.Flatten()(pooled))
    cry_logit = layers.Dense(1)(embedding)
    teacher_logits = layers.Dense(
        teacher.CLASS_COUNT, bias_initializer=keras.initializers.Constant(-5)
    )(embedding)
    return keras.Model(features, [cry_logit, teacher_logits])
