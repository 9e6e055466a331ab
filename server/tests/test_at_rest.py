from uuid import uuid4

import pytest
from cryptography.exceptions import InvalidTag

from app.at_rest import decrypt_text, encrypt_text


async def test_text_round_trips(context):
    row_id = uuid4()

    assert decrypt_text(context, row_id, encrypt_text(context, row_id, "müde")) == "müde"


async def test_equal_texts_have_different_ciphertexts(context):
    row_id = uuid4()

    assert encrypt_text(context, row_id, "same") != encrypt_text(context, row_id, "same")


async def test_ciphertext_of_another_row_does_not_decrypt(context):
    ciphertext = encrypt_text(context, uuid4(), "text")

    with pytest.raises(InvalidTag):
        decrypt_text(context, uuid4(), ciphertext)
