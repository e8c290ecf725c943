"""Re-encodes a photo from its pixels, which drops its metadata."""

import math
import struct
from pathlib import Path

from PIL import ExifTags, Image, ImageOps

from gustline.errors import ApiError
from gustline.media.files import FILE_NAMES_BY_KIND, THUMBNAIL_FILE_NAME, ConvertedMedia

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "GIF"]
MAX_PIXEL_COUNT = 52_000_000
# The decoders of WebP and progressive JPEG hold several full-size buffers.
MAX_BUFFERED_PIXEL_COUNT = 16_000_000
# Decoding and resizing also allocate for each row and column, however few pixels those have.
MAX_SOURCE_EDGE_PX = 65_535
MAX_EDGE_PX = 2_560
THUMBNAIL_EDGE_PX = 720
BAND_HEIGHT_PX = 64
BICUBIC_RADIUS_PX = 2
JPEG_QUALITY = 85


def convert_photo(source_path: Path, output_directory: Path) -> ConvertedMedia:
    try:
        with Image.open(source_path, formats=ACCEPTED_FORMATS) as source:
            _check_dimensions(source)
            color_profile = source.info.get("icc_profile") if source.mode in ("RGB", "RGBA") else None
            size = _fit_size(source.size, max_edge_px=MAX_EDGE_PX)
            # A JPEG then decodes at the smallest scale that still covers `size`.
            source.draft(None, size)
            image = flatten_image(source, size=size)
            _apply_orientation(image, source=source)
    except Image.DecompressionBombError as error:
        raise ApiError("photo_too_many_pixels", "That photo has too many pixels. Choose a smaller one.") from error
    # Pillow's decoders report damaged input with each of these.
    except (EOFError, IndexError, OSError, SyntaxError, ValueError, struct.error) as error:
        raise ApiError("photo_unreadable", "That file is damaged, or is not a JPEG, PNG, WebP or GIF photo.") from error
    image.save(output_directory / FILE_NAMES_BY_KIND["photo"], quality=JPEG_QUALITY, icc_profile=color_profile)
    save_thumbnail(image, output_directory, color_profile=color_profile)
    return ConvertedMedia(width=image.width, height=image.height)


def save_thumbnail(image: Image.Image, output_directory: Path, *, color_profile: bytes | None = None) -> None:
    thumbnail = image.resize(_fit_size(image.size, max_edge_px=THUMBNAIL_EDGE_PX), reducing_gap=2)
    thumbnail.save(output_directory / THUMBNAIL_FILE_NAME, quality=JPEG_QUALITY, icc_profile=color_profile)


def flatten_image(source: Image.Image, *, size: tuple[int, int]) -> Image.Image:
    """Return the pixels of `source` at `size` on white, in a new image with no metadata.

    It works in horizontal bands, since `convert` and `resize` would each make a full-size copy of `source`.
    """
    canvas = Image.new("RGB", size, "white")
    scale = source.height / canvas.height
    for top in range(0, canvas.height, BAND_HEIGHT_PX):
        bottom = min(top + BAND_HEIGHT_PX, canvas.height)
        # The crop includes the rows that the filter reads beyond the band, so the bands join without seams.
        crop_top = max(0, math.floor((top - BICUBIC_RADIUS_PX) * scale))
        crop_bottom = min(source.height, math.ceil((bottom + BICUBIC_RADIUS_PX) * scale))
        band = _convert_to_rgba(source.crop((0, crop_top, source.width, crop_bottom)))
        box = (0, top * scale - crop_top, band.width, min(bottom * scale - crop_top, band.height))
        band = band.resize((canvas.width, bottom - top), Image.Resampling.BICUBIC, box=box)
        canvas.paste(band, (0, top), mask=band)
    return canvas


def _check_dimensions(source: Image.Image) -> None:
    is_buffered = source.format == "WEBP" or source.info.get("progressive")
    max_pixel_count = MAX_BUFFERED_PIXEL_COUNT if is_buffered else MAX_PIXEL_COUNT
    if source.width * source.height > max_pixel_count or max(source.size) > MAX_SOURCE_EDGE_PX:
        raise Image.DecompressionBombError


def _fit_size(size: tuple[int, int], *, max_edge_px: int) -> tuple[int, int]:
    """Unlike `Image.thumbnail`, keep at least one pixel of a very narrow image."""
    scale = min(1, max_edge_px / max(size))
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))


def _convert_to_rgba(image: Image.Image) -> Image.Image:
    # `convert` clips 16-bit greys instead of scaling them.
    return (image.point(lambda value: value / 256) if image.mode == "I;16" else image).convert("RGBA")


def _apply_orientation(image: Image.Image, *, source: Image.Image) -> None:
    # `exif_transpose` on `source` would rewrite all of its tags, and fail on one that a camera has mistyped.
    image.getexif()[ExifTags.Base.Orientation] = source.getexif().get(ExifTags.Base.Orientation, 1)
    ImageOps.exif_transpose(image, in_place=True)
