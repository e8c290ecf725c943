from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field, StringConstraints, field_validator, model_validator

from gustline.notifications.preferences import NotificationToggle
from gustline.schemas import ApiModel, Language, Latitude, Longitude, StorableText, TimeZone, Visibility
from gustline.sports.schemas import SportId


def normalize_email(email: str) -> str:
    """Return the ASCII, lower-case form of `email`. Raise ValueError if it is not an address."""
    return str(validate_email(email, check_deliverability=False, allow_smtputf8=False).ascii_email).lower()


Email = Annotated[str, StringConstraints(strip_whitespace=True, max_length=254), AfterValidator(normalize_email)]
Password = Annotated[str, StringConstraints(min_length=1, max_length=200)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=200)]
# One line of text: a name goes into mail subjects and notification titles.
DisplayName = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=50, pattern=r"^[^\x00-\x1f\x7f-\x9f\u2028\u2029]*$"
    ),
]
UnitsWater = Literal["kmh", "knots", "mph", "ms"]
UnitsLand = Literal["kmh", "mph", "pace_km", "pace_mi"]
Appearance = Literal["system", "light", "dark"]
Role = Literal["rider", "moderator"]


class AccountResponse(ApiModel):
    """What a rider sees of their own account. It never goes to another user."""

    id: UUID
    email: str
    is_email_verified: bool
    has_password: bool
    display_name: str
    avatar_media_id: UUID | None
    role: Role
    premium_until: datetime | None
    language: Language
    time_zone: str
    units_water: UnitsWater
    units_land: UnitsLand
    appearance: Appearance
    default_visibility: Visibility
    requires_follow_approval: bool
    sport_ids: list[str]
    home_name: str | None
    home_lat: float | None
    home_lon: float | None
    notify_prefs: dict[str, bool]
    is_onboarded: bool


class AccountChanges(ApiModel):
    """An absent field is left as it is. `notifyPrefs` is merged into the stored toggles."""

    display_name: DisplayName | None = None
    avatar_media_id: UUID | None = None
    language: Language | None = None
    time_zone: TimeZone | None = None
    units_water: UnitsWater | None = None
    units_land: UnitsLand | None = None
    appearance: Appearance | None = None
    default_visibility: Visibility | None = None
    requires_follow_approval: bool | None = None
    sport_ids: Annotated[list[SportId], Field(max_length=100)] | None = None
    home_name: Annotated[StorableText, Field(max_length=200)] | None = None
    home_lat: Latitude | None = None
    home_lon: Longitude | None = None
    notify_prefs: Annotated[dict[NotificationToggle, bool], Field(max_length=20, fail_fast=True)] | None = None
    is_onboarded: Literal[True] | None = None

    @field_validator(
        "display_name",
        "language",
        "time_zone",
        "units_water",
        "units_land",
        "appearance",
        "default_visibility",
        "requires_follow_approval",
        "sport_ids",
        "notify_prefs",
        "is_onboarded",
    )
    @classmethod
    def reject_null(cls, value: object) -> object:
        if value is None:
            raise ValueError("this field may be absent but not null")
        return value


class SignUpRequest(ApiModel):
    email: Email
    password: NewPassword
    display_name: DisplayName
    language: Language = "en"


class SignInRequest(ApiModel):
    email: Email
    password: Password


class MagicLinkRequest(ApiModel):
    email: Email
    purpose: Literal["signIn", "signUp", "resetPassword"]
    display_name: DisplayName | None = None
    language: Language = "en"

    @model_validator(mode="after")
    def require_name_for_sign_up(self) -> Self:
        if self.purpose == "signUp" and self.display_name is None:
            raise ValueError("displayName is required when purpose is signUp")
        return self


class MailCodeRequest(ApiModel):
    code: Annotated[str, Field(min_length=1, max_length=100)]


class MagicLinkRedemption(MailCodeRequest):
    """A phone that has an account sends its address as `expectedEmail`, so that a link cannot switch accounts."""

    expected_email: Email | None = None


class PasswordChange(ApiModel):
    current_password: Password | None = None
    new_password: NewPassword


class LegalLinks(ApiModel):
    terms_url: str | None
    privacy_url: str | None


class RefreshTokenRequest(ApiModel):
    refresh_token: Annotated[str, Field(max_length=2000)]


class TokenResponse(ApiModel):
    access_token: str
    access_token_lifetime_sec: int
    refresh_token: str


class SignInResponse(ApiModel):
    tokens: TokenResponse
    user: AccountResponse
    should_choose_password: bool = False
