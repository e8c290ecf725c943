"""The layout of the media directory: `<owner id>/<key>/<file name>`."""

import shutil
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID, uuid4

from gustline.media.models import Media
from gustline.settings import get_settings

FILE_NAMES_BY_KIND = {"photo": "photo.jpg", "video": "video.mp4"}
THUMBNAIL_FILE_NAME = "thumbnail.jpg"


@dataclass(frozen=True)
class ConvertedMedia:
    width: int
    height: int
    duration_sec: float | None = None


def create_media_key(owner_id: UUID) -> str:
    """Return a new key for each attempt, so that two uploads of one id never write the same file."""
    return f"{owner_id}/{uuid4().hex}"


def get_directory(key: str) -> Path:
    return get_settings().media_directory.resolve() / key


def get_file_path(media: Media, *, is_thumbnail: bool) -> Path:
    return get_directory(media.key) / (THUMBNAIL_FILE_NAME if is_thumbnail else FILE_NAMES_BY_KIND[media.kind])


def count_directory_bytes(key: str) -> int:
    return sum(path.stat().st_size for path in get_directory(key).iterdir())


def delete_directory(key: str) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(get_directory(key))


def delete_user_files(*, user_id: UUID) -> None:
    """Delete every file that the user has uploaded. Safe to repeat; the rows go with the user's row."""
    delete_directory(str(user_id))
