"""The picture that chat apps show for a tracking link. They keep it, so it has no position and no state."""

from PIL import Image, ImageDraw

from gustline.sharing.cards import CARD_HEIGHT, CARD_WIDTH, Metric, draw_card
from gustline.sharing.palette import COLORS
from gustline.translation import load_translations

# The radius and colour of each circle of a position marker, outermost first.
MARKER_CIRCLES = [(220, "#1C1320"), (160, "#3D1524"), (104, "#741827"), (54, COLORS["text"]), (42, "#E11D2E")]
MARKER_CENTER = (CARD_WIDTH - 290, CARD_HEIGHT // 2)
# Pillow does not antialias shapes, so the marker is drawn larger and reduced.
SUPERSAMPLING_FACTOR = 3


def draw_tracking_card(*, heading: str, language: str) -> Image.Image:
    _ = load_translations(language).gettext
    card = draw_card(heading=heading, metrics=[Metric(_("Follow the ride"), _("Live tracking"))], picture=None)
    outer_radius = MARKER_CIRCLES[0][0]
    center = outer_radius * SUPERSAMPLING_FACTOR
    marker = Image.new("RGB", (2 * center, 2 * center), COLORS["background"])
    for radius, color in MARKER_CIRCLES:
        ImageDraw.Draw(marker).circle((center, center), radius * SUPERSAMPLING_FACTOR, fill=color)
    card.paste(marker.reduce(SUPERSAMPLING_FACTOR), (MARKER_CENTER[0] - outer_radius, MARKER_CENTER[1] - outer_radius))
    return card
