"""Writes a checkpoint as a TensorFlow Lite file that takes one square of RGBA bytes."""

import argparse
from importlib import import_module
from pathlib import Path

import numpy as np
import tensorflow as tf
from layers import folded


def export(name: str, folder: Path, out: Path) -> None:
    network = import_module(name)
    convolve = folded(network.LAYERS, dict(np.load(folder / f"{name}.npz")))
    side = network.SHIPPED_SIDE

    @tf.function(input_signature=[tf.TensorSpec((1, side, side, 4), tf.uint8, "rgba")])
    def answer(rgba: tf.Tensor) -> tf.Tensor:
        return network.answers(network.logits(tf.cast(rgba, tf.float32) * (1 / 127.5) - 1, convolve))

    converter = tf.lite.TFLiteConverter.from_concrete_functions([answer.get_concrete_function()], answer)
    # Half-precision weights halve the file. The runtimes widen them as they load.
    converter.optimizations = [tf.lite.Optimize.DEFAULT]
    converter.target_spec.supported_types = [tf.float16]
    (out / f"{name}.tflite").write_bytes(converter.convert())


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("name", choices=["scout", "inspector"])
    parser.add_argument("folder", type=Path)
    parser.add_argument("out", type=Path)
    export(**vars(parser.parse_args()))
