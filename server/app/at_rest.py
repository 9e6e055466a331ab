"""AES-GCM encryption of content that the server must read but a database dump must not reveal."""

import os
from uuid import UUID

from cryptography.hazmat.primitives.ciphers.aead import AESGCM

from app.context import AppContext

NONCE_LENGTH = 12


def create_cipher(context: AppContext) -> AESGCM:
    return AESGCM(bytes.fromhex(context.compute_hmac("at-rest-key")))


def encrypt_bytes(context: AppContext, row_id: UUID, plaintext: bytes) -> bytes:
    """Return the nonce and the ciphertext, which decrypts only with the same `row_id`."""
    nonce = os.urandom(NONCE_LENGTH)
    return nonce + create_cipher(context).encrypt(nonce, plaintext, row_id.bytes)


def decrypt_bytes(context: AppContext, row_id: UUID, ciphertext: bytes) -> bytes:
    nonce, body = ciphertext[:NONCE_LENGTH], ciphertext[NONCE_LENGTH:]
    return create_cipher(context).decrypt(nonce, body, row_id.bytes)


def encrypt_text(context: AppContext, row_id: UUID, text: str) -> bytes:
    return encrypt_bytes(context, row_id, text.encode())


def decrypt_text(context: AppContext, row_id: UUID, ciphertext: bytes) -> str:
    return decrypt_bytes(context, row_id, ciphertext).decode()
