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
VIEW_COUNT = 2400
CELL_SAMPLE_STRIDE = 3
BATCH_SIZE = 24
CLUSTERING_ITERATION_COUNT = 15


@dataclass(frozen=True)
class Vocabulary:
    mean: Vectors
    # Each maps a centred descriptor to its similarity with CENTROID_COUNT centroids.
    codebooks: tuple[Vectors, Vectors]
    # Maps a centred descriptor to the values whose signs are its signature.
    signature_axes: Vectors


def sample_descriptors(rng: Generator, paintings: Sequence[Image], weights_path: Path) -> Vectors:
    size = pairs.DESCRIPTOR_VIEW_SIZE
    network = build_descriptor_network(size, size)
    network.load_weights(weights_path)
    samples = []
    for indices in rng.choice(len(paintings), (VIEW_COUNT // BATCH_SIZE, BATCH_SIZE)):
        views = [pairs.sample_descriptor_pair(rng, paintings[index]).reference for index in indices]
        descriptors = network.predict_on_batch(np.stack(views)).reshape(-1, DESCRIPTOR_LENGTH)
        samples.append(descriptors[::CELL_SAMPLE_STRIDE])
    return np.concatenate(samples)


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
    """Quantize the leading principal components into words, and the next ones into signatures.

    The two sets of components are uncorrelated, so a signature tells apart cells of one word.
    """
    rng = np.random.default_rng(0)
    samples = sample_descriptors(rng, paintings, weights_path)
    mean = samples.mean(0)
    axes = np.linalg.eigh(np.cov(samples.T)).eigenvectors[:, ::-1].astype(np.float32)
    word_axes, remaining_axes = np.split(axes, [WORD_DIMENSION_COUNT], axis=1)
    centered: Vectors = samples - mean
    first, second = (
        np.dot(half, fit_centroids(rng, np.dot(centered, half)).T)
        for half in (word_axes[:, 0::2], word_axes[:, 1::2])
    )
    return Vocabulary(mean, (first, second), remaining_axes[:, :SIGNATURE_BIT_COUNT])
