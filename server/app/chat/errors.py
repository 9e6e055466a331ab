from app.errors import ApiError


class ChatUnavailableError(ApiError):
    """A block or the contact's suspension stops this conversation."""

    status_code = 403
    code = "chat_unavailable"


class SameAccountError(ApiError):
    """contactId is a profile of the caller's own account."""

    status_code = 422
    code = "chat_same_account"


class ConversationLimitError(ApiError):
    """The profile has opened the maximum number of conversations."""

    status_code = 422
    code = "conversation_limit_reached"
