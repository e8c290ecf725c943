from datetime import timedelta
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, request, send_file, url_for
from werkzeug.datastructures import FileStorage
from werkzeug.exceptions import RequestEntityTooLarge

from gustline.accounts.authentication import allow_anonymous, get_current_login, get_current_user
from gustline.database import get_db
from gustline.errors import ApiError
from gustline.media import service
from gustline.media.files import get_file_path
from gustline.media.models import Media
from gustline.media.schemas import MediaKind, MediaResponse, MediaUploadQuery
from gustline.media.signatures import find_signed_viewer, sign_download
from gustline.rate_limits.service import limit_by_user
from gustline.units import BYTES_PER_MEGABYTE

MULTIPART_OVERHEAD_BYTES = 16 * 1024
CACHE_LIFETIME = timedelta(days=30)

blueprint = APIBlueprint("media", __name__, url_prefix="/api")


@blueprint.put("/media/<uuid:media_id>")
@blueprint.input(MediaUploadQuery, location="query")
@blueprint.output(MediaResponse)
@limit_by_user("300 per hour")
def upload_media(media_id: UUID, query_data: MediaUploadQuery) -> MediaResponse:
    """Store the multipart field `file` under an id that the client has chosen."""
    # A slow upload must not hold the pooled connection that authenticated it.
    get_db().close()
    upload = _read_upload(query_data.kind)
    media = service.store_media(owner=get_current_user(), media_id=media_id, kind=query_data.kind, upload=upload)
    return _describe_media(media)


@blueprint.get("/media/<uuid:media_id>")
@blueprint.output(MediaResponse)
def get_media(media_id: UUID) -> MediaResponse:
    return _describe_media(service.get_visible_media(viewer=get_current_user(), media_id=media_id))


@blueprint.get("/media/<uuid:media_id>/<any(file, thumbnail):variant>")
@blueprint.doc(hide=True)
@allow_anonymous
def download_media(media_id: UUID, variant: str) -> Response:
    viewer = find_signed_viewer(media_id=media_id, signature=request.args.get("signature", ""))
    media = service.get_visible_media(viewer=viewer, media_id=media_id)
    response = send_file(get_file_path(media, is_thumbnail=variant == "thumbnail"))
    # An anonymous URL is the same for everyone, so its cached copy must be authorized again on each use.
    freshness = f"max-age={CACHE_LIFETIME.total_seconds():.0f}" if viewer else "no-cache"
    response.headers.update({"Cache-Control": f"private, {freshness}", "X-Content-Type-Options": "nosniff"})
    return response


def _read_upload(kind: MediaKind) -> FileStorage:
    max_file_bytes = service.MAX_MEGABYTES_BY_KIND[kind] * BYTES_PER_MEGABYTE
    request.max_content_length = max_file_bytes + MULTIPART_OVERHEAD_BYTES
    try:
        upload = request.files.get("file")
    except RequestEntityTooLarge as error:
        raise service.create_size_error(kind) from error
    if upload is None:
        raise ApiError("invalid_input", "No file arrived. Try again.", fields={"file": "Field required"})
    return upload


def _describe_media(media: Media) -> MediaResponse:
    signature = sign_download(media_id=media.id, login=get_current_login())
    return MediaResponse(
        id=media.id,
        kind=media.kind,
        width=media.width,
        height=media.height,
        duration_sec=media.duration_sec,
        file_path=url_for(".download_media", media_id=media.id, variant="file", signature=signature),
        thumbnail_path=url_for(".download_media", media_id=media.id, variant="thumbnail", signature=signature),
    )
