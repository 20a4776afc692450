"""Chooses the places that each network learns from."""

from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import numpy as np
import scout
import tensorflow as tf
from layers import Weights, folded
from scenes import BULLET, SCENE, Place, Scene

LEAD = np.dtype([("scene", np.int32), ("middle", np.float32, 2), ("heat", np.float32), ("crowd", np.int32)])
EDGE = 24
FARTHEST_OFF_CENTRE = 12
LOWEST_DECOY = 0.04
# Most shots under this cannot be seen at all, and would teach the inspector to find holes in plain paper.
LOWEST_SHOT = 0.2
DECOY_SHARE = 0.36
# The weight of a shot that the scout is sure of. Its doubt is added to this.
EASY_SHOT = 0.8
# The weight of a decoy that no longer fools the inspector.
EASY_DECOY = 0.04


class Anywhere:
    """The scout's lessons."""

    def __init__(self, scenes: list[Scene], _folder: Path) -> None:
        self.scenes = scenes
        self.weights = np.ones(len(scenes))

    def draw(self, count: int, random: np.random.Generator) -> list[Place]:
        middles = random.uniform(scout.PATCH / 2, SCENE - scout.PATCH / 2, (count, 2))
        return [Place(self.scenes[random.integers(len(self.scenes))], middle) for middle in middles]

    def review(self, _peaks: np.ndarray) -> None:
        """Every scene stays as likely as any other."""


def find_leads(scenes: list[Scene], scout_weights: Weights) -> np.ndarray:
    """Every shot, and every other place that the scout marks. `crowd` counts the shots that overlap a place."""

    @tf.function(input_signature=[tf.TensorSpec((), tf.string)])
    def sweep(jpeg: tf.Tensor) -> tuple[tf.Tensor, tf.Tensor]:
        rgb = tf.image.resize(tf.io.decode_jpeg(jpeg, 3)[None], [SCENE // scout.SHRINK] * 2, antialias=True)
        heat = tf.sigmoid(scout.logits(rgb / 127.5 - 1, folded(scout.LAYERS, scout_weights)))
        summits = (heat == tf.nn.max_pool2d(heat, 5, 1, "SAME")) & (heat > LOWEST_DECOY)
        return heat[0, ..., 0], tf.where(summits[0, ..., 0])

    def leads_in(number: int) -> np.ndarray:
        shots = scenes[number].shots
        heat, summits = (answer.numpy() for answer in sweep(scenes[number].jpeg))
        points = np.concatenate([shots, (summits[:, ::-1] + 0.5) * scout.CELL])
        crowds = (np.linalg.norm(points[:, None] - shots, axis=-1) <= 0.9 * BULLET).sum(axis=1)
        kept = (np.arange(len(points)) < len(shots)) | (crowds == 0)
        kept &= (abs(points - SCENE / 2) < SCENE / 2 - EDGE).all(axis=1)
        columns, rows = (points[kept] // scout.CELL).astype(int).T
        return np.rec.fromarrays([np.full(len(rows), number), points[kept], heat[rows, columns], crowds[kept]], LEAD)

    with ThreadPoolExecutor(4) as pool:
        return np.concatenate(list(pool.map(leads_in, range(len(scenes)))))


class ScoutsLeads:
    """The inspector's lessons: whatever the scout would send it, shot or not."""

    def __init__(self, scenes: list[Scene], folder: Path) -> None:
        file = folder / "leads.npy"
        if not file.exists():
            np.save(file, find_leads(scenes, dict(np.load(folder / "scout.npz"))))
        self.scenes, self.leads = scenes, np.load(file)
        heat, crowd = self.leads["heat"].astype(float), self.leads["crowd"]
        self.decoy = crowd == 0
        # A look at one shot of a ragged hole shows its neighbours too, so they share their weight.
        as_shot = (heat > LOWEST_SHOT) * (1 + EASY_SHOT - heat) / np.maximum(crowd, 1) ** 0.6
        self.weights = np.where(self.decoy, heat**0.75, as_shot)
        self.drawn = np.empty(0, int)

    def draw(self, count: int, random: np.random.Generator) -> list[Place]:
        decoys, shots = self.weights * self.decoy, self.weights * ~self.decoy
        chances = DECOY_SHARE * decoys / decoys.sum() + (1 - DECOY_SHARE) * shots / shots.sum()
        self.drawn = random.choice(len(chances), count, p=chances)
        leads = self.leads[self.drawn]
        middles = leads["middle"] + random.uniform(-FARTHEST_OFF_CENTRE, FARTHEST_OFF_CENTRE, (count, 2))
        return [Place(self.scenes[number], middle) for number, middle in zip(leads["scene"], middles, strict=True)]

    def review(self, peaks: np.ndarray) -> None:
        """Takes the highest answer at each place last drawn. Decoys then come back as often as they still fool it."""
        decoys = self.decoy[self.drawn]
        self.weights[self.drawn[decoys]] = EASY_DECOY + np.sqrt(peaks[decoys])
