"""Sample (photo, reference) training pairs with known geometry."""

from collections.abc import Sequence
from dataclasses import dataclass

import cv2
import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

from augmentation import (
    add_frame,
    add_obstructions,
    add_ornament,
    cut_out_object,
    render_photo,
    render_reference,
    sample_log_uniform,
    stretch_contrast,
)
from networks import DESCRIPTOR_STRIDE, EMBEDDING_INPUT_SIZE
from paintings import Image

Matrix = NDArray[np.float64]

DESCRIPTOR_SOURCE_SIDE = 192
DESCRIPTOR_VIEW_SIZE = 112
EMBEDDING_SOURCE_SIDE = 144
FRAME_BORDER = 48
QUERIES_PER_PAIR = 56
# In pixels. With a small shift, the network would locate a cell by its distance from the padding.
MAX_VIEW_SHIFT = 32
LOOKALIKE_COUNT = 12
LOOKALIKE_GROUP_SIZE = 4


@dataclass(frozen=True)
class DescriptorPair:
    photo: Image
    reference: Image
    # Row-major indices of photo cells that show the painting.
    photo_cells: NDArray[np.int32]
    # Their (x, y) positions in the reference, in cells.
    reference_positions: NDArray[np.float32]


def build_translation(x: float, y: float) -> Matrix:
    return np.array([[1, 0, x], [0, 1, y], [0, 0, 1]], np.float64)


def sample_viewpoint(rng: Generator) -> Matrix:
    """Map centred photo pixels to centred reference pixels.

    The scale range covers the gap between two pyramid levels; the stretch covers a view from
    up to 55 degrees to the side.
    """
    scale = sample_log_uniform(rng, 0.8, 1.25)
    stretch = np.exp(np.clip(rng.normal(0.04, 0.13), -0.2, 0.3))
    angle, shear = rng.normal(0, 0.07), rng.normal(0, (0.05, 0.1))
    viewpoint = np.eye(3)
    viewpoint[:2, :2] = scale * np.array(
        [[stretch, shear[0] - angle], [shear[1] + angle, 1 / stretch]]
    )
    viewpoint[2, :2] = rng.normal(0, 0.0011, 2)
    return viewpoint


def warp_view(image: Image, view_to_image: Matrix, size: int) -> Image:
    """Low-pass `image` by the transform's minification, then sample a `size` x `size` view."""
    sigma_x, sigma_y = 0.45 * np.sqrt(np.maximum((view_to_image[:2, :2] ** 2).sum(1) - 1, 0.1))
    filtered = cv2.GaussianBlur(image, (5, 5), sigmaX=sigma_x, sigmaY=sigma_y)
    flags = cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP
    return cv2.warpPerspective(
        filtered, view_to_image, (size, size), flags=flags, borderMode=cv2.BORDER_REPLICATE
    )


def sample_variant(rng: Generator, painting: Image) -> Image:
    """Mirror, transpose or recolour `painting`, so that the networks cannot memorize it."""
    if rng.random() < 0.5:
        painting = cv2.flip(painting, 1)
    if rng.random() < 0.15:
        painting = cv2.transpose(painting)
    if rng.random() < 0.15:
        painting = cv2.transform(painting, np.eye(3)[rng.permutation(3)])
    return painting


def project_points(homography: Matrix, points: Matrix) -> Matrix:
    return np.asarray(cv2.perspectiveTransform(points[None], homography)[0], np.float64)


def sample_window(rng: Generator, image: Image, min_side: int) -> tuple[slice, slice]:
    """Return the rows and columns of a part of `image`, at least `min_side` long where possible."""
    shape = np.array(image.shape[:2])
    extent = rng.integers(np.minimum(min_side, shape), shape + 1)
    start = rng.integers(0, shape - extent + 1)
    rows, columns = map(slice, start, start + extent)
    return rows, columns


def extend_edges(image: Image, rows: slice, columns: slice) -> Image:
    """Replace all but a window of `image` by its edge pixels, as the app pads a close-up."""
    height, width = image.shape[:2]
    padding = (rows.start, height - rows.stop, columns.start, width - columns.stop)
    return cv2.copyMakeBorder(image[rows, columns], *padding, cv2.BORDER_REPLICATE)


def sample_descriptor_pair(rng: Generator, painting: Image, scene: Image) -> DescriptorPair:
    painting = sample_variant(rng, painting)
    if rng.random() < 0.2:
        painting = painting[sample_window(rng, painting, min_side=64)]
    size, extent = DESCRIPTOR_VIEW_SIZE, np.array(painting.shape[1::-1])
    scale = sample_log_uniform(rng, 0.9, 1.7)
    center = extent / 2 + rng.uniform(-1, 1, 2) * np.maximum(extent - size * scale + 16, 0) / 2
    centering = build_translation(-(size - 1) / 2, -(size - 1) / 2)
    placement = build_translation(*center) @ np.diag([scale, scale, 1])
    reference_to_painting = placement @ centering
    shift = build_translation(*rng.uniform(-MAX_VIEW_SHIFT, MAX_VIEW_SHIFT, 2))
    photo_to_painting = placement @ shift @ sample_viewpoint(rng) @ centering

    is_oval = rng.random() < 0.1
    padding = build_translation(FRAME_BORDER, FRAME_BORDER)
    framed = add_frame(rng, painting, FRAME_BORDER, is_oval)
    if rng.random() < 0.4:
        framed = add_ornament(rng, framed, FRAME_BORDER)
    photo = warp_view(framed, padding @ photo_to_painting, size)
    window = sample_window(rng, photo, min_side=40 if rng.random() < 0.3 else size)
    if is_oval or rng.random() < 0.15:
        framed = add_frame(rng, painting, FRAME_BORDER, is_oval)
        reference = warp_view(framed, padding @ reference_to_painting, size)
    else:
        reference = warp_view(painting, reference_to_painting, size)

    cell_count, cell_center = size // DESCRIPTOR_STRIDE, (DESCRIPTOR_STRIDE - 1) / 2
    axis = np.arange(cell_count) * DESCRIPTOR_STRIDE + cell_center
    on_painting = project_points(
        photo_to_painting, np.stack(np.meshgrid(axis, axis), -1).reshape(-1, 2)
    )
    on_reference = project_points(np.linalg.inv(reference_to_painting), on_painting)
    positions = (on_reference - cell_center) / DESCRIPTOR_STRIDE
    radius = np.linalg.norm(on_painting / extent * 2 - 1, 2 if is_oval else np.inf, axis=1)
    is_visible = (radius < 0.98) & ((positions >= 0) & (positions < cell_count - 1)).all(1)
    is_in_window = np.zeros((size, size), bool)
    is_in_window[window] = True
    is_visible &= is_in_window[np.ix_(axis.astype(int), axis.astype(int))].ravel()
    cells = rng.permutation(np.flatnonzero(is_visible))[:QUERIES_PER_PAIR]
    if rng.random() < 0.2:
        reference = stretch_contrast(rng, reference)
    photo = add_obstructions(rng, photo, scene, frequency=0.4)
    return DescriptorPair(
        photo=extend_edges(render_photo(rng, photo, max_blur_sigma=2.2), *window),
        reference=render_reference(rng, reference),
        photo_cells=cells.astype(np.int32),
        reference_positions=positions[cells].astype(np.float32),
    )


def find_lookalikes(paintings: Sequence[Image]) -> NDArray[np.intp]:
    """Return, for each painting, the indices of those with the most similar tonal layout."""
    layouts = np.stack(
        [
            cv2.resize(image, (8, 8), interpolation=cv2.INTER_AREA).mean(2).ravel()
            for image in paintings
        ]
    )
    layouts -= layouts.mean(1, keepdims=True)
    directions = layouts / (np.linalg.norm(layouts, axis=1, keepdims=True) + 1e-6)
    return np.argsort(-directions @ directions.T, axis=1)[:, :LOOKALIKE_COUNT]


def sample_crop(rng: Generator) -> Matrix:
    """Map the square from -1 to 1 onto a part of itself: the inner canvas, or a detail."""
    is_detail = rng.random() < 0.4
    half_extent = rng.uniform(0.3, 0.8, 2) if is_detail else rng.uniform(0.65, 0.98, 2)
    center = (1 - half_extent) * rng.uniform(-1, 1, 2)
    return build_translation(*center) @ np.diag([*half_extent, 1])


def sample_embedding_pair(
    rng: Generator, painting: Image, scene: Image, crop: Matrix
) -> tuple[Image, Image]:
    """Return a rectified photo, with a residual alignment error, and the reference's same crop."""
    size, (height, width) = EMBEDDING_INPUT_SIZE, painting.shape[:2]
    view_to_unit = build_translation(1 / size - 1, 1 / size - 1) @ np.diag([2 / size, 2 / size, 1])
    unit_to_painting = np.diag([width / 2, height / 2, 1]) @ build_translation(1, 1) @ crop
    error = rng.normal(0, 0.03 * rng.uniform(0.2, 1), (3, 3))
    error[2, 2] = 0
    border = FRAME_BORDER // 2
    exhibited, catalogued = cut_out_object(rng, painting) if rng.random() < 0.05 else [painting] * 2
    framed = add_frame(rng, exhibited, border, is_oval=rng.random() < 0.1)
    unit_to_framed = build_translation(border, border) @ unit_to_painting @ (np.eye(3) + error)
    photo = warp_view(framed, unit_to_framed @ view_to_unit, size)
    reference = warp_view(catalogued, unit_to_painting @ view_to_unit, size)
    if rng.random() < 0.4:
        reference = stretch_contrast(rng, reference)
    photo = add_obstructions(rng, photo, scene, frequency=1)
    # Some catalogue images are gallery photos themselves.
    reference = add_obstructions(rng, reference, scene[::-1], frequency=0.08)
    return render_photo(rng, photo, max_blur_sigma=1.6), render_reference(rng, reference)


def sample_embedding_batch(
    rng: Generator, paintings: Sequence[Image], lookalikes: NDArray[np.intp], pair_count: int
) -> Image:
    """Return `pair_count` photos and then their references.

    Lookalikes share a crop and a variant, which makes them hard negatives for each other.
    """
    pairs: dict[int, tuple[Image, Image]] = {}
    while len(pairs) < pair_count:
        crop, variant_seed = sample_crop(rng), rng.integers(2**32)
        group = rng.permutation(lookalikes[rng.integers(len(paintings))][1:])
        for index in [rng.integers(len(paintings)), *group[: LOOKALIKE_GROUP_SIZE - 1]]:
            variant = sample_variant(np.random.default_rng(variant_seed), paintings[index])
            scene = paintings[int(rng.integers(len(paintings)))]
            pairs[int(index)] = sample_embedding_pair(rng, variant, scene, crop)
    photos, references = zip(*list(pairs.values())[:pair_count], strict=True)
    return np.stack(photos + references)
