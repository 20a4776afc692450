"""Muon (momentum, made orthogonal) for the inner kernels and Adam for the few other weights."""

import tensorflow as tf
from layers import Weights

MOMENTUM = 0.92
SQUARES_MOMENTUM = 0.99
WEIGHT_DECAY = 0.012
ADAM_RATE_SHARE = 0.3


def orthogonalised(kernel: tf.Tensor) -> tf.Tensor:
    """Pushes every singular value towards 1 with a quintic Newton-Schulz iteration."""
    rows = tf.transpose(tf.reshape(kernel, (-1, kernel.shape[-1])))
    rows /= tf.norm(rows) + 1e-12
    for _ in range(5):
        gram = tf.matmul(rows, rows, transpose_b=True)
        rows = 3.4445 * rows + (2.0315 * gram @ gram - 4.775 * gram) @ rows
    return tf.reshape(tf.transpose(rows), kernel.shape)


class Optimiser:
    def __init__(self, weights: Weights) -> None:
        self.weights = {name: value for name, value in weights.items() if not name.endswith(("mean", "variance"))}
        self.velocity = {name: tf.Variable(tf.zeros_like(value)) for name, value in self.weights.items()}
        self.squares = {name: tf.Variable(tf.zeros_like(value)) for name, value in self.weights.items()}

    def state(self) -> Weights:
        parts = {"velocity": self.velocity, "squares": self.squares}
        return {f"{name}.{part}": value for part, values in parts.items() for name, value in values.items()}

    def apply(self, gradients: dict[str, tf.Tensor], rate: tf.Tensor) -> None:
        for name, weight in self.weights.items():
            gradient = gradients[name]
            velocity = self.velocity[name].assign(MOMENTUM * self.velocity[name] + (1 - MOMENTUM) * gradient)
            if name.endswith("kernel"):
                ahead = MOMENTUM * velocity + (1 - MOMENTUM) * gradient
                weight.assign_sub(rate * (orthogonalised(ahead) + WEIGHT_DECAY * weight))
            else:
                squares = SQUARES_MOMENTUM * self.squares[name] + (1 - SQUARES_MOMENTUM) * gradient**2
                weight.assign_sub(
                    ADAM_RATE_SHARE * rate * velocity / (tf.sqrt(self.squares[name].assign(squares)) + 1e-9)
                )
