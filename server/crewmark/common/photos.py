"""Validates uploaded photos and re-encodes them for storage."""

import hashlib
import struct
from dataclasses import dataclass
from io import BytesIO
from typing import Any

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from PIL import ExifTags, Image, ImageOps
from rest_framework import serializers

from crewmark.common.errors import PayloadTooLargeError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_UPLOAD_BYTES = 5 * 1024 * 1024
MAX_UPLOAD_PIXELS = 25_000_000
MAX_STORED_BYTES = 200_000
MAX_STORED_SIDE_PX = 1280
JPEG_QUALITY = 80
UPRIGHT_ORIENTATION = 1


@dataclass(frozen=True)
class Photo:
    """An upright RGB image without metadata, and the digest of the bytes that were uploaded."""

    image: Image.Image
    sha256: str


@extend_schema_field(OpenApiTypes.BINARY)
class PhotoField(serializers.Field[Photo, Any, Any, Any]):
    def to_internal_value(self, data: Any) -> Photo:
        upload = serializers.FileField().to_internal_value(data)
        if upload.size > MAX_UPLOAD_BYTES:
            raise PayloadTooLargeError(
                f"{self.field_name}: size_bytes={upload.size} exceeds "
                f"limit_bytes={MAX_UPLOAD_BYTES} (5 MB)"
            )
        return decode_photo(upload.read())


def decode_photo(content: bytes) -> Photo:
    """Decode `content` completely; raise ValidationError if it is not a usable image."""
    try:
        source = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if source.width * source.height > MAX_UPLOAD_PIXELS:
            raise Image.DecompressionBombError
        source.thumbnail((MAX_STORED_SIDE_PX, MAX_STORED_SIDE_PX), reducing_gap=1)
        image = _remove_metadata(source)
    except Image.DecompressionBombError as error:
        message = f"pixel count exceeds limit={MAX_UPLOAD_PIXELS} (25 megapixels)"
        raise serializers.ValidationError(message, code="too_many_pixels") from error
    except (OSError, SyntaxError, ValueError) as error:
        message = "file is not a complete JPEG, PNG or WebP image"
        raise serializers.ValidationError(message, code="invalid_image") from error
    if 0 in image.size:
        message = f"image is too narrow to scale to max_side_px={MAX_STORED_SIDE_PX}"
        raise serializers.ValidationError(message, code="invalid_image")
    return Photo(image=image, sha256=hashlib.sha256(content).hexdigest())


def encode_jpeg(image: Image.Image) -> bytes:
    """Encode `image` in at most MAX_STORED_BYTES, shrinking it as far as necessary."""
    while True:
        output = BytesIO()
        image.save(output, "JPEG", quality=JPEG_QUALITY)
        if output.tell() <= MAX_STORED_BYTES:
            return output.getvalue()
        image = ImageOps.scale(image, 0.8)


def _remove_metadata(source: Image.Image) -> Image.Image:
    """Return an RGB copy of `source` with its EXIF orientation applied and nothing else kept."""
    image = source.convert("RGB")
    image.info.clear()
    # `exif_transpose` rewrites every tag that it finds, and raises on a malformed one.
    image.getexif()[ExifTags.Base.Orientation] = _read_orientation(source)
    ImageOps.exif_transpose(image, in_place=True)
    return image


def _read_orientation(image: Image.Image) -> object:
    try:
        return image.getexif().get(ExifTags.Base.Orientation, UPRIGHT_ORIENTATION)
    except (IndexError, SyntaxError, struct.error):
        # The pixels are intact, so malformed EXIF is no reason to refuse a punch.
        return UPRIGHT_ORIENTATION
