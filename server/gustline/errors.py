"""Services raise `ApiError`; the handlers here give every failure the shape `{code, message, fields}`."""

from http import HTTPStatus
from typing import Any

from apiflask import APIFlask, HTTPError
from apiflask.types import ResponseHeaderType

from gustline.schemas import ErrorResponse


class ApiError(Exception):
    """A refusal. The app shows `message` when it has no translation of `code`, so write it for riders."""

    status = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, code: str, message: str, *, fields: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields or {}


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class ServerBusyError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE


class RateLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS


_CODES_AND_MESSAGES_BY_STATUS = {
    404: ("not_found", "We could not find that."),
    413: ("too_large", "That is too large to send."),
    422: ("invalid_input", "Some of the details are not valid."),
    429: ("rate_limited", "Too many attempts. Try again in a few minutes."),
    500: ("server_error", "Something went wrong on our side. Try again."),
}
_FALLBACK_CODE_AND_MESSAGE = ("bad_request", "The server could not read that request.")


def init_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, _render_api_error)
    app.error_processor(_render_http_error)


def _render_api_error(error: ApiError) -> tuple[dict[str, Any], int]:
    return ErrorResponse(code=error.code, message=error.message, fields=error.fields).model_dump(), error.status


def _render_http_error(error: HTTPError) -> tuple[dict[str, Any], int, ResponseHeaderType]:
    code, message = _CODES_AND_MESSAGES_BY_STATUS.get(error.status_code, _FALLBACK_CODE_AND_MESSAGE)
    body = ErrorResponse(code=code, message=message, fields=_collect_field_errors(error.detail))
    return body.model_dump(), error.status_code, error.headers


def _collect_field_errors(detail: Any) -> dict[str, str]:
    """Flatten APIFlask's `{location: {field: [messages]}}` to the first message of each field."""
    return {field: messages[0] for fields in detail.values() for field, messages in fields.items()}
