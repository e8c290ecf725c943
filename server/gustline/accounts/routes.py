"""Routes under /api/auth take no access token: each carries its own credential in the body."""

from apiflask import APIBlueprint, EmptySchema
from flask import request

from gustline.accounts import logins, service
from gustline.accounts.authentication import allow_anonymous, get_current_user
from gustline.accounts.schemas import (
    AccountChanges,
    AccountResponse,
    RefreshTokenRequest,
    SignInRequest,
    SignInResponse,
    SignUpRequest,
    TokenResponse,
    normalize_email,
)
from gustline.rate_limits.service import limit_by_ip_address, limit_by_key

blueprint = APIBlueprint("account", __name__, url_prefix="/api")


def _get_requested_email() -> str:
    """Return the rate limit key of a request whose body has passed validation."""
    return normalize_email(request.get_json()["email"].strip())


@blueprint.post("/auth/sign-up")
@allow_anonymous
@blueprint.input(SignUpRequest)
@blueprint.output(SignInResponse, status_code=201)
@limit_by_ip_address("20 per hour")
def sign_up(json_data: SignUpRequest) -> SignInResponse:
    return service.sign_up_with_password(details=json_data)


@blueprint.post("/auth/sign-in")
@allow_anonymous
@blueprint.input(SignInRequest)
@blueprint.output(SignInResponse)
@limit_by_ip_address("60 per 15 minutes")
@limit_by_key("10 per 15 minutes", _get_requested_email)
def sign_in(json_data: SignInRequest) -> SignInResponse:
    return service.sign_in_with_password(email=json_data.email, password=json_data.password)


@blueprint.post("/auth/refresh")
@allow_anonymous
@blueprint.input(RefreshTokenRequest)
@blueprint.output(TokenResponse)
def refresh_tokens(json_data: RefreshTokenRequest) -> TokenResponse:
    return logins.renew_login(refresh_token=json_data.refresh_token)


@blueprint.post("/auth/sign-out")
@allow_anonymous
@blueprint.input(RefreshTokenRequest)
@blueprint.output(EmptySchema, status_code=204)
def sign_out(json_data: RefreshTokenRequest) -> str:
    logins.revoke_login(refresh_token=json_data.refresh_token)
    return ""


@blueprint.get("/me")
@blueprint.output(AccountResponse)
def get_account() -> AccountResponse:
    return AccountResponse.model_validate(get_current_user())


@blueprint.patch("/me")
@blueprint.input(AccountChanges)
@blueprint.output(AccountResponse)
def update_account(json_data: AccountChanges) -> AccountResponse:
    return AccountResponse.model_validate(service.apply_account_changes(user=get_current_user(), changes=json_data))
