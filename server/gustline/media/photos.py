"""Re-encodes a photo from its pixels, which drops its metadata."""

import struct
from pathlib import Path

from PIL import ExifTags, Image, ImageOps

from gustline.errors import ApiError
from gustline.media.files import FILE_NAMES_BY_KIND, THUMBNAIL_FILE_NAME, ConvertedMedia

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "GIF"]
MAX_PIXEL_COUNT = 52_000_000
MAX_EDGE_PX = 2_560
THUMBNAIL_EDGE_PX = 720
JPEG_QUALITY = 85


def convert_photo(source_path: Path, output_directory: Path) -> ConvertedMedia:
    try:
        with Image.open(source_path, formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            color_profile = source.info.get("icc_profile") if source.mode in ("RGB", "RGBA") else None
            image = _flatten_image(source)
    except Image.DecompressionBombError as error:
        raise ApiError("photo_too_many_pixels", "That photo is over 52 megapixels. Choose a smaller one.") from error
    # Pillow's decoders report damaged input with each of these.
    except (IndexError, OSError, SyntaxError, ValueError, struct.error) as error:
        raise ApiError("photo_unreadable", "That file is damaged, or is not a JPEG, PNG, WebP or GIF photo.") from error
    image.save(output_directory / FILE_NAMES_BY_KIND["photo"], quality=JPEG_QUALITY, icc_profile=color_profile)
    save_thumbnail(image, output_directory, color_profile=color_profile)
    return ConvertedMedia(width=image.width, height=image.height)


def save_thumbnail(image: Image.Image, output_directory: Path, *, color_profile: bytes | None = None) -> None:
    thumbnail = _downscale_image(image, max_edge_px=THUMBNAIL_EDGE_PX)
    thumbnail.save(output_directory / THUMBNAIL_FILE_NAME, quality=JPEG_QUALITY, icc_profile=color_profile)


def _downscale_image(image: Image.Image, *, max_edge_px: int) -> Image.Image:
    """Unlike `Image.thumbnail`, keep at least one pixel of a very narrow image."""
    scale = min(1, max_edge_px / max(image.size))
    return image.resize((max(1, round(image.width * scale)), max(1, round(image.height * scale))), reducing_gap=2)


def _flatten_image(source: Image.Image) -> Image.Image:
    """Return the upright, downscaled pixels of `source` on white, in a new image with no metadata."""
    source.draft(None, (MAX_EDGE_PX, MAX_EDGE_PX))
    # `convert` clips 16-bit greys instead of scaling them.
    pixels = (source.point(lambda value: value / 256) if source.mode == "I;16" else source).convert("RGBA")
    pixels = _downscale_image(pixels, max_edge_px=MAX_EDGE_PX)
    canvas = Image.new("RGB", pixels.size, "white")
    canvas.paste(pixels, mask=pixels)
    # `exif_transpose` on `source` would rewrite all of its tags, and fail on one that a camera has mistyped.
    canvas.getexif()[ExifTags.Base.Orientation] = source.getexif().get(ExifTags.Base.Orientation, 1)
    return ImageOps.exif_transpose(canvas)
