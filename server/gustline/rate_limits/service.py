"""View decorators that answer 429 past a limit such as "10 per 15 minutes"."""

from collections.abc import Callable

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from gustline.accounts.authentication import View, get_current_user
from gustline.rate_limits.storage import STORAGE_SCHEME
from gustline.settings import get_settings

_limiter = Limiter(get_remote_address, storage_uri=f"{STORAGE_SCHEME}://", strategy="fixed-window")


def init_rate_limits(app: Flask) -> None:
    _limiter.init_app(app)


def limit_by_key(limit: str, get_key: Callable[[], str]) -> Callable[[View], View]:
    """Count the requests to one view for which `get_key` returns the same value."""
    decorator: Callable[[View], View] = _limiter.limit(  # type: ignore[assignment]
        limit, key_func=get_key, exempt_when=lambda: not get_settings().rate_limits_enabled
    )
    return decorator


def limit_by_ip_address(limit: str) -> Callable[[View], View]:
    return limit_by_key(limit, get_remote_address)


def limit_by_user(limit: str) -> Callable[[View], View]:
    return limit_by_key(limit, lambda: str(get_current_user().id))
