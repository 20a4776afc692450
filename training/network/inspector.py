"""A deeper network that looks closely at one spot: where are shots centred, and what did bullets pass through?"""

import tensorflow as tf
from layers import Convolve, Layer, doubled, offsets_to_shots

PATCH = SHIPPED_SIDE = 96
SHRINK = 1
CELL = 4
# It answers for the middle only, where it sees far enough around.
MARGIN = 16
PEAK_WIDTH = 3.2
PX_PER_POINTER = 8
LEAST_ERROR_PX = 0.8
LOSS_WEIGHTS = (1, 0.3, 0.016)

LAYERS = {
    "stem": Layer(4, 3, 16, stride=2),
    "down4": Layer(3, 16, 32, stride=2),
    "fine1": Layer(3, 32, 40),
    "down8": Layer(3, 40, 64, stride=2),
    "middle1": Layer(3, 64, 64),
    "middle2": Layer(3, 64, 64),
    "down16": Layer(3, 64, 96, stride=2),
    "coarse1": Layer(3, 96, 96),
    "coarse2": Layer(3, 96, 96),
    "coarse3": Layer(3, 96, 64),
    "middle3": Layer(3, 64, 64, padding="VALID"),
    "middle4": Layer(3, 64, 64),
    "up4": Layer(1, 64, 4 * 40),
    "fine2": Layer(3, 40, 40, padding="VALID"),
    "fine3": Layer(3, 40, 32, padding="VALID"),
    "head": Layer(1, 32, 5),
}


def logits(pixels: tf.Tensor, convolve: Convolve) -> tf.Tensor:
    def layer(name: str, features: tf.Tensor) -> tf.Tensor:
        return tf.nn.relu(convolve(name, features))

    fine = layer("fine1", layer("down4", layer("stem", pixels)))
    middle = layer("down8", fine)
    middle += layer("middle2", layer("middle1", middle))
    coarse = layer("down16", middle)
    coarse = layer("coarse3", coarse + layer("coarse2", layer("coarse1", coarse)))
    middle = layer("middle3", middle + doubled(coarse))
    middle += layer("middle4", middle)
    fine = tf.slice(fine, (0, 2, 2, 0), (-1, 20, 20, -1)) + tf.nn.depth_to_space(layer("up4", middle), 2)
    return convolve("head", layer("fine3", layer("fine2", fine)))


def answers(raw: tf.Tensor) -> tf.Tensor:
    """For each cell: centre, cover, a pointer across and down to the nearest shot, and the pointer's likely error."""
    error = LEAST_ERROR_PX + 2 * tf.nn.softplus(raw[..., 4:])
    return tf.concat([tf.sigmoid(raw[..., :2]), PX_PER_POINTER * raw[..., 2:4], error], -1)


def losses(raw: tf.Tensor, shots: tf.Tensor, bullets: tf.Tensor) -> tf.Tensor:
    """Plain likelihoods, so that each answer is a mean, and the centres' sum counts the shots to expect."""
    offsets = offsets_to_shots(shots, (PATCH - 2 * MARGIN) // CELL, CELL, MARGIN)
    squares = offsets[0] ** 2 + offsets[1] ** 2
    least = tf.reduce_min(squares, -1)
    centres = tf.minimum(tf.reduce_sum(tf.exp(-0.5 * tf.minimum(squares / PEAK_WIDTH**2, 36)), -1), 1)
    cover = tf.clip_by_value(0.5 + (bullets[:, None, None] / 2 - tf.sqrt(least)) / CELL, 0, 1)
    entropy = tf.nn.sigmoid_cross_entropy_with_logits(tf.stack([centres, cover], -1), raw[..., :2])

    nearest = tf.cast(squares == least[..., None], tf.float32)
    pointers = tf.stack([tf.reduce_sum(nearest * offset, -1) for offset in offsets], -1)
    said = answers(raw)
    miss = tf.sqrt(tf.reduce_sum((said[..., 2:4] - pointers) ** 2, -1) + 0.01)
    pointing = cover * (miss / said[..., 4] + tf.math.log(said[..., 4]))
    return tf.reduce_mean(tf.concat([entropy, pointing[..., None]], -1), (0, 1, 2)) * LOSS_WEIGHTS
