"""Cuts training patches from the generator's scene files."""

from pathlib import Path
from typing import NamedTuple

import numpy as np

SCENE = 192
PATCH = 96
RECORD = np.dtype([("rgb", np.uint8, (SCENE, SCENE, 3)), ("answers", np.uint8, (SCENE // 2, SCENE // 2, 2))])


class Place(NamedTuple):
    scene: np.void
    top: int
    left: int


def open_shards(folder: Path) -> list[np.ndarray]:
    return [np.asarray(np.memmap(file, RECORD, "r")) for file in sorted(folder.glob("*.scenes"))]


def any_place(shards: list[np.ndarray], random: np.random.Generator) -> Place:
    shard = shards[random.integers(len(shards))]
    top, left = random.integers((SCENE - PATCH) // 2 + 1, size=2)
    return Place(shard[random.integers(len(shard))], top, left)


def cut_patch(place: Place, random: np.random.Generator) -> tuple[np.ndarray, np.ndarray]:
    scene, top, left = place
    rgb = scene["rgb"][2 * top : 2 * top + PATCH, 2 * left : 2 * left + PATCH]
    answers = scene["answers"][top : top + PATCH // 2, left : left + PATCH // 2]
    down, across = random.choice((1, -1), 2)
    axes = (1, 0, 2) if random.random() < 0.5 else (0, 1, 2)
    return rgb[::down, ::across].transpose(axes), answers[::down, ::across].transpose(axes)


def recolouring(random: np.random.Generator) -> np.ndarray:
    """A 3 x 3 colour mix: saturation, white balance, exposure and now and then other hues altogether."""
    saturation = random.uniform(0.4, 1.3)
    mixing = saturation * np.eye(3) + (1 - saturation) / 3
    if random.random() < 0.15:
        mixing = random.permutation(mixing)
    return mixing * np.exp(random.normal(0, 0.03, 3) + random.normal(0, 0.15))


def cut_batch(places: list[Place], random: np.random.Generator) -> tuple[np.ndarray, ...]:
    rgb, answers = zip(*(cut_patch(place, random) for place in places), strict=True)
    return np.stack(rgb), np.stack(answers), np.stack([recolouring(random) for _ in places], dtype=np.float32)
