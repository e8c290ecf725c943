from tests.support.media import encode_video, send_upload


def test_video_that_outlasts_the_ffmpeg_timeout_is_to_be_retried(rider, tmp_path, monkeypatch):
    monkeypatch.setattr("gustline.media.videos.FFMPEG_TIMEOUT_SEC", 0)

    assert send_upload(rider, encode_video(tmp_path), kind="video").status_code == 503
