"""Fit the visual vocabulary that turns descriptors into words and signatures."""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

import pairs
from networks import DESCRIPTOR_LENGTH, build_descriptor_network
from paintings import Image

Vectors = NDArray[np.float32]

# A word is a pair of centroids, one from each codebook.
CENTROID_COUNT = 512
WORD_DIMENSION_COUNT = 24
SIGNATURE_BIT_COUNT = 32
PAIR_COUNT = 3000
CELL_SAMPLE_STRIDE = 3
# A share of the mean variance; keeps an axis that the network does not use from being stretched.
NOISE_FLOOR = 0.02
CLUSTERING_ITERATION_COUNT = 15


@dataclass(frozen=True)
class Vocabulary:
    mean: Vectors
    # Each maps a centred descriptor to its similarity with CENTROID_COUNT centroids.
    codebooks: tuple[Vectors, Vectors]
    # Maps a centred descriptor to the values whose signs are its signature.
    signature_axes: Vectors


def sample_descriptors(
    rng: Generator, paintings: Sequence[Image], weights_path: Path
) -> tuple[Vectors, Vectors]:
    """Return descriptors of reference cells, and differences between corresponding cells."""
    size = pairs.DESCRIPTOR_VIEW_SIZE
    network = build_descriptor_network(size, size)
    network.load_weights(weights_path)
    samples, differences = [], []
    for subject, scene in rng.choice(len(paintings), (PAIR_COUNT, 2)):
        pair = pairs.sample_descriptor_pair(rng, paintings[subject], paintings[scene])
        photo, reference = network.predict_on_batch(np.stack([pair.photo, pair.reference]))
        columns, rows = np.rint(pair.reference_positions).astype(int).T
        samples.append(reference.reshape(-1, DESCRIPTOR_LENGTH)[::CELL_SAMPLE_STRIDE])
        differences.append(
            photo.reshape(-1, DESCRIPTOR_LENGTH)[pair.photo_cells] - reference[rows, columns]
        )
    return np.concatenate(samples), np.concatenate(differences)


def fit_discriminant_axes(samples: Vectors, differences: Vectors) -> Vectors:
    """Return axes, as columns, in descending order of the variance of `samples` over the noise's.

    The noise is `differences`, which has the same variance along every axis.
    """
    noise_variances, noise_axes = np.linalg.eigh(np.cov(differences.T))
    whitening = noise_axes / np.sqrt(noise_variances + NOISE_FLOOR * noise_variances.mean())
    principal_axes = np.linalg.eigh(np.cov((samples @ whitening).T)).eigenvectors[:, ::-1]
    return np.asarray(whitening @ principal_axes, np.float32)


def fit_centroids(rng: Generator, samples: Vectors) -> Vectors:
    """Run spherical k-means."""
    centroids = samples[rng.choice(len(samples), CENTROID_COUNT, replace=False)]
    for _ in range(CLUSTERING_ITERATION_COUNT):
        centroids /= np.linalg.norm(centroids, axis=1, keepdims=True)
        assignments = (samples @ centroids.T).argmax(1)
        # The small remainder keeps the direction of a centroid that attracts no sample.
        centroids *= 1e-6
        np.add.at(centroids, assignments, samples)
    return np.asarray(centroids / np.linalg.norm(centroids, axis=1, keepdims=True), np.float32)


def fit_vocabulary(paintings: Sequence[Image], weights_path: Path) -> Vocabulary:
    """Quantize the most discriminant components into words, and the next ones into signatures.

    The two sets of components are uncorrelated, so a signature tells apart cells of one word.
    """
    rng = np.random.default_rng(0)
    samples, differences = sample_descriptors(rng, paintings, weights_path)
    mean = samples.mean(0)
    axes = fit_discriminant_axes(samples, differences)
    word_axes, remaining_axes = np.split(axes, [WORD_DIMENSION_COUNT], axis=1)
    centered: Vectors = samples - mean
    first, second = (
        np.dot(half, fit_centroids(rng, np.dot(centered, half)).T)
        for half in (word_axes[:, 0::2], word_axes[:, 1::2])
    )
    return Vocabulary(mean, (first, second), remaining_axes[:, :SIGNATURE_BIT_COUNT])
