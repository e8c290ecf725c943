import json
import subprocess
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image, ImageChops

from gustline.errors import ApiError
from gustline.media.photos import convert_photo, flatten_image
from tests.support.media import encode_image, encode_video, list_stored_files, send_upload
from tests.support.riders import create_rider

MEGABYTE = 1024 * 1024


def download_image(client, path):
    return Image.open(BytesIO(client.get(path).data))


def probe_video(content):
    command = ["ffprobe", "-of", "json", "-show_format", "-show_streams", "-"]
    return json.loads(subprocess.run(command, input=content, capture_output=True, check=True).stdout)


def rotate_video_header(content):
    """Replace the first track's identity matrix with a quarter turn, as a phone held upright writes it."""
    matrix_offset = content.index(b"tkhd") + 44
    quarter_turn = b"".join(value.to_bytes(4, signed=True) for value in (0, 1 << 16, 0, -1 << 16, 0))
    return content[:matrix_offset] + quarter_turn + content[matrix_offset + len(quarter_turn) :]


@pytest.mark.parametrize(
    ("mode", "color", "image_format"),
    [
        ("RGB", (128, 128, 128), "JPEG"),
        ("CMYK", (127, 127, 127, 0), "JPEG"),
        ("L", 128, "GIF"),
        ("I;16", 32_768, "PNG"),
        ("RGBA", (0, 0, 0, 127), "PNG"),
        ("RGB", (128, 128, 128), "WEBP"),
    ],
)
def test_mid_grey_photo_stays_mid_grey_in_each_format(rider, client, mode, color, image_format):
    media = send_upload(rider, encode_image(Image.new(mode, (60, 40), color), image_format)).json
    assert download_image(client, media["filePath"]).getpixel((5, 5)) == pytest.approx((128, 128, 128), abs=3)


def test_photo_orientation_is_applied(rider, client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    media = send_upload(rider, encode_image(exif=exif)).json
    assert download_image(client, media["filePath"]).size == (media["width"], media["height"]) == (40, 60)


def test_photo_with_a_mistyped_exif_tag_is_still_turned_upright(rider):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Camera"})
    # Renumber the text tag Make (0x010F) as XResolution (0x011A), which must be a rational.
    content = encode_image(exif=exif).replace(b"\x01\x0f\x00\x02", b"\x01\x1a\x00\x02", 1)
    assert send_upload(rider, content).json["width"] == 40


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF"])
def test_photo_with_any_header_byte_zeroed_is_converted_or_refused(tmp_path, image_format):
    content, codes = encode_image(image_format=image_format), set()
    for offset in range(min(len(content), 200)):
        (tmp_path / "upload").write_bytes(content[:offset] + b"\0" + content[offset + 1 :])
        try:
            convert_photo(tmp_path / "upload", tmp_path)
        except ApiError as error:
            codes.add(error.code)
    assert codes == {"photo_unreadable"}


@pytest.mark.parametrize("variant", ["filePath", "thumbnailPath"])
def test_photo_metadata_is_removed(rider, client, variant):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSAreaInformation: "home address"}
    media = send_upload(rider, encode_image(exif=exif, comment="home address", xmp=b"home address")).json
    assert b"home address" not in client.get(media[variant]).data


def test_thumbnail_is_downscaled(rider, client):
    media = send_upload(rider, encode_image(Image.new("RGB", (1440, 720)))).json
    assert download_image(client, media["thumbnailPath"]).size == (720, 360)


def test_downscaled_photo_has_no_seams_between_its_bands():
    source = Image.effect_noise((40, 7001), 80).convert("RGB")

    difference = ImageChops.difference(flatten_image(source, size=(15, 2560)), source.resize((15, 2560)))

    assert max(maximum for _, maximum in difference.getextrema()) <= 1


def test_transparent_palette_entry_becomes_white(rider, client):
    media = send_upload(rider, encode_image(Image.new("P", (60, 400)), "PNG", transparency=0)).json
    assert download_image(client, media["filePath"]).getpixel((5, 395)) == (255, 255, 255)


def test_very_narrow_photo_keeps_one_pixel(rider, client):
    media = send_upload(rider, encode_image(Image.new("RGB", (2, 20_000)), "PNG")).json
    assert download_image(client, media["thumbnailPath"]).size == (1, 720)


def test_repeated_upload_keeps_the_first_files_only(rider, settings):
    first = send_upload(rider, encode_image()).json
    second = send_upload(rider, encode_image(Image.new("RGB", (10, 10))), media_id=first["id"]).json
    assert second == first
    assert len(list_stored_files(settings)) == 2


def test_another_riders_id_cannot_be_reused(app, rider):
    media_id = send_upload(rider, encode_image()).json["id"]
    assert send_upload(create_rider(app), encode_image(), media_id=media_id).json["code"] == "media_not_yours"


@pytest.mark.parametrize(
    ("kind", "create_content", "expected_code"),
    [
        ("photo", lambda _: b"", "photo_unreadable"),
        ("photo", lambda _: b"<svg xmlns='http://www.w3.org/2000/svg'/>", "photo_unreadable"),
        ("photo", lambda _: encode_image(Image.effect_noise((200, 200), 50))[:3000], "photo_unreadable"),
        ("photo", encode_video, "photo_unreadable"),
        ("photo", lambda _: encode_image(Image.new("1", (8000, 8000)), "PNG"), "photo_too_many_pixels"),
        ("photo", lambda _: encode_image(Image.new("1", (1, 65_536)), "PNG"), "photo_too_many_pixels"),
        ("photo", lambda _: encode_image(Image.new("L", (4001, 4000)), progressive=True), "photo_too_many_pixels"),
        ("photo", lambda _: encode_image(Image.new("L", (4001, 4000)), "WEBP", method=0), "photo_too_many_pixels"),
        ("photo", lambda _: encode_image().ljust(10 * MEGABYTE + 1), "photo_too_large"),
        ("photo", lambda _: bytes(11 * MEGABYTE), "photo_too_large"),
        ("video", lambda _: encode_image(), "video_unreadable"),
        ("video", lambda _: b"#EXTM3U\n#EXTINF:1,\nsegment.ts\n", "video_unreadable"),
        ("video", lambda directory: encode_video(directory, duration_sec=5)[:-3000], "video_unreadable"),
        ("video", lambda directory: encode_video(directory, vcodec="mpeg4"), "video_unreadable"),
        ("video", lambda directory: encode_video(directory, duration_sec=61), "video_too_long"),
        ("video", lambda _: bytes(50 * MEGABYTE + 1), "video_too_large"),
    ],
)
def test_bad_upload_is_refused_with_its_cause(rider, settings, tmp_path, kind, create_content, expected_code):
    response = send_upload(rider, create_content(tmp_path), kind=kind)
    assert (response.status_code, response.json["code"]) == (422, expected_code)
    assert list_stored_files(settings) == []


def test_upload_without_a_file_is_refused(rider):
    assert rider.put(f"/api/media/{uuid4()}?kind=photo").status_code == 422


def test_photo_of_exactly_10_megabytes_is_accepted(rider):
    assert send_upload(rider, encode_image().ljust(10 * MEGABYTE)).status_code == 200


def test_video_of_60_seconds_is_accepted(rider, tmp_path):
    media = send_upload(rider, encode_video(tmp_path, duration_sec=60), kind="video").json
    assert media["durationSec"] == pytest.approx(60, abs=0.3)


def test_hevc_video_is_stored_under_the_tag_that_ios_plays(rider, client, tmp_path):
    media = send_upload(rider, encode_video(tmp_path, vcodec="libx265", suffix=".mov"), kind="video").json
    assert probe_video(client.get(media["filePath"]).data)["streams"][0]["codec_tag_string"] == "hvc1"


def test_video_without_sound_is_accepted(rider, tmp_path):
    assert send_upload(rider, encode_video(tmp_path, an=None), kind="video").status_code == 200


@pytest.mark.parametrize("suffix", [".mp4", ".mov"])
def test_video_location_is_removed(rider, client, tmp_path, suffix):
    content = encode_video(tmp_path, suffix=suffix, metadata="location=+36.0412-005.6931/")
    stored = client.get(send_upload(rider, content, kind="video").json["filePath"]).data
    assert "+36.041" in json.dumps(probe_video(content))
    assert "+36.041" not in json.dumps(probe_video(stored))


def test_upright_video_keeps_its_rotation(rider, tmp_path):
    media = send_upload(rider, rotate_video_header(encode_video(tmp_path)), kind="video").json
    assert (media["width"], media["height"]) == (48, 64)


def test_video_download_honours_a_range(rider, client, tmp_path):
    path = send_upload(rider, encode_video(tmp_path), kind="video").json["filePath"]
    response = client.get(path, headers={"Range": "bytes=4-7"})
    assert (response.status_code, response.mimetype, response.data) == (206, "video/mp4", b"ftyp")
