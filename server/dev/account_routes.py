"""Lets the preview and the end-to-end tests change what no client may change."""

from datetime import datetime

from apiflask import APIBlueprint

from gustline.accounts.authentication import get_current_user
from gustline.accounts.logins import revoke_user_logins
from gustline.accounts.schemas import AccountResponse, Role
from gustline.schemas import ApiModel

blueprint = APIBlueprint("dev_accounts", __name__, url_prefix="/dev", enable_openapi=False)


class Entitlements(ApiModel):
    role: Role = "rider"
    premium_until: datetime | None = None


@blueprint.put("/entitlements")
@blueprint.input(Entitlements)
@blueprint.output(AccountResponse)
def set_entitlements(json_data: Entitlements) -> AccountResponse:
    user = get_current_user()
    user.role, user.premium_until = json_data.role, json_data.premium_until
    return AccountResponse.model_validate(user)


@blueprint.delete("/logins")
def revoke_logins() -> tuple[str, int]:
    revoke_user_logins(user=get_current_user())
    return "", 204
