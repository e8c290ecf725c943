import unicodedata

from passlib.context import CryptContext

# The Argon2id parameters that OWASP recommends: 19 MiB, 2 passes, 1 lane.
_context = CryptContext(schemes=["argon2"], argon2__memory_cost=19456, argon2__rounds=2, argon2__parallelism=1)


def hash_password(password: str) -> str:
    return _context.hash(_normalize_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """With `password_hash` None, passlib verifies a dummy hash, so the duration does not reveal an unknown account."""
    return _context.verify(_normalize_password(password), password_hash)


def _normalize_password(password: str) -> str:
    """Keyboards encode an accented letter in different ways."""
    return unicodedata.normalize("NFKC", password)
