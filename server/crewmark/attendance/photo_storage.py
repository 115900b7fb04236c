"""Stores punch photos under MEDIA_ROOT, which no URL serves directly."""

from django.core.files.base import ContentFile, File
from django.core.files.storage import FileSystemStorage

from crewmark.attendance.models import Punch
from crewmark.common.errors import NotFoundError


def save_punch_photo(punch: Punch, jpeg: bytes) -> None:
    _get_storage().save(_get_file_name(punch), ContentFile(jpeg))


def open_punch_photo(punch: Punch) -> "File[bytes]":
    try:
        return _get_storage().open(_get_file_name(punch))
    except FileNotFoundError as error:
        raise NotFoundError(f"punch_id={punch.id} has no photo") from error


def _get_storage() -> FileSystemStorage:
    # A retry after a failed commit overwrites the first attempt's file instead of orphaning it.
    return FileSystemStorage(allow_overwrite=True)


def _get_file_name(punch: Punch) -> str:
    return f"punches/{punch.company_id}/{punch.id.hex[:2]}/{punch.id}.jpg"
