from app.errors import ApiError


class KeyMismatchError(ApiError):
    """The account has no key, or its keyVersion differs from the record's."""

    status_code = 409
    code = "key_version_mismatch"


class KeyAlreadyRegisteredError(ApiError):
    """The account already has a different key."""

    status_code = 409
    code = "key_already_registered"


class StorageLimitError(ApiError):
    """The account's records exceed the storage limit."""

    status_code = 413
    code = "storage_limit_reached"
