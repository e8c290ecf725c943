"""Routes under /api/auth take no access token: one that needs a credential finds it in the body."""

from apiflask import APIBlueprint, EmptySchema
from flask import Response, request

from gustline.accounts import deletion, logins, magic_links, password_change, service, verification
from gustline.accounts.authentication import allow_anonymous, get_current_login, get_current_user
from gustline.accounts.landing_page import render_landing_page
from gustline.accounts.schemas import (
    AccountChanges,
    AccountResponse,
    LegalLinks,
    MagicLinkRedemption,
    MagicLinkRequest,
    MailCodeRequest,
    PasswordChange,
    RefreshTokenRequest,
    SignInRequest,
    SignInResponse,
    SignUpRequest,
    TokenResponse,
    normalize_email,
)
from gustline.rate_limits.service import limit_by_ip_address, limit_by_key, limit_by_user
from gustline.settings import get_settings

blueprint = APIBlueprint("account", __name__)


def _get_requested_email() -> str:
    """Return the rate limit key of a request whose body has passed validation."""
    return normalize_email(request.get_json()["email"].strip())


@blueprint.post("/api/auth/sign-up")
@allow_anonymous
@blueprint.input(SignUpRequest)
@blueprint.output(SignInResponse, status_code=201)
@limit_by_ip_address("20 per hour")
@limit_by_key("5 per hour; 10 per day", _get_requested_email)
def sign_up(json_data: SignUpRequest) -> SignInResponse:
    return service.sign_up_with_password(details=json_data)


@blueprint.post("/api/auth/sign-in")
@allow_anonymous
@blueprint.input(SignInRequest)
@blueprint.output(SignInResponse)
@limit_by_ip_address("60 per 15 minutes")
@limit_by_key("10 per 15 minutes", _get_requested_email)
def sign_in(json_data: SignInRequest) -> SignInResponse:
    return service.sign_in_with_password(email=json_data.email, password=json_data.password)


@blueprint.post("/api/auth/magic-links")
@allow_anonymous
@blueprint.input(MagicLinkRequest)
@blueprint.output(EmptySchema, status_code=204)
@limit_by_ip_address("30 per hour")
@limit_by_key("5 per 15 minutes; 20 per day", _get_requested_email)
def request_magic_link(json_data: MagicLinkRequest) -> None:
    magic_links.send_magic_link(details=json_data)


@blueprint.post("/api/auth/magic-links/redeem")
@allow_anonymous
@blueprint.input(MagicLinkRedemption)
@blueprint.output(SignInResponse)
@limit_by_ip_address("60 per 15 minutes")
def redeem_magic_link(json_data: MagicLinkRedemption) -> SignInResponse:
    return magic_links.sign_in_with_magic_link(code=json_data.code, expected_email=json_data.expected_email)


@blueprint.post("/api/auth/refresh")
@allow_anonymous
@blueprint.input(RefreshTokenRequest)
@blueprint.output(TokenResponse)
def refresh_tokens(json_data: RefreshTokenRequest) -> TokenResponse:
    return logins.renew_login(refresh_token=json_data.refresh_token)


@blueprint.post("/api/auth/sign-out")
@allow_anonymous
@blueprint.input(RefreshTokenRequest)
@blueprint.output(EmptySchema, status_code=204)
def sign_out(json_data: RefreshTokenRequest) -> None:
    logins.revoke_login(refresh_token=json_data.refresh_token)


@blueprint.get("/api/auth/legal-links")
@allow_anonymous
@blueprint.output(LegalLinks)
def get_legal_links() -> LegalLinks:
    return LegalLinks.model_validate(get_settings())


@blueprint.get("/api/me")
@blueprint.output(AccountResponse)
def get_account() -> AccountResponse:
    return AccountResponse.model_validate(get_current_user())


@blueprint.patch("/api/me")
@blueprint.input(AccountChanges)
@blueprint.output(AccountResponse)
def update_account(json_data: AccountChanges) -> AccountResponse:
    return AccountResponse.model_validate(service.apply_account_changes(user=get_current_user(), changes=json_data))


@blueprint.delete("/api/me")
@blueprint.output(EmptySchema, status_code=204)
def delete_account() -> None:
    deletion.mark_account_deleted(user=get_current_user())


@blueprint.put("/api/me/password")
@blueprint.input(PasswordChange)
@blueprint.output(EmptySchema, status_code=204)
@limit_by_user("10 per 15 minutes")
def change_password(json_data: PasswordChange) -> None:
    password_change.replace_password(
        user=get_current_user(),
        login=get_current_login(),
        current_password=json_data.current_password,
        new_password=json_data.new_password,
    )


@blueprint.post("/api/me/verification-links")
@blueprint.output(EmptySchema, status_code=204)
@limit_by_key("3 per hour; 10 per day", lambda: get_current_user().email)
def request_verification_link() -> None:
    verification.send_verification_link(user=get_current_user())


@blueprint.post("/api/me/verification-links/redeem")
@blueprint.input(MailCodeRequest)
@blueprint.output(EmptySchema, status_code=204)
def redeem_verification_link(json_data: MailCodeRequest) -> None:
    verification.verify_email_address(user=get_current_user(), code=json_data.code)


@blueprint.get("/<any('sign-in', 'verify-email'):action>/<code>")
@allow_anonymous
@blueprint.doc(hide=True)
def show_landing_page(action: str, code: str) -> Response:
    return render_landing_page(app_path=f"{action}/{code}")
