"""Encrypts secrets that the database must hold, with a key derived from SECRET_KEY."""

import hashlib
from base64 import urlsafe_b64encode
from functools import cache

from cryptography.fernet import Fernet

from gustline.settings import get_settings


def encrypt_text(text: str) -> bytes:
    return _get_cipher().encrypt(text.encode())


def decrypt_text(ciphertext: bytes) -> str:
    """Raise `cryptography.fernet.InvalidToken` if SECRET_KEY has changed since `ciphertext` was made."""
    return _get_cipher().decrypt(ciphertext).decode()


def _get_cipher() -> Fernet:
    return _create_cipher(get_settings().secret_key.get_secret_value())


@cache
def _create_cipher(secret_key: str) -> Fernet:
    digest = hashlib.sha256(b"encryption:" + secret_key.encode()).digest()
    return Fernet(urlsafe_b64encode(digest))
