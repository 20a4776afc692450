"""Reads the generator's scenes, and cuts patches from them."""

import json
from pathlib import Path
from typing import NamedTuple

import numpy as np
import tensorflow as tf

# Lengths are in pixels of a scene this wide, whatever the size of its file.
SCENE = 288
BULLET = 24
# Sampling nearer to a scene's edge than this would reach past it.
EDGE = 2
MOST_SHOTS = 40
NOWHERE = -1000


class Scene(NamedTuple):
    jpeg: bytes
    file_side: int
    bullet: float
    shots: np.ndarray


class Place(NamedTuple):
    scene: Scene
    middle: np.ndarray


class Patch(NamedTuple):
    """How to cut one patch, and what is in it. A batch has the same fields, stacked."""

    jpeg: np.ndarray
    window: np.ndarray
    box: np.ndarray
    colours: np.ndarray
    shots: np.ndarray
    bullet: np.ndarray


def read_scenes(folder: Path) -> list[Scene]:
    scenes = []
    for index in sorted(folder.glob("*.json")):
        with index.with_suffix(".jpegs").open("rb") as jpegs:
            for scene in json.loads(index.read_text()):
                shots = np.array([(shot["x"], shot["y"]) for shot in scene["shots"]]).reshape(-1, 2)
                scenes.append(Scene(jpegs.read(scene["bytes"]), scene["sidePx"], scene["bulletPx"], shots))
    return scenes


def recolouring(random: np.random.Generator) -> np.ndarray:
    """A 3 x 3 colour mix: saturation, white balance, exposure and now and then other hues altogether."""
    saturation = random.uniform(0.4, 1.3)
    mixing = saturation * np.eye(3) + (1 - saturation) / 3
    if random.random() < 0.15:
        mixing = random.permutation(mixing)
    return (mixing * np.exp(random.normal(0, 0.03, 3) + random.normal(0, 0.15))).astype(np.float32)


def plan_patch(place: Place, side: int, random: np.random.Generator) -> Patch:
    """A patch around the place, kept inside its scene and mirrored at random."""
    scene, middle = place
    corner = np.clip(middle - side / 2, EDGE, SCENE - EDGE - side)
    ends = (corner + [[0.5], [side - 0.5]]) * (scene.file_side / SCENE) - 0.5
    first, last = np.floor(ends[0]), np.ceil(ends[1])
    mirrored = random.random(2) < 0.5
    box = (np.where(mirrored, ends[::-1], ends) - first) / (last - first)
    near = scene.shots - corner - side / 2
    near = near[(abs(near) < side / 2 + BULLET / 2).all(axis=1)][:MOST_SHOTS]
    shots = np.full((MOST_SHOTS, 2), NOWHERE, np.float32)
    shots[: len(near)] = np.where(mirrored, -near, near) + side / 2
    return Patch(
        np.array(scene.jpeg, object),
        np.array([first[::-1], (last - first + 1)[::-1]], np.int32).ravel(),
        box[:, ::-1].astype(np.float32).ravel(),
        recolouring(random),
        shots,
        np.array(scene.bullet, np.float32),
    )


def plan_batch(places: list[Place], side: int, random: np.random.Generator) -> Patch:
    return Patch(*map(np.stack, zip(*(plan_patch(place, side, random) for place in places), strict=True)))


def cut_batch(batch: Patch, side: int, shrink: int, transposed: bool) -> tuple[tf.Tensor, tf.Tensor]:
    """Returns pixels from -1 to 1, and the shots. Like the app, it samples linearly from the decoded file."""
    patches = []
    for jpeg, window, box in zip(*map(tf.unstack, (batch.jpeg, batch.window, batch.box)), strict=True):
        decoded = tf.io.decode_and_crop_jpeg(jpeg, window, channels=3, dct_method="INTEGER_ACCURATE")
        patch = tf.image.crop_and_resize(decoded[None], box[None], [0], (side, side))
        patches.append(tf.image.resize(patch, [side // shrink] * 2) if shrink > 1 else patch)
    rgb, shots = tf.concat(patches, 0), batch.shots
    if transposed:
        rgb, shots = tf.transpose(rgb, (0, 2, 1, 3)), shots[..., ::-1]
    recoloured = tf.reshape(tf.reshape(rgb, (len(rgb), -1, 3)) @ (batch.colours / 127.5), rgb.shape)
    return tf.minimum(recoloured - 1, 1), shots
