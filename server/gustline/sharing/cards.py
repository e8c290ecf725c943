"""The picture that chat apps show for a link. A rider's own words go in the page's title, as the fonts are Latin."""

from collections.abc import Sequence
from functools import cache
from io import BytesIO
from pathlib import Path
from typing import NamedTuple

from flask import Response
from PIL import Image, ImageDraw, ImageFont

from gustline.pages import PAGE_HEADERS
from gustline.sharing.palette import COLORS, SPEED_SHADES

CARD_WIDTH, CARD_HEIGHT = 1200, 630
PANEL_WIDTH = 420
MARGIN = 48
METRIC_HEIGHT = 128

_FONT_DIRECTORY = Path(__file__).parent.parent / "static" / "fonts"


class Metric(NamedTuple):
    label: str
    value: str
    unit: str = ""


def draw_card(*, heading: str, metrics: Sequence[Metric], picture: Image.Image | None) -> Image.Image:
    """Draw `heading` and up to three `metrics` beside `picture`, which is CARD_WIDTH - PANEL_WIDTH wide."""
    card = Image.new("RGB", (CARD_WIDTH, CARD_HEIGHT), COLORS["background"])
    draw = ImageDraw.Draw(card)
    if picture:
        card.paste(picture, (PANEL_WIDTH, 0))
        corner = (CARD_WIDTH - 16, CARD_HEIGHT - 24)
        draw.text(corner, "© OpenStreetMap contributors", COLORS["textSecondary"], _load_text_font(16), anchor="rs")
    shade_width = CARD_WIDTH / len(SPEED_SHADES)
    for index, color in enumerate(SPEED_SHADES):
        draw.rectangle((index * shade_width, CARD_HEIGHT - 10, CARD_WIDTH, CARD_HEIGHT), fill=color)

    draw.text((MARGIN, 88), "Gustline", COLORS["accent"], _load_figure_font(50), anchor="ls")
    draw.text((MARGIN, 132), heading, COLORS["text"], _load_text_font(27), anchor="ls")
    for index, metric in enumerate(metrics):
        top = 222 + index * METRIC_HEIGHT
        draw.text((MARGIN, top), metric.label, COLORS["textSecondary"], _load_text_font(24), anchor="ls")
        draw.text((MARGIN, top + 72), metric.value, COLORS["text"], _load_figure_font(80), anchor="ls")
        unit_left = MARGIN + draw.textlength(metric.value, _load_figure_font(80)) + 10
        draw.text((unit_left, top + 72), metric.unit, COLORS["textSecondary"], _load_figure_font(36), anchor="ls")
    return card


def build_png_response(image: Image.Image) -> Response:
    buffer = BytesIO()
    image.save(buffer, "PNG", compress_level=3)
    return Response(buffer.getvalue(), mimetype="image/png", headers=PAGE_HEADERS)


@cache
def _load_text_font(size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(_FONT_DIRECTORY / "Inter-SemiBold.woff2", size)


@cache
def _load_figure_font(size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(_FONT_DIRECTORY / "BarlowSemiCondensed-Bold.woff2", size)
