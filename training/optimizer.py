"""Muon for convolution kernels; `keras.optimizers.Muon` applies it to matrices only."""

import math
from collections.abc import Sequence

import keras
import tensorflow as tf

MOMENTUM = 0.9
WEIGHT_DECAY = 0.05
# The polynomial that moves all singular values towards 1 (Jordan et al., 2024).
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.7750, 2.0315)
NEWTON_SCHULZ_ITERATION_COUNT = 5
# The typical root mean square of an Adam update, so that both rules share one learning rate.
UPDATE_ROOT_MEAN_SQUARE = 0.2


def orthogonalize_update(update: tf.Tensor) -> tf.Tensor:
    """Give every direction of a kernel's `update` about the same magnitude."""
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    filters = tf.math.l2_normalize(tf.reshape(update, (-1, update.shape[-1])))
    for _ in range(NEWTON_SCHULZ_ITERATION_COUNT):
        gram = tf.matmul(filters, filters, transpose_a=True)
        filters = linear * filters + filters @ (cubic * gram + quintic * gram @ gram)
    return (
        tf.reshape(filters, update.shape) * UPDATE_ROOT_MEAN_SQUARE * math.sqrt(max(filters.shape))
    )


class Optimizer:
    """Updates the convolution kernels of `weights` with Muon, and the others with AdamW."""

    def __init__(self, weights: Sequence[keras.Variable]) -> None:
        self.kernels = [weight for weight in weights if weight.ndim == 4]
        self.other_weights = [weight for weight in weights if weight.ndim != 4]
        self.momentums = [tf.Variable(tf.zeros(kernel.shape)) for kernel in self.kernels]
        self.adam = keras.optimizers.AdamW(weight_decay=WEIGHT_DECAY)
        self.adam.exclude_from_weight_decay(var_names=["gamma", "beta"])

    def set_learning_rate(self, learning_rate: float) -> None:
        self.adam.learning_rate = learning_rate

    def minimize_loss(self, loss: tf.Tensor, tape: tf.GradientTape) -> None:
        kernel_gradients, other_gradients = tape.gradient(loss, [self.kernels, self.other_weights])
        self.adam.apply(other_gradients, self.other_weights)
        for kernel, momentum, gradient in zip(
            self.kernels, self.momentums, kernel_gradients, strict=True
        ):
            momentum.assign(MOMENTUM * momentum + gradient)
            update = orthogonalize_update(gradient + MOMENTUM * momentum)
            kernel.assign_sub(self.adam.learning_rate * (update + WEIGHT_DECAY * kernel))
