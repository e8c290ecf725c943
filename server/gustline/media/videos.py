"""Copies a video's picture and sound into a new MP4, which drops its metadata and data tracks."""

import subprocess
from io import BytesIO
from pathlib import Path
from typing import Any

import ffmpeg
from PIL import Image, UnidentifiedImageError

from gustline.errors import ApiError, ServerBusyError
from gustline.media.files import FILE_NAMES_BY_KIND, ConvertedMedia
from gustline.media.photos import save_thumbnail

MAX_DURATION_SEC = 60
MAX_FRAME_PIXEL_COUNT = 4_096 * 2_304
FFMPEG_TIMEOUT_SEC = 30
# iOS plays HEVC only under the tag hvc1.
TAGS_BY_ACCEPTED_CODEC = {"h264": "avc1", "hevc": "hvc1"}
# Without a named demuxer, ffmpeg would follow a playlist that is disguised as a video.
MP4_AND_MOV_DEMUXER = "mov"


def convert_video(source_path: Path, output_directory: Path) -> ConvertedMedia:
    output_path = output_directory / FILE_NAMES_BY_KIND["video"]
    try:
        _copy_streams(source_path, output_path, codec_tag=_check_video_stream(source_path))
        # The copy's duration comes from its packets, whereas the upload's header can claim any value.
        duration_sec = float(_probe_file(output_path)["format"].get("duration", 0))
        if round(duration_sec) > MAX_DURATION_SEC:
            raise ApiError("video_too_long", "Videos can be up to 60 seconds long.")
        frame = _read_first_frame(output_path)
    except (ffmpeg.Error, subprocess.CalledProcessError, UnidentifiedImageError) as error:
        raise _create_unreadable_error() from error
    except subprocess.TimeoutExpired as error:
        raise ServerBusyError("server_busy", "The server is busy. Try again in a moment.") from error
    save_thumbnail(frame, output_directory)
    return ConvertedMedia(width=frame.width, height=frame.height, duration_sec=duration_sec)


def _check_video_stream(path: Path) -> str:
    """Return the MP4 tag of the first video stream, or raise if the stream is not acceptable."""
    stream: dict[str, Any] = next(iter(_probe_file(path)["streams"]), {})
    if stream.get("codec_name") not in TAGS_BY_ACCEPTED_CODEC:
        raise _create_unreadable_error()
    if stream["width"] * stream["height"] > MAX_FRAME_PIXEL_COUNT:
        raise ApiError("video_too_many_pixels", "Videos can be up to 4K.")
    return TAGS_BY_ACCEPTED_CODEC[stream["codec_name"]]


def _probe_file(path: Path) -> Any:
    return ffmpeg.probe(str(path), f=MP4_AND_MOV_DEMUXER, select_streams="v:0")


def _copy_streams(source_path: Path, output_path: Path, *, codec_tag: str) -> None:
    # Reading stops just past the limit, so that the sound of a long video is not encoded before it is refused.
    source = ffmpeg.input(str(source_path), f=MP4_AND_MOV_DEMUXER, t=MAX_DURATION_SEC + 2)
    options = {"vcodec": "copy", "tag:v": codec_tag, "acodec": "aac", "map_metadata": -1, "map_chapters": -1}
    _run_ffmpeg(ffmpeg.output(source["v:0"], source["a:0?"], str(output_path), movflags="+faststart", **options))


def _read_first_frame(path: Path) -> Image.Image:
    """Return the frame as it is displayed, with the video's rotation applied."""
    output = ffmpeg.input(str(path)).output("pipe:", vframes=1, f="image2", vcodec="bmp", pix_fmt="bgr24")
    return Image.open(BytesIO(_run_ffmpeg(output)))


def _run_ffmpeg(output: Any) -> bytes:
    arguments = output.global_args("-xerror", "-nostdin").compile()
    return subprocess.run(arguments, capture_output=True, check=True, timeout=FFMPEG_TIMEOUT_SEC).stdout


def _create_unreadable_error() -> ApiError:
    return ApiError("video_unreadable", "That file is damaged, or is not an MP4 or MOV video in H.264 or HEVC.")
