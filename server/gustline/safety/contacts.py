from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from gustline.access.riders import is_rider_visible
from gustline.access.safety import is_contact_declined
from gustline.accounts.authentication import lock_user
from gustline.accounts.models import User
from gustline.database import get_db
from gustline.errors import ApiError, ConflictError, NotFoundError
from gustline.notifications.service import has_notification
from gustline.realtime.service import publish_event
from gustline.safety import wording
from gustline.safety.delivery import notify_about_safety
from gustline.safety.models import ContactRefusal, EmergencyContact
from gustline.safety.schemas import (
    ContactAppStatus,
    ContactRole,
    EmergencyContactList,
    EmergencyContactRequest,
    EmergencyContactView,
)
from gustline.schemas import RiderSummary

MAX_CONTACT_COUNT = 10
MAX_LISTED_ROLE_COUNT = 200


def list_contacts(*, user: User) -> EmergencyContactList:
    contact_query = (
        select(EmergencyContact, User, is_contact_declined())
        .outerjoin(User, (User.id == EmergencyContact.rider_id) & is_rider_visible(user.id, User.id))
        .where(EmergencyContact.user_id == user.id)
        .order_by(EmergencyContact.created_at, EmergencyContact.name)
    )
    role_query = (
        select(User, is_contact_declined())
        .join(EmergencyContact, EmergencyContact.user_id == User.id)
        .where(EmergencyContact.rider_id == user.id, is_rider_visible(user.id, User.id))
        .order_by(EmergencyContact.created_at.desc())
        .limit(MAX_LISTED_ROLE_COUNT)
    )
    return EmergencyContactList(
        contacts=[_build_contact_view(*row) for row in get_db().execute(contact_query)],
        roles=[
            ContactRole(rider=RiderSummary.model_validate(rider), is_declined=is_declined)
            for rider, is_declined in get_db().execute(role_query)
        ],
    )


def save_contact(*, user: User, contact_id: UUID, request: EmergencyContactRequest) -> None:
    # The lock serializes the checks of the count and of duplicates.
    lock_user(user)
    contact = get_db().get(EmergencyContact, (user.id, contact_id))
    if request.phone_number is None and (contact or request).rider_id is None:
        raise ApiError("contact_incomplete", "A contact needs a phone number or a Gustline account.")
    if contact:
        contact.name, contact.phone_number = request.name, request.phone_number
    else:
        _create_contact(user, contact_id, request)
    _publish_update(user.id, request.rider_id)


def delete_contact(*, user: User, contact_id: UUID) -> None:
    if contact := get_db().get(EmergencyContact, (user.id, contact_id)):
        get_db().delete(contact)
        _publish_update(user.id, contact.rider_id)


def update_role(*, rider: User, user_id: UUID, is_declined: bool) -> None:
    """Record whether `rider` declines the alerts of `user_id`, who is told of each change."""
    db = get_db()
    pair = {"user_id": user_id, "rider_id": rider.id}
    if not db.scalar(select(EmergencyContact).filter_by(**pair).where(is_rider_visible(rider.id, user_id))):
        raise NotFoundError("not_found", "We could not find that.")
    statement = (
        insert(ContactRefusal).values(pair).on_conflict_do_nothing().returning(ContactRefusal.user_id)
        if is_declined
        else delete(ContactRefusal).filter_by(**pair).returning(ContactRefusal.user_id)
    )
    if db.scalar(statement):
        user = db.get_one(User, user_id)
        notice = wording.describe_role_change(user, contact=rider, is_declined=is_declined)
        notify_about_safety(user, notice, actor=rider, link="safety")
        _publish_update(user_id, rider.id)


def publish_reachability_change(*, rider_id: UUID) -> None:
    """Make the phones that have `rider_id` as a contact reload their list, after a block or an account deletion."""
    _publish_update(*get_db().scalars(select(EmergencyContact.user_id).filter_by(rider_id=rider_id)))


def _create_contact(user: User, contact_id: UUID, request: EmergencyContactRequest) -> None:
    db = get_db()
    contact_count = db.execute(select(func.count()).where(EmergencyContact.user_id == user.id)).scalar_one()
    if contact_count >= MAX_CONTACT_COUNT:
        raise ApiError("contact_limit", f"You can have up to {MAX_CONTACT_COUNT} emergency contacts.")
    if request.rider_id:
        rider = _get_eligible_rider(user, request.rider_id)
        if not db.get(ContactRefusal, (user.id, rider.id)):
            _announce_role(rider, owner=user)
    db.add(EmergencyContact(id=contact_id, user_id=user.id, **request.model_dump()))


def _announce_role(rider: User, *, owner: User) -> None:
    """Removing and adding `rider` again sends nothing, since they cannot turn safety notifications off."""
    notice = wording.describe_new_role(rider, owner=owner)
    if not has_notification(user=rider, actor_id=owner.id, title=notice.title, link="safety"):
        notify_about_safety(rider, notice, actor=owner, link="safety")


def _get_eligible_rider(user: User, rider_id: UUID) -> User:
    db = get_db()
    if rider_id == user.id or not db.scalar(select(is_rider_visible(user.id, rider_id))):
        raise NotFoundError("contact_unavailable", "That rider cannot be your emergency contact.")
    if db.scalar(select(EmergencyContact).filter_by(user_id=user.id, rider_id=rider_id)):
        raise ConflictError("contact_duplicate", "That rider is already your emergency contact.")
    return db.get_one(User, rider_id)


def _build_contact_view(contact: EmergencyContact, rider: User | None, is_declined: bool) -> EmergencyContactView:
    app_status: ContactAppStatus
    if is_declined:
        app_status = "declined"
    elif rider:
        app_status = "reachable"
    else:
        app_status = "none" if contact.rider_id is None and contact.phone_number else "unavailable"
    return EmergencyContactView(
        id=contact.id,
        name=contact.name,
        phone_number=contact.phone_number,
        rider_id=contact.rider_id,
        avatar_media_id=rider.avatar_media_id if rider else None,
        app_status=app_status,
    )


def _publish_update(*user_ids: UUID | None) -> None:
    publish_event(user_ids=[user_id for user_id in user_ids if user_id], event_type="contacts.update", payload={})
