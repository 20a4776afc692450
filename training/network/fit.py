"""Trains one of the two networks on a folder of scenes. It keeps its checkpoint there, and goes on from it."""

import argparse
import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from pathlib import Path
from types import ModuleType

import inspector
import numpy as np
import scout
import tensorflow as tf
from layers import Weights, folded, in_training, initial_weights
from lessons import Anywhere, ScoutsLeads
from optimiser import Optimiser
from scenes import Patch, cut_batch, plan_batch, read_scenes

# Parts of a batch run side by side, which uses the cores better than sharing each small operation.
PARTS = 4
PART_SIZE = 12
WARM_UP_STEPS = 100
STEPS_PER_CHECKPOINT = 500
# From here on the running norms are used, as they will be when shipped. Those of one part are noisy.
NORMS_FIXED_FROM = 0.8


def learner(network: ModuleType, weights: Weights, optimiser: Optimiser) -> Callable[..., tuple[tf.Tensor, tf.Tensor]]:
    """One step of training. It returns the losses, and the highest answer near the middle of each patch."""

    def learn(parts: list[Patch], rate: tf.Tensor, norms_fixed: bool) -> tuple[tf.Tensor, tf.Tensor]:
        losses, peaks = [], []
        with tf.GradientTape() as tape:
            for index, part in enumerate(parts):
                pixels, shots = cut_batch(part, network.PATCH, network.SHRINK, transposed=index % 2 == 1)
                convolver = folded if norms_fixed else partial(in_training, track_norms=index == 0)
                raw = network.logits(pixels, convolver(network.LAYERS, weights))
                losses.append(network.losses(raw, shots, part.bullet))
                peaks.append(tf.sigmoid(tf.reduce_max(raw[:, 4:-4, 4:-4, 0], (1, 2))))
            loss = 1000 / PARTS * tf.add_n(losses)
        optimiser.apply(tape.gradient(loss, optimiser.weights), rate)
        return loss, tf.concat(peaks, 0)

    return tf.function(learn)


def fit(name: str, folder: Path, steps: int, peak_rate: float, seed: int) -> None:
    network = {"scout": scout, "inspector": inspector}[name]
    lessons = (Anywhere if network is scout else ScoutsLeads)(read_scenes(folder), folder)
    weights = initial_weights(network.LAYERS, np.random.default_rng(seed))
    optimiser = Optimiser(weights)
    learn = learner(network, weights, optimiser)

    done = tf.Variable(0)
    state = weights | optimiser.state() | {"done": done}
    checkpoint = folder / f"{name}.npz"
    if checkpoint.exists():
        saved = np.load(checkpoint)
        lessons.weights = saved["lessons"]
        for key, variable in state.items():
            variable.assign(saved[key])

    for first in range(int(done), steps, STEPS_PER_CHECKPOINT):
        began, last = time.monotonic(), min(steps, first + STEPS_PER_CHECKPOINT)
        # Seeded afresh, so that a run that was stopped goes on as it would have.
        random = np.random.default_rng([seed, first])
        places = lessons.draw((last - first) * PARTS * PART_SIZE, random)
        results = []
        with ThreadPoolExecutor(1) as planner:
            plan = partial(plan_batch, side=network.PATCH, random=random)
            parts = planner.map(plan, (places[at : at + PART_SIZE] for at in range(0, len(places), PART_SIZE)))
            for step in range(first, last):
                rate = peak_rate * min((step + 1) / WARM_UP_STEPS, 1, (steps - step) / (0.9 * steps))
                batch = [next(parts) for _ in range(PARTS)]
                results.append(learn(batch, tf.constant(rate, tf.float32), step >= NORMS_FIXED_FROM * steps))
        losses, peaks = zip(*results, strict=True)
        lessons.review(np.concatenate(peaks))
        done.assign(last)
        unfinished = checkpoint.with_suffix(".part.npz")
        np.savez(unfinished, lessons=lessons.weights, **{key: variable.numpy() for key, variable in state.items()})
        unfinished.replace(checkpoint)
        seconds = time.monotonic() - began
        print(f"{name}: step {last}/{steps}  losses {np.mean(losses, 0).round(2)}  {seconds:.0f} s", flush=True)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("name", choices=["scout", "inspector"])
    parser.add_argument("folder", type=Path)
    parser.add_argument("--steps", type=int, required=True)
    parser.add_argument("--rate", dest="peak_rate", type=float, default=0.015)
    parser.add_argument("--seed", type=int, default=1)
    tf.config.threading.set_intra_op_parallelism_threads(1)
    tf.config.threading.set_inter_op_parallelism_threads(PARTS)
    fit(**vars(parser.parse_args()))
