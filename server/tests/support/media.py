"""Generated photos and videos, and their upload."""

from io import BytesIO
from uuid import uuid4

import ffmpeg
from PIL import Image


def encode_image(image=None, image_format="JPEG", **options):
    buffer = BytesIO()
    (image or Image.new("RGB", (60, 40), "teal")).save(buffer, image_format, **options)
    return buffer.getvalue()


def encode_video(directory, *, duration_sec=1, suffix=".mp4", **options):
    path = directory / f"{uuid4().hex}{suffix}"
    picture = ffmpeg.input(f"testsrc=size=64x48:rate=10:duration={duration_sec}", f="lavfi")
    sound = ffmpeg.input(f"sine=duration={duration_sec}:sample_rate=8000", f="lavfi")
    ffmpeg.output(picture, sound, str(path), pix_fmt="yuv420p", movflags="+faststart", **options).run(quiet=True)
    return path.read_bytes()


def send_upload(rider, content, *, kind="photo", media_id=None):
    return rider.put(f"/api/media/{media_id or uuid4()}?kind={kind}", data={"file": (BytesIO(content), "upload")})


def upload_photo(rider):
    """Upload a small photo and return its id."""
    return send_upload(rider, encode_image()).json["id"]


def list_stored_files(settings):
    return [path for path in settings.media_directory.rglob("*") if path.is_file()]
