"""The text of the evening summary, in the rider's language and units."""

from collections.abc import Sequence
from zoneinfo import ZoneInfo

from babel.dates import format_time

from gustline.accounts.models import User
from gustline.forecasts.schemas import SpotDay
from gustline.notifications.service import NotificationDraft
from gustline.quantities import format_compass_point, format_distance, format_wind_speed
from gustline.sessions.models import SportSession
from gustline.sports.catalogue import SPORTS_BY_ID
from gustline.spots.models import Spot
from gustline.translation import load_translations


def build_summary_draft(
    user: User, sessions: Sequence[SportSession], good_days: Sequence[tuple[Spot, SpotDay]]
) -> NotificationDraft:
    _ = load_translations(user.language).gettext
    lines = [_describe_sessions(user, sessions)] if sessions else []
    lines += [_describe_good_day(user, spot, day) for spot, day in good_days]
    return NotificationDraft(
        user=user,
        kind="eveningSummary",
        title=_("Your day on Gustline") if sessions else _("Good wind tomorrow"),
        body="\n".join(lines),
        link="sessions" if sessions else f"spots/{good_days[0][0].id}",
        sends_mail=True,
    )


def _describe_sessions(user: User, sessions: Sequence[SportSession]) -> str:
    ngettext = load_translations(user.language).ngettext
    longest_session = max(sessions, key=lambda session: session.distance_m)
    surface = SPORTS_BY_ID[longest_session.sport_id].surface
    hours, minutes = divmod(round(sum(session.moving_sec for session in sessions) / 60), 60)
    return ngettext(
        "Today: %(count)d session, %(distance)s in %(duration)s.",
        "Today: %(count)d sessions, %(distance)s in %(duration)s.",
        len(sessions),
    ) % {
        "count": len(sessions),
        "distance": format_distance(sum(session.distance_m for session in sessions), user, surface=surface),
        "duration": f"{hours} h {minutes} min" if hours else f"{minutes} min",
    }


def _describe_good_day(user: User, spot: Spot, day: SpotDay) -> str:
    assert day.peak and day.first_good_at, "day.good_hour_count must be above 0"
    ngettext = load_translations(user.language).ngettext
    return ngettext(
        "Tomorrow at %(spot)s: %(count)d good hour from %(time)s, up to %(speed)s %(direction)s.",
        "Tomorrow at %(spot)s: %(count)d good hours from %(time)s, up to %(speed)s %(direction)s.",
        day.good_hour_count,
    ) % {
        "spot": spot.name,
        "count": day.good_hour_count,
        "time": format_time(day.first_good_at, "HH:mm", tzinfo=ZoneInfo(spot.time_zone), locale=user.language),
        "speed": format_wind_speed(day.peak.wind_kn, user),
        "direction": format_compass_point(day.peak.dir_deg, user),
    }
