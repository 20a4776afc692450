"""Convolutions with batch normalisation, as they are trained and as they are shipped."""

from collections.abc import Callable
from typing import NamedTuple

import numpy as np
import tensorflow as tf

NORM_EPSILON = 1e-3
NORM_MOMENTUM = 0.006


class Layer(NamedTuple):
    size: int
    inputs: int
    outputs: int
    stride: int = 1
    padding: str = "SAME"


Layers = dict[str, Layer]
Convolve = Callable[[str, tf.Tensor], tf.Tensor]
Weights = dict[str, tf.Variable]


def initial_weights(layers: Layers, random: np.random.Generator) -> Weights:
    values: dict[str, np.ndarray] = {}
    for name, (size, inputs, outputs, _, _) in layers.items():
        shape = (size, size, inputs, outputs)
        if name == "head":
            values |= {"head.weights": random.normal(0, 0.03, shape), "head.shift": -2.5 * np.eye(outputs)[0]}
            continue
        values[f"{name}.kernel"] = random.normal(0, (size * size * inputs) ** -0.5, shape)
        for part, start in (("scale", 1), ("shift", 0), ("mean", 0), ("variance", 1)):
            values[f"{name}.{part}"] = np.full(outputs, float(start))
    # Most of the stem starts blind to flat colour, because faint edges are slow to learn beside it.
    edges = values["stem.kernel"][..., 4:]
    edges -= edges.mean(axis=(0, 1), keepdims=True)
    return {name: tf.Variable(value, dtype=tf.float32) for name, value in values.items()}


def doubled(features: tf.Tensor) -> tf.Tensor:
    return tf.image.resize(features, [2 * side for side in features.shape[1:3]], "bilinear")


def in_training(layers: Layers, weights: Weights, track_norms: bool) -> Convolve:
    def convolve(name: str, features: tf.Tensor) -> tf.Tensor:
        if name == "head":
            return tf.nn.conv2d(features, weights["head.weights"], 1, "SAME") + weights["head.shift"]
        features = tf.nn.conv2d(features, weights[f"{name}.kernel"], layers[name].stride, layers[name].padding)
        features, mean, variance = tf.compat.v1.nn.fused_batch_norm(
            features, weights[f"{name}.scale"], weights[f"{name}.shift"], epsilon=NORM_EPSILON
        )
        if track_norms:
            for running, seen in ((weights[f"{name}.mean"], mean), (weights[f"{name}.variance"], variance)):
                running.assign_add(NORM_MOMENTUM * (seen - running))
        return features

    return convolve


def folded(layers: Layers, weights: Weights) -> Convolve:
    """Each normalisation is folded into the kernel before it."""

    def convolve(name: str, features: tf.Tensor) -> tf.Tensor:
        if name == "head":
            kernel, shift = weights["head.weights"], weights["head.shift"]
        else:
            scale = weights[f"{name}.scale"] / tf.sqrt(weights[f"{name}.variance"] + NORM_EPSILON)
            kernel = weights[f"{name}.kernel"] * scale
            shift = weights[f"{name}.shift"] - weights[f"{name}.mean"] * scale
        if features.shape[-1] > kernel.shape[2]:
            # Zero weights for alpha cost less than cutting the channel out.
            kernel = tf.pad(kernel, ((0, 0), (0, 0), (0, 1), (0, 0)))
        return tf.nn.bias_add(tf.nn.conv2d(features, kernel, layers[name].stride, layers[name].padding), shift)

    return convolve


def offsets_to_shots(shots: tf.Tensor, cells: int, cell_px: int, margin_px: int = 0) -> tuple[tf.Tensor, tf.Tensor]:
    """Across and down from the middle of each cell to each shot. Both broadcast to batch x row x column x shot."""
    middles = margin_px + (tf.range(cells, dtype=tf.float32) + 0.5) * cell_px
    across, down = (shots[:, None, :, axis] - middles[:, None] for axis in (0, 1))
    return across[:, None], down[:, :, None]
