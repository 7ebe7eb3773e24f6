"""Contrastive losses. Each batch holds the photos first and then their references."""

import tensorflow as tf

from networks import DESCRIPTOR_LENGTH

DESCRIPTOR_TEMPERATURE = 0.08
EMBEDDING_TEMPERATURE = 0.1
# The app's likeness thresholds are 0.70 and 0.85, and both kinds of pair are pushed clear.
MAX_NEGATIVE_COSINE = 0.5
MIN_POSITIVE_COSINE = 0.9


def compute_descriptor_loss(
    descriptors: tf.Tensor, photo_cells: tf.Tensor, target_cells: tf.Tensor, weights: tf.Tensor
) -> tf.Tensor:
    """Classify each of `photo_cells` among all reference cells of the batch.

    The label is spread over the four `target_cells` around the true position, with bilinear
    `weights`, so that descriptors vary smoothly between cells.
    """
    photos, references = tf.split(tf.reshape(descriptors, (-1, DESCRIPTOR_LENGTH)), 2)
    queries = tf.gather(photos, photo_cells) / DESCRIPTOR_TEMPERATURE
    targets = tf.reduce_sum(tf.gather(references, target_cells) * weights[..., None], 1)
    # Logits are bounded by 1 / DESCRIPTOR_TEMPERATURE, so exp cannot overflow.
    partition = tf.reduce_sum(tf.exp(tf.matmul(queries, references, transpose_b=True)), 1)
    return tf.reduce_mean(tf.math.log(partition) - tf.reduce_sum(queries * targets, 1))


def compute_embedding_loss(embeddings: tf.Tensor) -> tf.Tensor:
    """Rank the right reference first, and calibrate the cosine: 1 for a match, 0 otherwise."""
    photos, references = tf.split(embeddings, 2)
    cosines = tf.matmul(photos, references, transpose_b=True)
    is_match = tf.eye(tf.shape(cosines)[0])
    negatives = cosines * (1 - is_match)
    ranking = tf.nn.softmax_cross_entropy_with_logits(is_match, cosines / EMBEDDING_TEMPERATURE)
    positives = tf.linalg.diag_part(cosines)
    alignment = 1 - positives + tf.nn.relu(MIN_POSITIVE_COSINE - positives)
    hardest_negative = tf.nn.relu(tf.reduce_max(negatives, 1) - MAX_NEGATIVE_COSINE)
    uniformity = tf.reduce_mean(tf.square(negatives))
    return tf.reduce_mean(ranking + 12 * alignment + 4 * hardest_negative) + 8 * uniformity
