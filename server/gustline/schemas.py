"""The base class and shared field types of request and response schemas."""

from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, from_attributes=True, allow_inf_nan=False
    )


# Text that PostgreSQL can store: it rejects NUL. Use it for every request string that reaches a query.
StorableText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
TIME_ZONE_NAMES = frozenset(available_timezones())


def _check_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError(f"{name!r} is not an IANA time zone")
    return name


TimeZone = Annotated[str, Field(max_length=100), AfterValidator(_check_time_zone)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Visibility = Literal["public", "followers", "private"]
Language = Literal["en", "fr", "es", "de"]


class RiderSummary(ApiModel):
    """All that a record reveals of its author."""

    id: UUID
    display_name: str
    avatar_media_id: UUID | None


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: dict[str, str]
