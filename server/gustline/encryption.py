"""Encrypts or hashes the secrets that the database holds. The encryption key is derived from SECRET_KEY."""

import hashlib
from base64 import urlsafe_b64encode
from functools import cache

from cryptography.fernet import Fernet

from gustline.settings import get_secret_key


def hash_secret(secret: str) -> str:
    """Return a fast, unsalted hash, which suits only a `secret` that cannot be guessed."""
    return hashlib.sha256(secret.encode()).hexdigest()


def encrypt_text(text: str) -> bytes:
    return _get_cipher().encrypt(text.encode())


def decrypt_text(ciphertext: bytes) -> str:
    """Raise `cryptography.fernet.InvalidToken` if SECRET_KEY has changed since `ciphertext` was made."""
    return _get_cipher().decrypt(ciphertext).decode()


def _get_cipher() -> Fernet:
    return _create_cipher(get_secret_key())


@cache
def _create_cipher(secret_key: str) -> Fernet:
    digest = hashlib.sha256(b"encryption:" + secret_key.encode()).digest()
    return Fernet(urlsafe_b64encode(digest))
