import pytest

from tests.release.capped_server import run_capped_server


@pytest.fixture(scope="module")
def server(shared_app, tmp_path_factory):
    media_directory = tmp_path_factory.mktemp("media")
    with run_capped_server(
        shared_app.extensions["settings"].model_copy(update={"media_directory": media_directory})
    ) as server:
        yield server
