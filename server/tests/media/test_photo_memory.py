"""A small file can decode to hundreds of megabytes. Each photo is converted in a process of its own."""

import subprocess
import sys

import pytest
from PIL import Image

from dev.gunicorn_server import SERVER_DIRECTORY

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="/proc is specific to Linux")

MAX_PEAK_GROWTH_KB = 300 * 1024
PRINT_PEAK_GROWTH_KB = """
import re, sys
from pathlib import Path
from gustline.media.photos import convert_photo

def read_peak_kb():
    return int(re.search(r"VmHWM:\\s+(\\d+)", Path("/proc/self/status").read_text())[1])

initial_peak_kb = read_peak_kb()
convert_photo(Path(sys.argv[1]), Path(sys.argv[1]).parent)
print(read_peak_kb() - initial_peak_kb)
"""


@pytest.mark.parametrize(
    ("file_name", "mode", "size", "options"),
    [
        ("transparent.png", "RGBA", (8000, 6500), {"compress_level": 1}),
        ("panorama.jpg", "RGB", (10_400, 5000), {}),
        ("progressive.jpg", "CMYK", (4000, 4000), {"progressive": True}),
        ("transparent.webp", "RGBA", (4000, 4000), {"method": 0}),
    ],
)
def test_photo_at_its_pixel_limit_takes_under_300_megabytes(tmp_path, file_name, mode, size, options):
    Image.new(mode, size).save(tmp_path / file_name, **options)

    output = subprocess.check_output(
        [sys.executable, "-c", PRINT_PEAK_GROWTH_KB, tmp_path / file_name], cwd=SERVER_DIRECTORY
    )

    assert int(output) < MAX_PEAK_GROWTH_KB
