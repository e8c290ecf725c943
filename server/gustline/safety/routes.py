from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from gustline.accounts.authentication import get_current_user
from gustline.rate_limits.service import limit_by_user
from gustline.safety import check_ins, contacts, sos
from gustline.safety.schemas import (
    CheckInRequest,
    ContactRoleUpdate,
    EmergencyContactList,
    EmergencyContactRequest,
    SafetyAlertView,
    SosReceipt,
    SosRequest,
)

blueprint = APIBlueprint("safety", __name__, url_prefix="/api")


@blueprint.get("/emergency-contacts")
@blueprint.output(EmergencyContactList)
def list_emergency_contacts() -> EmergencyContactList:
    return contacts.list_contacts(user=get_current_user())


@blueprint.put("/emergency-contacts/<uuid:contact_id>")
@blueprint.input(EmergencyContactRequest)
@blueprint.output(EmptySchema, status_code=204)
@limit_by_user("60 per hour")
def save_emergency_contact(contact_id: UUID, json_data: EmergencyContactRequest) -> None:
    contacts.save_contact(user=get_current_user(), contact_id=contact_id, request=json_data)


@blueprint.delete("/emergency-contacts/<uuid:contact_id>")
@blueprint.output(EmptySchema, status_code=204)
def delete_emergency_contact(contact_id: UUID) -> None:
    contacts.delete_contact(user=get_current_user(), contact_id=contact_id)


@blueprint.put("/contact-roles/<uuid:rider_id>")
@blueprint.input(ContactRoleUpdate)
@blueprint.output(EmptySchema, status_code=204)
@limit_by_user("60 per hour")
def update_contact_role(rider_id: UUID, json_data: ContactRoleUpdate) -> None:
    contacts.update_role(rider=get_current_user(), user_id=rider_id, is_declined=json_data.is_declined)


@blueprint.put("/sos/<uuid:alert_id>")
@blueprint.input(SosRequest)
@blueprint.output(SosReceipt)
def send_sos(alert_id: UUID, json_data: SosRequest) -> SosReceipt:
    return sos.store_sos(user=get_current_user(), alert_id=alert_id, request=json_data)


@blueprint.get("/safety-alerts/<uuid:alert_id>")
@blueprint.output(SafetyAlertView)
def get_safety_alert(alert_id: UUID) -> SafetyAlertView:
    return sos.get_alert_view(viewer=get_current_user(), alert_id=alert_id)


@blueprint.put("/check-ins/<uuid:session_id>")
@blueprint.input(CheckInRequest)
@blueprint.output(EmptySchema, status_code=204)
def set_check_in(session_id: UUID, json_data: CheckInRequest) -> None:
    check_ins.store_check_in(user=get_current_user(), session_id=session_id, request=json_data)
