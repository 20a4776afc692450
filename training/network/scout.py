"""A light U-Net that sweeps a whole target at half the scenes' scale, and marks whatever might be a hole."""

import tensorflow as tf
from layers import Convolve, Layer, doubled, offsets_to_shots
from scenes import BULLET

PATCH = 160
SHRINK = 2
CELL = 4 * SHRINK
SHIPPED_SIDE = 192
PEAK_WIDTH = 0.3 * BULLET
# A hole that the scout misses is lost, while a false one costs only a look by the inspector.
MISS_WEIGHT = 1.5

LAYERS = {
    "stem": Layer(4, 3, 16, stride=2),
    "down4": Layer(3, 16, 32, stride=2),
    "fine1": Layer(3, 32, 32),
    "down8": Layer(3, 32, 48, stride=2),
    "middle1": Layer(3, 48, 48),
    "middle2": Layer(3, 48, 48),
    "middle3": Layer(3, 48, 48),
    "up4": Layer(1, 48, 32),
    "fine2": Layer(3, 32, 16),
    "head": Layer(1, 16, 1),
}


def logits(pixels: tf.Tensor, convolve: Convolve) -> tf.Tensor:
    def layer(name: str, features: tf.Tensor) -> tf.Tensor:
        return tf.nn.relu(convolve(name, features))

    fine = layer("fine1", layer("down4", layer("stem", pixels)))
    middle = layer("down8", fine)
    middle = layer("middle3", middle + layer("middle2", layer("middle1", middle)))
    return convolve("head", layer("fine2", fine + doubled(convolve("up4", middle))))


def answers(raw: tf.Tensor) -> tf.Tensor:
    return tf.sigmoid(raw)


def losses(raw: tf.Tensor, shots: tf.Tensor, _bullets: tf.Tensor) -> tf.Tensor:
    across, down = offsets_to_shots(shots, PATCH // CELL, CELL)
    nearest = tf.reduce_min(across**2 + down**2, -1, keepdims=True)
    wanted = tf.exp(-0.5 * tf.minimum(nearest / PEAK_WIDTH**2, 36))
    entropy = tf.nn.weighted_cross_entropy_with_logits(wanted, raw, MISS_WEIGHT)
    # A hole that the patch cuts through cannot be judged, so the outermost cells are not scored.
    return tf.reduce_mean(entropy[:, 1:-1, 1:-1], (0, 1, 2))
