"""Re-encodes uploads, so that no byte of the original file or its metadata reaches a member."""

import struct
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from app.posts.errors import ImageTooLargeError, InvalidImageError
from app.posts.schemas import ImageSize

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 16_000_000
FULL_EDGE_LENGTH = 1600
THUMBNAIL_EDGE_LENGTH = 800
JPEG_QUALITY = 82


@dataclass(frozen=True)
class EncodedImage:
    width: int
    height: int
    files: dict[ImageSize, bytes]


def decode_image(content: bytes) -> Image.Image:
    try:
        # Opening reads the header only, so the limit applies before pixels are allocated.
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise ImageTooLargeError
        return ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError:
        raise ImageTooLargeError from None
    except (OSError, SyntaxError, ValueError, struct.error):
        raise InvalidImageError from None


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def reencode_image(content: bytes) -> EncodedImage:
    source = decode_image(content)
    source.thumbnail((FULL_EDGE_LENGTH, FULL_EDGE_LENGTH))
    # Pillow copies the comment of a decoded image on save. A new image has no metadata at all.
    full = Image.new("RGB", source.size, "white")
    full.paste(source, mask=source)
    thumbnail = full.copy()
    thumbnail.thumbnail((THUMBNAIL_EDGE_LENGTH, THUMBNAIL_EDGE_LENGTH))
    return EncodedImage(
        full.width, full.height, {"full": encode_jpeg(full), "thumbnail": encode_jpeg(thumbnail)}
    )
