from app.errors import ApiError


class InvalidImageError(ApiError):
    """The file is not a complete JPEG, PNG or WebP image."""

    status_code = 422
    code = "invalid_image"


class ImageTooLargeError(ApiError):
    """The image exceeds the byte limit or the pixel limit."""

    status_code = 413
    code = "image_too_large"


class IdConflictError(ApiError):
    """id belongs to another member's post or image."""

    status_code = 409
    code = "id_conflict"
