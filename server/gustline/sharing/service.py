"""What anyone with the link sees of a public session."""

from dataclasses import dataclass
from uuid import UUID
from zoneinfo import ZoneInfo

from babel.dates import format_date
from PIL import Image

from gustline.access.sessions import find_visible_session
from gustline.access.views import build_session_view
from gustline.quantities import Units, format_clock_time
from gustline.sessions.models import SportSession
from gustline.sessions.schemas import SessionView
from gustline.sharing.cards import CARD_HEIGHT, CARD_WIDTH, PANEL_WIDTH, Metric, draw_card
from gustline.sharing.trace_picture import draw_trace_picture
from gustline.sports.catalogue import SPORTS_BY_ID
from gustline.translation import load_translations

CARD_METRIC_COUNT = 3


@dataclass(frozen=True)
class PublicSession:
    """`metrics` are in the owner's units and the viewer's language, in order of importance."""

    view: SessionView
    sport_name: str
    date_text: str
    metrics: list[Metric]

    @property
    def has_trace(self) -> bool:
        return any(self.view.preview)


def find_public_session(*, session_id: UUID, language: str) -> PublicSession | None:
    session = find_visible_session(viewer_id=None, session_id=session_id)
    if session is None:
        return None
    return PublicSession(
        view=build_session_view(session, viewer_id=None),
        sport_name=load_translations(language).gettext(SPORTS_BY_ID[session.sport_id].name),
        date_text=format_date(session.start_at.astimezone(ZoneInfo(session.time_zone)), "long", locale=language),
        metrics=_list_metrics(session, language),
    )


def draw_session_trace(session: PublicSession, *, width: int, height: int) -> Image.Image | None:
    if not session.has_trace:
        return None
    is_on_water = SPORTS_BY_ID[session.view.sport_id].surface == "water"
    return draw_trace_picture(session.view.preview, width=width, height=height, is_on_water=is_on_water)


def draw_session_card(session: PublicSession) -> Image.Image:
    picture = draw_session_trace(session, width=CARD_WIDTH - PANEL_WIDTH, height=CARD_HEIGHT)
    return draw_card(heading=session.sport_name, metrics=session.metrics[:CARD_METRIC_COUNT], picture=picture)


def _list_metrics(session: SportSession, language: str) -> list[Metric]:
    _ = load_translations(language).gettext
    surface = SPORTS_BY_ID[session.sport_id].surface
    units = Units.from_user(session.owner, surface=surface, language=language)
    metrics = [Metric(_("Distance"), *units.format_distance(session.distance_m))]
    if session.max_speed_ms is not None and not units.shows_pace:
        metrics.append(Metric(_("Top speed"), *units.format_speed_or_pace(session.max_speed_ms)))
    if session.best_jump_height_m is not None:
        metrics.append(Metric(_("Best jump"), *units.format_height(session.best_jump_height_m)))
    metrics.append(Metric(_("Moving time"), format_clock_time(session.moving_sec)))
    metrics.append(Metric(_("Average"), *units.format_speed_or_pace(session.avg_speed_ms)))
    if session.jump_count:
        metrics.append(Metric(_("Jumps"), str(session.jump_count)))
    if session.point_count and surface != "water":
        metrics.append(Metric(_("Elevation gain"), *units.format_height(session.elev_gain_m, digit_count=0)))
    return metrics
