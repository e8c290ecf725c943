from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from gustline.live.schemas import TrackingToken
from gustline.schemas import ApiModel, Latitude, Longitude, RiderSummary, StorableText
from gustline.sessions.track_schemas import Magnitude

# Epoch milliseconds from 1970 to 2248: a phone whose clock is wrong can still send an SOS.
PhoneTime = Annotated[float, Field(ge=0, le=2**43)]
# `none` is a contact without an account; `unavailable` is a block or a deleted account.
ContactAppStatus = Literal["none", "reachable", "declined", "unavailable"]
# `unverified` and `limited` are the reasons for which an alert is not mailed.
MailStatus = Literal["queued", "unverified", "limited"]


class EmergencyContactRequest(ApiModel):
    """`riderId` is read only when the contact is created."""

    name: StorableText = Field(min_length=1, max_length=80)
    phone_number: Annotated[str, Field(pattern=r"^\+?[0-9]{5,17}$")] | None = None
    rider_id: UUID | None = None


class EmergencyContactView(ApiModel):
    id: UUID
    name: str
    phone_number: str | None
    rider_id: UUID | None
    avatar_media_id: UUID | None
    app_status: ContactAppStatus


class ContactRole(ApiModel):
    """`rider` has the viewer as an emergency contact."""

    rider: RiderSummary
    is_declined: bool


class ContactRoleUpdate(ApiModel):
    is_declined: bool


class EmergencyContactList(ApiModel):
    contacts: list[EmergencyContactView]
    roles: list[ContactRole]


class AlertPosition(ApiModel):
    t: PhoneTime
    lat: Latitude
    lon: Longitude
    accuracy_m: Magnitude


class SosRequest(ApiModel):
    """The whole state of an SOS. `isSafe` ends it, and every earlier one, for good."""

    occurred_t: PhoneTime
    # The phone's time at this attempt, by which the server corrects the other times.
    sent_t: PhoneTime | None = None
    position: AlertPosition | None = None
    session_id: UUID | None = None
    tracking_token: TrackingToken | None = None
    is_safe: bool = False


class AlertedContact(ApiModel):
    """A rider whose conversation has the alert. `hasPush` adds a queued push message."""

    rider_id: UUID
    has_push: bool
    mail_status: MailStatus


class LaterSos(ApiModel):
    alert_id: UUID
    occurred_at: datetime


class SosReceipt(ApiModel):
    recipients: list[AlertedContact]
    is_ended: bool
    all_clear_rider_ids: list[UUID] = Field(description="Those who got the all-clear that covers this SOS.")
    later_sos: LaterSos | None = Field(description="The newest open SOS, which withholds this ended one's all-clear.")


class SafetyAlertView(ApiModel):
    alert_id: UUID
    occurred_at: datetime
    received_at: datetime
    resolved_at: datetime | None
    position: AlertPosition | None
    tracking_url: str | None


class CheckInRequest(ApiModel):
    """Replaces any request with a lower `revision`. A null `dueT` cancels the check-in."""

    revision: int = Field(ge=1, le=2**31 - 1)
    due_t: PhoneTime | None
    # The phone's time at this attempt, by which the server corrects `due_t`.
    sent_t: PhoneTime | None = None
