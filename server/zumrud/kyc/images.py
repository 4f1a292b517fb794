"""Checks an uploaded photo and re-encodes it without metadata."""

import struct
from io import BytesIO

from flask import request
from PIL import Image, ImageOps, UnidentifiedImageError
from werkzeug.exceptions import RequestEntityTooLarge

from zumrud.kyc.errors import (
    PhotoCorruptError,
    PhotoTooLargeError,
    PhotoTooSmallError,
    PhotoUnsupportedError,
)

MAX_PHOTO_BYTES = 5 * 1024 * 1024
MAX_PIXEL_COUNT = 16_000_000
MIN_SIDE_PIXELS = 480
JPEG_QUALITY = 90
SIZE_LIMITS = {"max_bytes": MAX_PHOTO_BYTES, "max_pixel_count": MAX_PIXEL_COUNT}
# The OpenAPI request body of a route that calls `read_request_photo`.
PHOTO_REQUEST_BODY = {
    "required": True,
    "description": f"At most {MAX_PHOTO_BYTES} bytes and {MAX_PIXEL_COUNT} pixels.",
    "content": {
        media_type: {"schema": {"type": "string", "format": "binary"}}
        for media_type in ("image/jpeg", "image/png")
    },
}


def read_request_photo() -> bytes:
    request.max_content_length = MAX_PHOTO_BYTES
    try:
        return request.get_data()
    except RequestEntityTooLarge:
        raise PhotoTooLargeError(**SIZE_LIMITS) from None


def sanitize_photo(data: bytes) -> bytes:
    """Return `data` as an upright JPEG that holds pixels only."""
    try:
        with Image.open(BytesIO(data), formats=["JPEG", "PNG"]) as image:
            # `open` reads only the header, so an oversized image is never decoded.
            check_dimensions(image.width, image.height)
            upright_image = ImageOps.exif_transpose(image).convert("RGB")
    except UnidentifiedImageError:
        raise PhotoUnsupportedError from None
    except Image.DecompressionBombError:
        raise PhotoTooLargeError(**SIZE_LIMITS) from None
    except (OSError, SyntaxError, ValueError, LookupError, TypeError, struct.error):
        # Pillow has no one error type for damaged pixel data, chunks and EXIF tags.
        raise PhotoCorruptError from None

    upright_image.info.clear()
    output = BytesIO()
    upright_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def check_dimensions(width: int, height: int) -> None:
    if width * height > MAX_PIXEL_COUNT:
        raise PhotoTooLargeError(**SIZE_LIMITS)
    if min(width, height) < MIN_SIDE_PIXELS:
        raise PhotoTooSmallError(min_side_pixels=MIN_SIDE_PIXELS)
