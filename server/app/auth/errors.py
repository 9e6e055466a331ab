from app.errors import ApiError


class InvalidCodeError(ApiError):
    """The sign-in code is wrong, used or expired."""

    status_code = 401
    code = "invalid_code"


class InvalidTokenError(ApiError):
    """The access token is missing, invalid or expired."""

    status_code = 401
    code = "invalid_token"


class SessionExpiredError(ApiError):
    """The refresh token is unknown or expired."""

    status_code = 401
    code = "session_expired"


class SessionRevokedError(ApiError):
    """The device was signed out remotely, or the account was deleted."""

    status_code = 401
    code = "session_revoked"


class ReauthenticationRequiredError(ApiError):
    """The device has not redeemed a sign-in code in the last 5 minutes."""

    status_code = 403
    code = "reauthentication_required"
