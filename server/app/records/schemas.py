from typing import Annotated, Literal, Self

from pydantic import Field, StringConstraints, model_validator

from app.schemas import BASE64_PATTERN, MAX_SAFE_INTEGER, Nonce, Schema

MAX_BATCH_SIZE = 500
MAX_CIPHERTEXT_LENGTH = 65_536

# Ids stay text: the ciphertext repeats them, so they must return exactly as they were sent.
RecordId = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]
RecordType = Literal["profile", "profileData"]
WriteStatus = Literal[
    "stored", "conflict", "profile_deleted", "profile_missing", "profile_limit_reached"
]


class EncryptedRecord(Schema):
    type: RecordType
    id: RecordId
    profile_id: RecordId
    updated_at: Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER, description="Epoch milliseconds")]
    is_deleted: bool
    key_version: Annotated[int, Field(ge=1, le=2**31 - 1)]
    nonce: Nonce
    ciphertext: Annotated[
        str, StringConstraints(max_length=MAX_CIPHERTEXT_LENGTH, pattern=BASE64_PATTERN)
    ]

    @model_validator(mode="after")
    def check_profile_id(self) -> Self:
        if (self.type == "profile") != (self.id == self.profile_id):
            raise ValueError("profileId must equal id exactly when type is 'profile'")
        return self


class RecordBatch(Schema):
    records: Annotated[list[EncryptedRecord], Field(min_length=1, max_length=MAX_BATCH_SIZE)]

    @model_validator(mode="after")
    def check_unique_ids(self) -> Self:
        if len({record.id for record in self.records}) != len(self.records):
            raise ValueError("records must not repeat an id")
        return self


class WriteResult(Schema):
    id: str
    status: WriteStatus
    current: EncryptedRecord | None = Field(
        default=None,
        description="The server's copy on `conflict`; the tombstone on `profile_deleted`",
    )


class BatchResult(Schema):
    results: list[WriteResult]


class KeyRegistration(Schema):
    key_check: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9+/]{43}=$")]
    wrapped_data_key: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9+/]{96}$")]


class AccountKey(KeyRegistration):
    key_version: int


class AccountKeyStatus(Schema):
    key: AccountKey | None
    key_version: int = Field(description="Without a key, the version that the next one gets")
