"""A storage for the `limits` library, so that every process counts attempts in the same PostgreSQL table."""

import hmac
from datetime import timedelta

from limits.storage import Storage
from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import SQLAlchemyError

from gustline.clock import get_now
from gustline.database import get_db
from gustline.rate_limits.models import RateLimitCounter
from gustline.settings import get_secret_key

STORAGE_SCHEME = "gustline-database"


class DatabaseStorage(Storage):
    STORAGE_SCHEME = [STORAGE_SCHEME]  # noqa: RUF012

    @property
    def base_exceptions(self) -> type[Exception]:
        return SQLAlchemyError

    def incr(self, key: str, expiry: int, amount: int = 1) -> int:
        """Count an attempt and commit it. This runs before the view, so the attempt outlasts the view's rollback."""
        now = get_now()
        expires_at = now + timedelta(seconds=expiry)
        is_expired = RateLimitCounter.expires_at <= now
        statement = (
            insert(RateLimitCounter)
            .values(key_hash=_hash_key(key), attempt_count=amount, expires_at=expires_at)
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key_hash],
                set_={
                    "attempt_count": case((is_expired, amount), else_=RateLimitCounter.attempt_count + amount),
                    "expires_at": case((is_expired, expires_at), else_=RateLimitCounter.expires_at),
                },
            )
            .returning(RateLimitCounter.attempt_count)
        )
        attempt_count = get_db().execute(statement).scalar_one()
        get_db().commit()
        return attempt_count

    def get(self, key: str) -> int:
        counter = _find_current_counter(key)
        return counter.attempt_count if counter else 0

    def get_expiry(self, key: str) -> float:
        counter = _find_current_counter(key)
        return (counter.expires_at if counter else get_now()).timestamp()

    def check(self) -> bool:
        return get_db().scalar(select(1)) == 1

    def reset(self) -> None:
        get_db().execute(delete(RateLimitCounter))

    def clear(self, key: str) -> None:
        get_db().execute(delete(RateLimitCounter).where(RateLimitCounter.key_hash == _hash_key(key)))


def _hash_key(key: str) -> str:
    secret_key = get_secret_key()
    return hmac.new(secret_key.encode(), key.encode(), "sha256").hexdigest()


def _find_current_counter(key: str) -> RateLimitCounter | None:
    return get_db().scalar(
        select(RateLimitCounter).where(
            RateLimitCounter.key_hash == _hash_key(key), RateLimitCounter.expires_at > get_now()
        )
    )
