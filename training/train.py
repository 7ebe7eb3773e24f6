"""Train the descriptor network or the embedding network."""

import argparse
import time
from collections.abc import Callable, Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from typing import Any

import cv2
import keras
import numpy as np
import tensorflow as tf
from numpy.random import Generator
from numpy.typing import NDArray

import pairs
from losses import compute_descriptor_loss, compute_embedding_loss
from networks import DESCRIPTOR_STRIDE, build_descriptor_network, build_embedding_network
from optimizer import Optimizer
from paintings import load_paintings

# The network's input, followed by the loss function's other arguments.
Batch = tuple[NDArray[Any], ...]

DESCRIPTOR_PAIR_COUNT = 16
EMBEDDING_PAIR_COUNT = 96
PEAK_LEARNING_RATE = 7e-3
WARMUP_STEP_COUNT = 100
CHECKPOINT_INTERVAL_STEPS = 200


def generate_descriptor_batches(rng: Generator, directories: Sequence[Path]) -> Iterator[Batch]:
    paintings = load_paintings(directories, pairs.DESCRIPTOR_SOURCE_SIDE)
    side = pairs.DESCRIPTOR_VIEW_SIZE // DESCRIPTOR_STRIDE
    while True:
        indices = rng.choice(len(paintings), (DESCRIPTOR_PAIR_COUNT, 2), replace=False)
        batch = [
            pairs.sample_descriptor_pair(rng, paintings[subject], paintings[scene])
            for subject, scene in indices
        ]
        query_counts = [len(pair.photo_cells) for pair in batch]
        first_cells = np.repeat(np.arange(len(batch)) * side**2, query_counts)
        positions = np.concatenate([pair.reference_positions for pair in batch])
        (x, y), (column, row) = np.modf(positions.T)
        top_left_cells = first_cells + row * side + column
        yield (
            np.stack([pair.photo for pair in batch] + [pair.reference for pair in batch]),
            (first_cells + np.concatenate([pair.photo_cells for pair in batch])).astype(np.int32),
            (top_left_cells[:, None] + [0, 1, side, side + 1]).astype(np.int32),
            np.stack([(1 - x) * (1 - y), x * (1 - y), (1 - x) * y, x * y], 1),
        )


def generate_embedding_batches(rng: Generator, directories: Sequence[Path]) -> Iterator[Batch]:
    paintings = load_paintings(directories, pairs.EMBEDDING_SOURCE_SIDE)
    lookalikes = pairs.find_lookalikes(paintings)
    while True:
        yield (pairs.sample_embedding_batch(rng, paintings, lookalikes, EMBEDDING_PAIR_COUNT),)


def prefetch_batches(batches: Iterator[Batch]) -> Iterator[Batch]:
    """Generate the next batch on a second thread while the current one trains."""
    with ThreadPoolExecutor(max_workers=1) as executor:
        pending = executor.submit(batches.__next__)
        while True:
            batch = pending.result()
            pending = executor.submit(batches.__next__)
            yield batch


def train_network(
    network: keras.Model,
    compute_loss: Callable[..., tf.Tensor],
    batches: Iterator[Batch],
    duration_seconds: float,
    weights_path: Path,
) -> None:
    """Anneal the learning rate to zero over `duration_seconds`, saving checkpoints on the way."""
    optimizer = Optimizer(network.trainable_weights)

    def run_step(images: tf.Tensor, *labels: tf.Tensor) -> tf.Tensor:
        with tf.GradientTape() as tape:
            loss = compute_loss(network(images, training=True), *labels)
        optimizer.minimize_loss(loss, tape)
        return loss

    run_compiled_step = tf.function(run_step, reduce_retracing=True)
    start_time, losses = time.monotonic(), []
    for step, batch in enumerate(prefetch_batches(batches), 1):
        progress = (time.monotonic() - start_time) / duration_seconds
        if progress >= 1:
            break
        warmup = min(1, step / WARMUP_STEP_COUNT)
        optimizer.set_learning_rate(PEAK_LEARNING_RATE * warmup * (1 - progress))
        losses.append(float(run_compiled_step(*batch)))
        if step % CHECKPOINT_INTERVAL_STEPS == 0:
            mean_loss = np.mean(losses[-CHECKPOINT_INTERVAL_STEPS:])
            print(f"step={step} progress={progress:.3f} loss={mean_loss:.3f}", flush=True)
            network.save_weights(weights_path)
    network.save_weights(weights_path)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=["descriptor", "embedding"])
    parser.add_argument("--image-dirs", type=Path, nargs="+", required=True)
    parser.add_argument("--weights-dir", type=Path, required=True)
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--threads", type=int, default=1)
    arguments = parser.parse_args()

    cv2.setNumThreads(1)
    tf.config.threading.set_intra_op_parallelism_threads(arguments.threads)
    tf.config.threading.set_inter_op_parallelism_threads(arguments.threads)
    keras.utils.set_random_seed(0)
    rng = np.random.default_rng(0)
    compute_loss: Callable[..., tf.Tensor]
    if arguments.network == "descriptor":
        network = build_descriptor_network(pairs.DESCRIPTOR_VIEW_SIZE, pairs.DESCRIPTOR_VIEW_SIZE)
        compute_loss = compute_descriptor_loss
        batches = generate_descriptor_batches(rng, arguments.image_dirs)
    else:
        network = build_embedding_network()
        compute_loss = compute_embedding_loss
        batches = generate_embedding_batches(rng, arguments.image_dirs)
    arguments.weights_dir.mkdir(parents=True, exist_ok=True)
    weights_path = arguments.weights_dir / f"{arguments.network}.weights.h5"
    train_network(network, compute_loss, batches, arguments.minutes * 60, weights_path)


if __name__ == "__main__":
    main()
