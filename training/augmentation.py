"""Simulate what a gallery and a phone camera do to a painting: frame, light, glass and optics."""

import cv2
import numpy as np
from numpy.random import Generator

from paintings import Image

GOLD = np.array([205, 160, 75])
NOISE = np.random.default_rng(0).standard_normal((512, 512, 3), dtype=np.float32)


def sample_log_uniform(rng: Generator, low: float, high: float) -> float:
    return float(np.exp(rng.uniform(np.log(low), np.log(high))))


def sample_neutral_color(rng: Generator) -> list[float]:
    return [float(value) for value in rng.uniform(20, 245) * rng.uniform(0.8, 1.05, 3)]


def add_frame(rng: Generator, painting: Image, border: int, is_oval: bool) -> Image:
    """Pad `painting` by `border` pixels of moulding and wall; an oval frame hides the corners."""
    height, width = painting.shape[:2]
    wall = sample_neutral_color(rng)
    framed = cv2.copyMakeBorder(
        painting, border, border, border, border, cv2.BORDER_CONSTANT, value=wall
    )
    center = (border + width // 2, border + height // 2)
    if is_oval:
        axes = (width // 2 + border // 2, height // 2 + border // 2)
        cv2.ellipse(framed, center, axes, 0, 0, 360, wall, border)
    base_color = GOLD if rng.random() < 0.6 else np.array(sample_neutral_color(rng))
    offset = 0
    for thickness in rng.integers(2, 9, rng.integers(0, 7)).tolist():
        color = (base_color * rng.uniform(0.25, 1.2)).tolist()
        offset += thickness // 2
        if is_oval:
            axes = (width // 2 + offset, height // 2 + offset)
            cv2.ellipse(framed, center, axes, 0, 0, 360, color, thickness)
        else:
            corner = (border + width + offset, border + height + offset)
            cv2.rectangle(framed, (border - offset, border - offset), corner, color, thickness)
        offset += thickness // 2
    return framed


def add_ornament(rng: Generator, framed: Image, border: int) -> Image:
    """Texture the `border` pixels around a framed painting, as carving or a patterned wall does."""
    height, width = framed.shape[:2]
    grain = int(rng.integers(2, 9))
    relief = rng.normal(128, rng.uniform(10, 45), (height // grain, width // grain)).clip(0, 255)
    shading = cv2.cvtColor(cv2.resize(relief.astype(np.uint8), (width, height)), cv2.COLOR_GRAY2RGB)
    shading[border:-border, border:-border] = 128
    return cv2.multiply(framed, shading, scale=1 / 128)


def sample_smooth_field(rng: Generator, low: float, high: float, size: int) -> Image:
    knots: Image = rng.uniform(low, high, (3, 3, 1)) * rng.uniform(0.97, 1.03, (3, 3, 3))
    return cv2.resize(knots.astype(np.float32), (size, size))


def sample_glare(rng: Generator, size: int) -> Image:
    """Return the opacity of one lamp's highlight."""
    axis = np.linspace(-1, 1, size, dtype=np.float32)
    radius = sample_log_uniform(rng, 0.06, 0.9)
    rows, columns = (
        np.exp(-(((axis - rng.uniform(-1, 1)) / (radius * rng.uniform(0.6, 1.6))) ** 2))
        for _ in range(2)
    )
    opacity = np.minimum(np.outer(rows, columns) * rng.uniform(0.2, 1.2), 1)
    return cv2.cvtColor(opacity, cv2.COLOR_GRAY2RGB)


def add_veiling_glare(rng: Generator, view: Image) -> Image:
    """Wash out much of a uint8 `view`, as a spotlight on varnish does."""
    opacity = np.maximum(sample_glare(rng, len(view)), sample_glare(rng, len(view)))
    veil = np.minimum(opacity + rng.uniform(0, 0.35), 0.85)
    return np.asarray(view + (rng.uniform(130, 240) - view) * veil, np.uint8)


def add_bright_reflection(rng: Generator, view: Image) -> Image:
    """Mirror a sunlit window or a dark visitor in the glass in front of a uint8 `view`."""
    size = len(view)
    extent = (size * rng.uniform((0.12, 0.2), (0.4, 0.7))).astype(int)
    start = rng.integers(-extent // 3, size - extent // 2)
    (left, top), (right, bottom) = start.tolist(), (start + extent).tolist()
    light = np.zeros_like(view)
    color = (rng.uniform(40, 200) * rng.uniform((0.3, 0.6, 0.6), 1)).tolist()
    if rng.random() < 0.25:
        light[:] = np.array(color) * 0.3
        axes = ((right - left) // 3, bottom - top)
        cv2.ellipse(light, ((left + right) // 2, bottom), axes, 0, 0, 360, (0, 0, 0), -1)
    else:
        cv2.rectangle(light, (left, top), (right, bottom), color, -1)
        for x in rng.integers(left, right, rng.integers(0, 4)).tolist():
            cv2.line(light, (x, top), (x, bottom), (0, 0, 0), int(rng.integers(1, 3)))
        for y in rng.integers(top, bottom, rng.integers(0, 3)).tolist():
            cv2.line(light, (left, y), (right, y), (0, 0, 0), int(rng.integers(1, 3)))
    blurred = cv2.GaussianBlur(light, (5, 5), rng.uniform(0.4, 1.2))
    return cv2.addWeighted(view, rng.uniform(0.35, 0.9), blurred, 1, rng.uniform(0, 40))


def add_scene_reflection(rng: Generator, view: Image, scene: Image) -> Image:
    """Mirror `scene`, such as the opposite wall, in the glass in front of a uint8 `view`."""
    reflection = cv2.GaussianBlur(cv2.resize(scene, view.shape[1::-1]), (5, 5), rng.uniform(0.4, 2))
    return cv2.addWeighted(view, rng.uniform(0.6, 1), reflection, rng.uniform(0.08, 0.4), 0)


def add_visitor(rng: Generator, view: Image) -> Image:
    """Hide the lower part of a uint8 `view` behind a head and shoulders."""
    size = len(view)
    radius = int(size * rng.uniform(0.07, 0.16))
    x, y = int(rng.integers(size)), int(size * rng.uniform(0.55, 1))
    hair, clothes = rng.uniform(10, 200, (2, 1)) * rng.uniform(0.6, 1.2, (2, 3))
    occluded = cv2.circle(view.copy(), (x, y), radius, hair.tolist(), -1)
    axes = (2 * radius, 3 * radius)
    return cv2.ellipse(occluded, (x, y + 4 * radius), axes, 0, 0, 360, clothes.tolist(), -1)


def add_motion_blur(rng: Generator, view: Image) -> Image:
    """Smear `view` along a line of up to a ninth of its side."""
    radius = int(rng.integers(1, len(view) // 18 + 1))
    angle = rng.uniform(0, np.pi)
    x, y = round(radius * np.cos(angle)), round(radius * np.sin(angle))
    kernel = np.zeros((2 * radius + 1, 2 * radius + 1), np.float32)
    cv2.line(kernel, (radius - x, radius - y), (radius + x, radius + y), (1,))
    return cv2.filter2D(view, -1, kernel / kernel.sum())


def add_obstructions(rng: Generator, view: Image, scene: Image, frequency: float) -> Image:
    """Apply each effect that hides part of a uint8 `view`; `frequency` scales their chances."""
    if rng.random() < 0.25 * frequency:
        view = add_veiling_glare(rng, view)
    if rng.random() < 0.3 * frequency:
        view = add_bright_reflection(rng, view)
    if rng.random() < 0.2 * frequency:
        view = add_scene_reflection(rng, view, scene)
    if rng.random() < 0.08 * frequency:
        view = add_visitor(rng, view)
    if rng.random() < 0.15 * frequency:
        view = add_motion_blur(rng, view)
    return view


def cut_out_object(rng: Generator, painting: Image) -> tuple[Image, Image]:
    """Cut an irregular object from `painting`; return it on a wall and on a studio background."""
    extent = np.array(painting.shape[1::-1])
    angles = np.linspace(0, 2 * np.pi, rng.integers(5, 14), endpoint=False) + rng.random()
    offsets = np.stack([np.cos(angles), np.sin(angles)], 1) * rng.uniform(
        0.5, 1.2, (len(angles), 1)
    )
    outline = ((offsets + 1) * extent / 2).astype(np.int32)
    mask = cv2.fillPoly(np.zeros_like(painting), [outline], (1, 1, 1))
    wall, studio = np.array([sample_neutral_color(rng), [rng.uniform(170, 255)] * 3]).clip(0, 255)
    return (
        np.where(mask, painting, wall.astype(np.uint8)),
        np.where(mask, painting, studio.astype(np.uint8)),
    )


def stretch_contrast(rng: Generator, view: Image) -> Image:
    """Clip the shadows and highlights of each channel, as a retouched reproduction does."""
    low, high = np.percentile(view[::4, ::4], (rng.uniform(0, 15), rng.uniform(92, 100)), (0, 1))
    gain = 255 / np.maximum(high - low, 64)
    return cv2.transform(view, np.column_stack([np.diag(gain), -low * gain]))


def sample_reflection(rng: Generator, size: int) -> Image:
    """Return the light that protective glass adds: windows, doors and the visitor's silhouette."""
    reflection = np.full((size, size, 3), rng.uniform(0, 0.5), np.float32)
    for _ in range(rng.integers(1, 5)):
        x, y = rng.integers(0, size, 2).tolist()
        width, height = rng.integers(2, size // 3), rng.integers(size // 8, size // 2)
        color = (rng.uniform(0, 1) * rng.uniform(0.7, 1, 3)).tolist()
        if rng.random() < 0.6:
            cv2.rectangle(reflection, (x, y), (x + int(width), y + int(height)), color, -1)
        else:
            cv2.ellipse(reflection, (x, y), (int(width), int(height)), 0, 0, 360, color, -1)
    return cv2.GaussianBlur(reflection, (7, 7), rng.uniform(0.5, 2.5))


def apply_color_response(rng: Generator, image: Image, strength: float) -> Image:
    """Vary the tone curve, white balance and saturation of a uint8 `image`; return float32."""
    levels = np.linspace(0, 1, 256)[:, None]
    gamma = np.exp(strength * (rng.uniform(-0.6, 0.7) + rng.uniform(-0.15, 0.15, 3)))
    curve = levels**gamma
    curve += strength * rng.uniform(-0.5, 0.8) * (curve * curve * (3 - 2 * curve) - curve)
    curve *= np.exp(strength * rng.uniform(-0.2, 0.15, 3))
    toned = cv2.LUT(image, curve.astype(np.float32)[None])
    saturation = 1 + strength * rng.uniform(-0.8, 0.6)
    mixing = saturation * np.eye(3) + (1 - saturation) / 3 + strength * rng.normal(0, 0.04, (3, 3))
    return cv2.transform(toned, mixing)


def apply_lighting(rng: Generator, image: Image) -> Image:
    size = len(image)
    image = image * sample_smooth_field(rng, 0.6, 1.25, size)
    if rng.random() < 0.55:
        haze = rng.uniform(0, 0.75) * rng.random()
        image = image * (1 - haze) + sample_smooth_field(rng, 0.55 * haze, 0.85 * haze, size)
    if rng.random() < 0.3:
        image = image + sample_reflection(rng, size) * rng.uniform(0.04, 0.35)
    if rng.random() < 0.4:
        image = image + (1 - image) * sample_glare(rng, size)
    if rng.random() < 0.08:
        center = (int(rng.integers(size)), int(rng.integers(size * 3 // 4, size * 5 // 4)))
        axes = (int(rng.integers(size // 12, size // 5)), int(rng.integers(size // 6, size // 3)))
        cv2.ellipse(image, center, axes, 0, 0, 360, rng.uniform(0, 0.5, 3).tolist(), -1)
    exposure = sample_log_uniform(rng, 0.5, 1.6) * rng.uniform(0.8, 1.15, 3)
    return cv2.transform(image, np.diag(exposure))


def apply_optics(rng: Generator, image: Image, max_blur_sigma: float) -> Image:
    """Blur unevenly by axis, as defocus and hand shake do, or sharpen; then add sensor noise."""
    size = len(image)
    sigma_x, sigma_y = 0.3 + max_blur_sigma * rng.random() * rng.random(2)
    blurred = cv2.GaussianBlur(image, (9, 9), sigmaX=sigma_x, sigmaY=sigma_y)
    image = cv2.addWeighted(image, 1.5, blurred, -0.5, 0) if rng.random() < 0.15 else blurred
    row, column = rng.integers(0, len(NOISE) - size, 2)
    noise = NOISE[row : row + size, column : column + size]
    return cv2.addWeighted(image, 1, noise, sample_log_uniform(rng, 0.001, 0.015), 0)


def render_photo(rng: Generator, view: Image, max_blur_sigma: float) -> Image:
    """Turn a square uint8 `view` into a float32 gallery photo."""
    lit = apply_lighting(rng, apply_color_response(rng, view, strength=1))
    return np.clip(apply_optics(rng, lit, max_blur_sigma), 0, 1)


def render_reference(rng: Generator, view: Image) -> Image:
    """Turn a square uint8 `view` into a float32 catalogue reproduction."""
    toned = apply_color_response(rng, view, strength=0.35)
    return np.clip(apply_optics(rng, toned, max_blur_sigma=0.5), 0, 1)
