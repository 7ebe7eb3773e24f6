"""The two networks. Inputs are N x height x width x RGB, from 0 to 1."""

import keras
from keras import KerasTensor, layers, ops

DESCRIPTOR_STRIDE = 8
DESCRIPTOR_LENGTH = 64
EMBEDDING_INPUT_SIZE = 64
EMBEDDING_LENGTH = 512

BATCH_NORM_MOMENTUM = 0.95


def apply_convolution(features: KerasTensor, channel_count: int, stride: int = 1) -> KerasTensor:
    # An even kernel at stride 2 centres each output cell on the pixels that it covers.
    kernel_size = 4 if stride == 2 else 3
    convolution = layers.Conv2D(channel_count, kernel_size, stride, "same", use_bias=False)
    normalization = layers.BatchNormalization(momentum=BATCH_NORM_MOMENTUM)
    return ops.relu(normalization(convolution(features)))


def apply_residual_blocks(features: KerasTensor, block_count: int) -> KerasTensor:
    for _ in range(block_count):
        features = features + apply_convolution(features, features.shape[-1])
    return features


def project_to_unit_sphere(features: KerasTensor) -> KerasTensor:
    """Centre each dimension, so that unrelated inputs have a cosine near 0, and L2-normalize."""
    centered = layers.BatchNormalization(momentum=BATCH_NORM_MOMENTUM, center=False, scale=False)(
        features
    )
    return centered * ops.rsqrt(ops.sum(ops.square(centered), -1, keepdims=True) + 1e-12)


def compute_coarse_mean(images: KerasTensor, window_size: int) -> KerasTensor:
    """Box-filter `images` at quarter resolution, over `window_size` quarter-resolution pixels."""
    return layers.AveragePooling2D(window_size, 1, "same")(layers.AveragePooling2D(4)(images))


def normalize_local_contrast(images: KerasTensor, window_size: int) -> KerasTensor:
    """Remove the local mean colour and contrast, which lighting and glare change the most."""
    # layers.Resizing would switch the later BatchNormalization layers to training mode.
    upsample = layers.UpSampling2D(4, interpolation="bilinear")
    tones = ops.sqrt(images + 0.02)
    detail = tones - upsample(compute_coarse_mean(tones, window_size))
    variance = ops.mean(compute_coarse_mean(ops.square(detail), window_size), -1, keepdims=True)
    return detail * upsample(ops.repeat(ops.rsqrt(variance + 1e-4), 3, axis=-1))


def build_descriptor_network(height: int, width: int) -> keras.Model:
    """Map an image to one unit descriptor for each 8 x 8 cell."""
    images = keras.Input((height, width, 3))
    features = normalize_local_contrast(images, window_size=5)
    for channel_count in (16, 32, 64):
        features = apply_convolution(features, channel_count, stride=2)
    features = apply_residual_blocks(apply_convolution(features, 64), block_count=2)
    features = layers.Conv2D(DESCRIPTOR_LENGTH, 1, use_bias=False)(features)
    return keras.Model(images, project_to_unit_sphere(features), name="descriptor")


def build_embedding_network() -> keras.Model:
    """Map a rectified canvas to one unit vector."""
    images = keras.Input((EMBEDDING_INPUT_SIZE, EMBEDDING_INPUT_SIZE, 3))
    features = normalize_local_contrast(images, window_size=3)
    for channel_count in (16, 48, 96):
        features = apply_convolution(features, channel_count, stride=2)
    features = apply_convolution(apply_residual_blocks(features, block_count=2), 128, stride=2)
    features = layers.Dense(EMBEDDING_LENGTH, use_bias=False)(layers.Flatten()(features))
    return keras.Model(images, project_to_unit_sphere(features), name="embedding")
