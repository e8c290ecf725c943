from collections.abc import Collection
from dataclasses import asdict
from datetime import timedelta
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from gevent import get_hub, monkey
from gevent.lock import BoundedSemaphore
from gevent.util import wrap_errors
from sqlalchemy import delete, select
from werkzeug.datastructures import FileStorage

from gustline.access.media import is_media_attached, is_media_visible
from gustline.accounts.models import User
from gustline.clock import get_now
from gustline.database import get_db, run_after_commit
from gustline.errors import ApiError, ForbiddenError, NotFoundError
from gustline.media.files import (
    ConvertedMedia,
    count_directory_bytes,
    create_media_key,
    delete_directory,
    get_directory,
)
from gustline.media.models import Media
from gustline.media.photos import convert_photo
from gustline.media.quota import check_quota, lock_quota
from gustline.media.schemas import MediaKind
from gustline.media.videos import convert_video
from gustline.realtime.service import publish_event
from gustline.reservations.service import reserve_ids
from gustline.units import BYTES_PER_MEGABYTE

MAX_MEGABYTES_BY_KIND = {"photo": 10, "video": 50}
# Long enough for a parent record that waits on a phone without a connection.
ORPHAN_LIFETIME = timedelta(days=28)

# A PNG at the pixel limit decodes to over 200 MB, however small its file.
_photo_decoding_semaphore = BoundedSemaphore(2)


def store_media(*, owner: User, media_id: UUID, kind: MediaKind, upload: FileStorage) -> Media:
    """Validate and store `upload`. Repeating an id returns the first upload unchanged."""
    key = create_media_key(owner.id)
    try:
        converted = _convert_upload(upload, kind=kind, output_directory=get_directory(key))
        lock_quota(owner.id)
        check_attachable_media(owner=owner, media_ids=[media_id])
        media = get_db().get(Media, media_id) or _add_media(
            Media(id=media_id, owner_id=owner.id, kind=kind, key=key, **asdict(converted))
        )
    except Exception:
        delete_directory(key)
        raise
    if media.key != key:
        delete_directory(key)
    publish_event(user_ids=[owner.id], event_type="media.ready", payload={"mediaId": media_id})
    return media


def get_visible_media(*, viewer: User | None, media_id: UUID) -> Media:
    media = get_db().scalar(select(Media).where(Media.id == media_id, is_media_visible(viewer)))
    if media is None:
        raise NotFoundError("media_unavailable", "That photo or video is not available.")
    return media


def check_attachable_media(*, owner: User, media_ids: Collection[UUID]) -> None:
    """Raise if any of `media_ids` is another user's. An id that has not been uploaded yet is reserved for `owner`."""
    if not reserve_ids(user_id=owner.id, ids=media_ids):
        raise ForbiddenError("media_not_yours", "You can only add your own photos and videos.")


def delete_orphaned_media() -> None:
    statement = delete(Media).where(Media.created_at < get_now() - ORPHAN_LIFETIME, ~is_media_attached())
    for key in get_db().scalars(statement.returning(Media.key)):
        run_after_commit(partial(delete_directory, key))


def create_size_error(kind: MediaKind) -> ApiError:
    return ApiError(f"{kind}_too_large", f"A {kind} can be up to {MAX_MEGABYTES_BY_KIND[kind]} MB.")


def _add_media(media: Media) -> Media:
    media.byte_count = count_directory_bytes(media.key)
    check_quota(owner_id=media.owner_id, added_byte_count=media.byte_count)
    get_db().add(media)
    get_db().flush()
    return media


def _convert_upload(upload: FileStorage, *, kind: MediaKind, output_directory: Path) -> ConvertedMedia:
    with TemporaryDirectory() as temporary_directory:
        source_path = Path(temporary_directory) / "upload"
        upload.save(source_path)
        if source_path.stat().st_size > MAX_MEGABYTES_BY_KIND[kind] * BYTES_PER_MEGABYTE:
            raise create_size_error(kind)
        output_directory.mkdir(parents=True)
        if kind == "video":
            return convert_video(source_path, output_directory)
        if monkey.is_module_patched("threading"):
            return _convert_photo_in_thread(source_path, output_directory)
        return convert_photo(source_path, output_directory)


def _convert_photo_in_thread(source_path: Path, output_directory: Path) -> ConvertedMedia:
    """Under gevent, decoding on the request's greenlet would stall every socket of the process."""
    with _photo_decoding_semaphore:
        # The pool prints a traceback for each exception, so a refusal comes back as a value.
        result: ConvertedMedia | ApiError = get_hub().threadpool.apply(
            wrap_errors((ApiError,), convert_photo), (source_path, output_directory)
        )
    if isinstance(result, ApiError):
        raise result
    return result
