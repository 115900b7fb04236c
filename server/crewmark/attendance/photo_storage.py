"""Stores punch photos under MEDIA_ROOT, which no URL serves directly."""

import os
from pathlib import PurePath

from django.core.files.base import ContentFile, File
from django.core.files.storage import FileSystemStorage

from crewmark.attendance.models import Punch
from crewmark.common.errors import NotFoundError


def save_punch_photo(punch: Punch, jpeg: bytes) -> None:
    """Return once `jpeg` is on disk, because the phone deletes its copy after the response."""
    storage = _get_storage()
    relative_path = PurePath(storage.save(_get_file_name(punch), ContentFile(jpeg)))
    # A new file or directory survives a power cut only if its parent is flushed too.
    for path in (relative_path, *relative_path.parents):
        _flush_to_disk(storage.path(str(path)))


def open_punch_photo(punch: Punch) -> "File[bytes]":
    try:
        return _get_storage().open(_get_file_name(punch))
    except FileNotFoundError as error:
        raise NotFoundError(f"punch_id={punch.id} has no photo") from error


def _flush_to_disk(path: str) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def _get_storage() -> FileSystemStorage:
    # A retry after a failed commit overwrites the first attempt's file instead of orphaning it.
    return FileSystemStorage(allow_overwrite=True)


def _get_file_name(punch: Punch) -> str:
    return f"punches/{punch.company_id}/{punch.id.hex[:2]}/{punch.id}.jpg"
