"""Load the catalogue images that both networks and the vocabulary are trained on."""

from collections.abc import Sequence
from pathlib import Path
from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

# Height x width x RGB: uint8 from 0 to 255, or float32 from 0 to 1.
Image = NDArray[Any]

IMAGE_SUFFIXES = {".jpeg", ".jpg", ".png", ".webp"}


def resize_to_area(image: Image, side: float) -> Image:
    """Keep the aspect ratio and scale `image` to about `side` x `side` pixels."""
    scale = side / np.sqrt(image.shape[0] * image.shape[1])
    return cv2.resize(image, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)


def load_paintings(image_directories: Sequence[Path], side: float) -> list[Image]:
    paths = sorted(
        path
        for directory in image_directories
        for path in directory.iterdir()
        if path.suffix.lower() in IMAGE_SUFFIXES
    )
    if not paths:
        raise ValueError(f"image_directories {list(map(str, image_directories))} contain no images")
    return [resize_to_area(read_image(path), side) for path in paths]


def read_image(path: Path) -> Image:
    image = cv2.imread(str(path), cv2.IMREAD_COLOR)
    if image is None:
        raise ValueError(f"path {path} is not a decodable image")
    return cv2.cvtColor(image, cv2.COLOR_BGR2RGB)
