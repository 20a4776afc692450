"""A small U-Net that answers, for each 2 px cell, 'is a shot centred here' and 'did a bullet pass here'."""

from collections.abc import Callable

import numpy as np
import tensorflow as tf

# name: (kernel size, stride, channels in, channels out)
LAYERS = {
    "stem": (4, 2, 3, 16),
    "down4": (3, 2, 16, 32),
    "fine1": (3, 1, 32, 32),
    "down8": (3, 2, 32, 64),
    "middle1": (3, 1, 64, 48),
    "middle2": (3, 1, 48, 64),
    "down16": (3, 2, 64, 64),
    "coarse": (3, 1, 64, 64),
    "middle3": (3, 1, 64, 64),
    "up4": (1, 1, 64, 32),
    "fine2": (3, 1, 32, 32),
    "fine3": (3, 1, 32, 32),
}
ANSWERS = 2
NORM_EPSILON = 1e-3
NORM_MOMENTUM = 0.015

Convolve = Callable[[str, tf.Tensor], tf.Tensor]
Weights = dict[str, tf.Variable]


def initial_weights(random: np.random.Generator) -> Weights:
    values = {}
    for name, (size, _, inputs, outputs) in LAYERS.items():
        values[f"{name}.kernel"] = random.normal(0, (size * size * inputs) ** -0.5, (size, size, inputs, outputs))
        values[f"{name}.scale"] = np.ones(outputs)
        values[f"{name}.shift"] = np.zeros(outputs)
        values[f"{name}.mean"] = np.zeros(outputs)
        values[f"{name}.variance"] = np.ones(outputs)
    # Most of the stem starts blind to flat colour, because faint edges are slow to learn beside it.
    edges = values["stem.kernel"][..., 4:]
    edges -= edges.mean(axis=(0, 1), keepdims=True)
    values["head.weights"] = random.normal(0, 0.03, (1, 1, 32, 4 * ANSWERS))
    values["head.shift"] = np.full(4 * ANSWERS, -3.0)
    return {name: tf.Variable(value, dtype=tf.float32) for name, value in values.items()}


def doubled(features: tf.Tensor) -> tf.Tensor:
    return tf.image.resize(features, [2 * side for side in features.shape[1:3]], "bilinear")


def logits(pixels: tf.Tensor, convolve: Convolve, head: tuple[tf.Tensor, tf.Tensor]) -> tf.Tensor:
    """Takes pixels from -1 to 1. The head runs at a quarter of their size, and answers for 2 x 2 cells at once."""

    def layer(name: str, features: tf.Tensor) -> tf.Tensor:
        return tf.nn.relu(convolve(name, features))

    fine = layer("fine1", layer("down4", layer("stem", pixels)))
    middle = layer("down8", fine)
    middle += layer("middle2", layer("middle1", middle))
    coarse = layer("coarse", layer("down16", middle))
    middle = layer("middle3", middle + doubled(coarse))
    fine += doubled(convolve("up4", middle))
    fine += layer("fine3", layer("fine2", fine))
    return tf.nn.depth_to_space(tf.nn.conv2d(fine, head[0], 1, "SAME") + head[1], 2)


def training_logits(weights: Weights, pixels: tf.Tensor, track_norms: bool) -> tf.Tensor:
    def convolve(name: str, features: tf.Tensor) -> tf.Tensor:
        features = tf.nn.conv2d(features, weights[f"{name}.kernel"], LAYERS[name][1], "SAME")
        features, mean, variance = tf.compat.v1.nn.fused_batch_norm(
            features, weights[f"{name}.scale"], weights[f"{name}.shift"], epsilon=NORM_EPSILON
        )
        if track_norms:
            for running, seen in ((weights[f"{name}.mean"], mean), (weights[f"{name}.variance"], variance)):
                running.assign_add(NORM_MOMENTUM * (seen - running))
        return features

    return logits(pixels, convolve, (weights["head.weights"], weights["head.shift"]))
