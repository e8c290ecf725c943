"""The text of safety notifications and mail, in the language, units and time zone of `reader`."""

from datetime import datetime, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from babel.dates import format_datetime

from gustline.accounts.models import User
from gustline.clock import convert_epoch_ms, get_now
from gustline.mail.service import MailAction
from gustline.quantities import Units
from gustline.safety.schemas import AlertPosition, SafetyAlertView
from gustline.translation import load_translations

LATE_AFTER = timedelta(minutes=2)
MAX_PRECISE_ACCURACY_M = 30


class Notice(NamedTuple):
    title: str
    lines: list[str]
    action: MailAction | None = None


def describe_new_role(reader: User, *, owner: User) -> Notice:
    _ = load_translations(reader.language).gettext
    return Notice(
        _("%(name)s added you as an emergency contact") % {"name": owner.display_name},
        [_("You will be alerted if they send an SOS or miss a check-in. You can decline in Gustline, under Safety.")],
    )


def describe_role_change(reader: User, *, contact: User, is_declined: bool) -> Notice:
    _ = load_translations(reader.language).gettext
    if is_declined:
        title, line = _("%(name)s declined to be your emergency contact"), _("They will not get your alerts.")
    else:
        title, line = _("%(name)s is your emergency contact again"), _("They will get your alerts.")
    return Notice(title % {"name": contact.display_name}, [line])


def describe_sos(reader: User, owner: User, alert: SafetyAlertView) -> Notice:
    _ = load_translations(reader.language).gettext
    lines = [_("SOS sent on %(time)s.") % {"time": _format_time(reader, alert.occurred_at)}]
    if alert.received_at - alert.occurred_at > LATE_AFTER:
        lines.append(_("It reached Gustline only on %(time)s.") % {"time": _format_time(reader, alert.received_at)})
    return _build_alert_notice(reader, _("SOS: %(name)s needs help") % {"name": owner.display_name}, lines, alert)


def describe_first_position(reader: User, owner: User, alert: SafetyAlertView) -> Notice:
    _ = load_translations(reader.language).gettext
    return _build_alert_notice(reader, _("SOS: position of %(name)s") % {"name": owner.display_name}, [], alert)


def describe_missed_check_in(reader: User, owner: User, alert: SafetyAlertView) -> Notice:
    _ = load_translations(reader.language).gettext
    lines = [
        _("They planned to be back by %(time)s.") % {"time": _format_time(reader, alert.occurred_at)},
        _("They may need help, or their phone may have no signal or battery."),
    ]
    return _build_alert_notice(reader, _("%(name)s has not checked in") % {"name": owner.display_name}, lines, alert)


def describe_safe(reader: User, owner: User) -> Notice:
    _ = load_translations(reader.language).gettext
    line = _("They ended their SOS with “I am safe”.")
    return _build_all_clear_notice(reader, _("%(name)s is safe") % {"name": owner.display_name}, line)


def describe_late_check_in(reader: User, owner: User, due_at: datetime | None) -> Notice:
    _ = load_translations(reader.language).gettext
    if due_at:
        line = _("They now plan to be back by %(time)s.") % {"time": _format_time(reader, due_at)}
    else:
        line = _("They finished their ride or cancelled the check-in.")
    return _build_all_clear_notice(reader, _("%(name)s has checked in") % {"name": owner.display_name}, line)


def describe_reminder(reader: User, *, alert_at: datetime, has_contacts: bool) -> Notice:
    _ = load_translations(reader.language).gettext
    if has_contacts:
        line = _("Finish your ride or extend your check-in. Otherwise your contacts will be alerted on %(time)s.")
        return Notice(_("Are you back?"), [line % {"time": _format_time(reader, alert_at)}])
    return Notice(
        _("Are you back?"), [_("No emergency contact can be reached on Gustline, so nobody will be alerted.")]
    )


def describe_own_missed_check_in(reader: User) -> Notice:
    _ = load_translations(reader.language).gettext
    return Notice(
        _("Your contacts have been alerted"),
        [_("You missed your check-in. Finish your ride or extend the check-in, and they will be told.")],
    )


def _build_all_clear_notice(reader: User, title: str, line: str) -> Notice:
    """It states its time, since a mail that is retried can arrive after a newer alert."""
    _ = load_translations(reader.language).gettext
    return Notice(title, [line, _("Gustline received this on %(time)s.") % {"time": _format_time(reader, get_now())}])


def _build_alert_notice(reader: User, title: str, lines: list[str], alert: SafetyAlertView) -> Notice:
    _ = load_translations(reader.language).gettext
    position = _describe_position(reader, alert.position) if alert.position else _("No position is known.")
    advice = _("Gustline has not called rescuers. If you cannot reach the rider, call the emergency services.")
    action = MailAction(_("See live position"), alert.tracking_url) if alert.tracking_url else None
    return Notice(title, [*lines, position, advice], action)


def _describe_position(reader: User, position: AlertPosition) -> str:
    _ = load_translations(reader.language).gettext
    units = Units.from_user(reader, surface="land_snow", language=reader.language)
    if position.accuracy_m > MAX_PRECISE_ACCURACY_M:
        line = _("Approximate position: %(coordinates)s, within %(accuracy)s, on %(time)s.")
    else:
        line = _("Last position: %(coordinates)s, within %(accuracy)s, on %(time)s.")
    return line % {
        "coordinates": _format_coordinates(position),
        "accuracy": units.format_height(position.accuracy_m, digit_count=0),
        "time": _format_time(reader, convert_epoch_ms(position.t)),
    }


def _format_coordinates(position: AlertPosition) -> str:
    """The same in every language, so that a map app or a rescue service can read it."""
    lat, lon = position.lat, position.lon
    return f"{abs(lat):.5f} {'S' if lat < 0 else 'N'}, {abs(lon):.5f} {'W' if lon < 0 else 'E'}"


def _format_time(reader: User, time: datetime) -> str:
    return format_datetime(time, "d MMM, HH:mm z", tzinfo=ZoneInfo(reader.time_zone), locale=reader.language)
