"""Encrypts or hashes the secrets that the database holds. The encryption key is derived from SECRET_KEY."""

import hashlib
import secrets
from functools import cache

from cryptography.hazmat.primitives.ciphers.aead import AESGCM

from gustline.settings import get_secret_key

NONCE_BYTE_COUNT = 12


def hash_secret(secret: str) -> str:
    """Return a fast, unsalted hash, which suits only a `secret` that cannot be guessed."""
    return hashlib.sha256(secret.encode()).hexdigest()


def encrypt_text(text: str) -> bytes:
    """Return a random nonce followed by the AES-GCM ciphertext."""
    nonce = secrets.token_bytes(NONCE_BYTE_COUNT)
    return nonce + _get_cipher().encrypt(nonce, text.encode(), None)


def decrypt_text(ciphertext: bytes) -> str:
    """Raise `cryptography.exceptions.InvalidTag` if SECRET_KEY has changed since `ciphertext` was made."""
    return _get_cipher().decrypt(ciphertext[:NONCE_BYTE_COUNT], ciphertext[NONCE_BYTE_COUNT:], None).decode()


def _get_cipher() -> AESGCM:
    return _create_cipher(get_secret_key())


@cache
def _create_cipher(secret_key: str) -> AESGCM:
    return AESGCM(hashlib.sha256(b"encryption:" + secret_key.encode()).digest())
