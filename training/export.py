"""Fit the vocabulary and write the five TFLite models, using builtin operators only."""

import argparse
import tempfile
from collections.abc import Callable
from functools import partial
from pathlib import Path

import keras
import tensorflow as tf

import graphs
from networks import (
    DESCRIPTOR_LENGTH,
    EMBEDDING_LENGTH,
    build_descriptor_network,
    build_embedding_network,
)
from paintings import load_paintings
from pairs import DESCRIPTOR_SOURCE_SIDE
from vocabulary import fit_vocabulary

DOT_PRODUCT_ROW_COUNT = 512


def export_function(
    path: Path, function: Callable[..., tf.Tensor], *input_specs: tf.TensorSpec
) -> None:
    """Convert without a SavedModel, which would reorder the inputs."""
    concrete_function = tf.function(function, autograph=False).get_concrete_function(*input_specs)
    converter = tf.lite.TFLiteConverter.from_concrete_functions([concrete_function])
    path.write_bytes(converter.convert())


def export_network(path: Path, network: keras.Model, weights_path: Path) -> None:
    """Convert `network` with an RGBA input and float16 weights."""
    network.load_weights(weights_path)
    rgba_spec = tf.TensorSpec((1, *network.input_shape[1:3], 4), tf.uint8)
    archive = keras.export.ExportArchive()
    archive.track(network)
    archive.add_endpoint("serve", lambda rgba: graphs.run_network(network, rgba), [rgba_spec])
    with tempfile.TemporaryDirectory() as saved_model_directory:
        archive.write_out(saved_model_directory, verbose=False)
        converter = tf.lite.TFLiteConverter.from_saved_model(saved_model_directory)
        converter.optimizations = [tf.lite.Optimize.DEFAULT]
        converter.target_spec.supported_types = [tf.float16]
        path.write_bytes(converter.convert())


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--image-dirs", type=Path, nargs="+", required=True)
    parser.add_argument("--weights-dir", type=Path, required=True)
    parser.add_argument("--output-dir", type=Path, required=True)
    arguments = parser.parse_args()
    output_directory: Path = arguments.output_dir
    output_directory.mkdir(parents=True, exist_ok=True)

    descriptor_weights_path = arguments.weights_dir / "descriptor.weights.h5"
    paintings = load_paintings(arguments.image_dirs, DESCRIPTOR_SOURCE_SIDE)
    vocabulary = fit_vocabulary(paintings, descriptor_weights_path)
    descriptors_spec = tf.TensorSpec((graphs.CELL_COUNT, DESCRIPTOR_LENGTH))

    export_network(
        output_directory / "descriptor.tflite",
        build_descriptor_network(graphs.VIEW_SIZE, graphs.VIEW_SIZE),
        descriptor_weights_path,
    )
    export_network(
        output_directory / "embedding.tflite",
        build_embedding_network(),
        arguments.weights_dir / "embedding.weights.h5",
    )
    export_function(
        output_directory / "words.tflite",
        partial(graphs.assign_words, vocabulary),
        descriptors_spec,
    )
    export_function(
        output_directory / "match.tflite",
        graphs.match_descriptors,
        descriptors_spec,
        descriptors_spec,
    )
    export_function(
        output_directory / "dotProducts.tflite",
        graphs.compute_dot_products,
        tf.TensorSpec((DOT_PRODUCT_ROW_COUNT, EMBEDDING_LENGTH), tf.uint8),
        tf.TensorSpec((1, EMBEDDING_LENGTH)),
    )


if __name__ == "__main__":
    main()
