"""Trains the hole network on a folder of scenes and writes a checkpoint."""

import argparse
import time
from pathlib import Path

import numpy as np
import tensorflow as tf
from model import initial_weights, training_logits
from optimiser import Optimiser
from patches import Place, any_place, cut_batch, open_shards

BATCH = 32
# Parts of a batch run side by side, which uses the cores better than sharing each small operation.
PARTS = 4
WARM_UP_STEPS = 100
REPORT_EVERY = 500
COVER_WEIGHT = 0.04
# Real photos hold far more clutter for each hole than scenes do, so a peak away from any hole costs extra.
STRAY_WEIGHT = 1.5
# Patches with a stray peak this high are shown again later, and fill up to this much of a batch.
STRAY_PEAK = 0.25
REPEATS = 6
REPEAT_DELAY = 600
# A hole that the patch cuts through cannot be judged, so the outermost cells are not scored.
EDGE_CELLS = 2


def judge(logits: tf.Tensor, answers: tf.Tensor) -> tuple[tf.Tensor, tf.Tensor]:
    """Returns the losses for centres and for cover, and each patch's highest peak away from any hole."""
    inner = slice(EDGE_CELLS, -EDGE_CELLS)
    logits, answers = logits[:, inner, inner], answers[:, inner, inner]
    entropy = tf.nn.sigmoid_cross_entropy_with_logits(answers, logits)
    peaks = tf.sigmoid(logits[..., 0])
    away = 1 - answers[..., 1]
    # Weighting by the error keeps the many easy cells from drowning the few hard ones.
    centre = entropy[..., 0] * tf.abs(peaks - answers[..., 0]) * (1 + STRAY_WEIGHT * away)
    losses = 1000 * tf.stack([tf.reduce_mean(centre), COVER_WEIGHT * tf.reduce_mean(entropy[..., 1])])
    return losses, tf.reduce_max(peaks * away, axis=(1, 2))


def fit(scenes: Path, out: Path, steps: int, peak_rate: float, seed: int, start: Path | None) -> None:
    random = np.random.default_rng(seed)
    weights = initial_weights(random)
    for name, value in np.load(start).items() if start else ():
        weights[name].assign(value)
    optimiser = Optimiser(weights)

    @tf.function
    def learn(rgb: tf.Tensor, answers: tf.Tensor, colours: tf.Tensor, rate: tf.Tensor) -> tuple[tf.Tensor, tf.Tensor]:
        recoloured = tf.reshape(tf.reshape(tf.cast(rgb, tf.float32), (BATCH, -1, 3)) @ (colours / 127.5), rgb.shape)
        pixels = tf.clip_by_value(recoloured - 1, -1, 1)
        with tf.GradientTape() as tape:
            parts = [training_logits(weights, part, index == 0) for index, part in enumerate(tf.split(pixels, PARTS))]
            loss, strays = judge(tf.concat(parts, 0), tf.cast(answers, tf.float32) / 255)
        optimiser.apply(tape.gradient(loss, optimiser.weights), rate)
        return loss, strays

    repeats: list[Place] = []
    began = time.monotonic()
    for first in range(0, steps, REPORT_EVERY):
        shards = open_shards(scenes)
        seen = []
        for step in range(first, min(steps, first + REPORT_EVERY)):
            rate = peak_rate * min((step + 1) / WARM_UP_STEPS, 1, (steps - step) / (0.8 * steps))
            due = min(REPEATS, len(repeats) - REPEAT_DELAY)
            places = [repeats.pop(random.integers(len(repeats))) for _ in range(due)]
            places += [any_place(shards, random) for _ in range(BATCH - len(places))]
            loss, strays = learn(*cut_batch(places, random), tf.constant(rate, tf.float32))
            repeats += [place for place, stray in zip(places, strays.numpy(), strict=True) if stray > STRAY_PEAK]
            seen.append(loss.numpy())
        centre, cover = np.mean(seen, axis=0)
        print(
            f"step {step + 1}/{steps}  centre {centre:.3f}  cover {cover:.3f}  {time.monotonic() - began:.0f} s",
            flush=True,
        )
        np.savez(out, **{name: weight.numpy() for name, weight in weights.items()})


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("scenes", type=Path)
    parser.add_argument("out", type=Path)
    parser.add_argument("--steps", type=int, required=True)
    parser.add_argument("--rate", type=float, default=0.02)
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--start", type=Path, help="a checkpoint to go on from")
    arguments = parser.parse_args()
    tf.config.threading.set_intra_op_parallelism_threads(1)
    tf.config.threading.set_inter_op_parallelism_threads(PARTS)
    fit(arguments.scenes, arguments.out, arguments.steps, arguments.rate, arguments.seed, arguments.start)
