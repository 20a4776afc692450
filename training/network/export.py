"""Writes a checkpoint as a TensorFlow Lite file that takes one tile of RGBA bytes."""

import argparse
from pathlib import Path

import numpy as np
import tensorflow as tf
from model import LAYERS, NORM_EPSILON, logits

TILE = 256


def to_tflite(weights: dict[str, np.ndarray]) -> bytes:
    def convolve(name: str, features: tf.Tensor) -> tf.Tensor:
        scale = weights[f"{name}.scale"] / np.sqrt(weights[f"{name}.variance"] + NORM_EPSILON)
        kernel = weights[f"{name}.kernel"] * scale
        if name == "stem":
            # Zero weights for alpha cost less than cutting the channel out.
            kernel = np.pad(kernel, ((0, 0), (0, 0), (0, 1), (0, 0)))
        shift = weights[f"{name}.shift"] - weights[f"{name}.mean"] * scale
        return tf.nn.bias_add(tf.nn.conv2d(features, kernel, LAYERS[name][1], "SAME"), shift)

    @tf.function(input_signature=[tf.TensorSpec((1, TILE, TILE, 4), tf.uint8, "rgba")])
    def find(rgba: tf.Tensor) -> tf.Tensor:
        pixels = tf.cast(rgba, tf.float32) * (1 / 127.5) - 1
        return tf.sigmoid(logits(pixels, convolve, (weights["head.weights"], weights["head.shift"])))

    return bytes(tf.lite.TFLiteConverter.from_concrete_functions([find.get_concrete_function()], find).convert())


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("out", type=Path)
    arguments = parser.parse_args()
    arguments.out.write_bytes(to_tflite(dict(np.load(arguments.checkpoint))))
