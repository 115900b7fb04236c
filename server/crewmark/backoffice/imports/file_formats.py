"""Turns the bytes of a CSV or XLSX file into lines of text cells."""

import csv
import warnings
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from io import BytesIO, StringIO
from typing import Any
from zipfile import ZipFile

from crewmark.backoffice.imports.errors import ImportRefusedError

MEGABYTE = 1024 * 1024
MAX_FILE_BYTES = 5 * MEGABYTE
MAX_UNCOMPRESSED_BYTES = 30 * MEGABYTE

XLSX_SIGNATURE = b"PK\x03\x04"
# Excel 97-2003 workbooks and password-protected ones share this container.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
DELIMITERS = ",;\t|"

NOT_UTF8_MESSAGE = (
    "The file is not UTF-8 text. In Excel, choose Save As, then “CSV UTF-8” or “Excel Workbook”."
)

Sheet = Iterator[list[str]]


def list_candidate_sheets(content: bytes) -> list[Sheet]:
    """Return each visible worksheet, or a CSV file as read with each possible delimiter."""
    if len(content) > MAX_FILE_BYTES:
        raise ImportRefusedError.from_message(
            f"The file is larger than {MAX_FILE_BYTES // MEGABYTE} MB. Split it into smaller files."
        )
    if content.startswith(OLE_SIGNATURE):
        raise ImportRefusedError.from_message(
            "This is an old .xls workbook, or it has a password. Save it as .xlsx without one."
        )
    if content.startswith(XLSX_SIGNATURE):
        return _list_worksheets(content)
    text = _decode_text(content)
    return [_read_csv(text, delimiter) for delimiter in DELIMITERS]


def has_embedded_row(cell: str, column_count: int) -> bool:
    """Tell whether an unclosed quotation mark made `cell` absorb the CSV lines after its own."""
    _, _, later_lines = cell.partition("\n")
    return bool(later_lines) and max(map(later_lines.count, DELIMITERS)) >= column_count - 1


def _decode_text(content: bytes) -> str:
    # UTF-16 without a byte order mark decodes as UTF-8, with a NUL beside each letter.
    if b"\0" in content[:2]:
        raise ImportRefusedError.from_message(NOT_UTF8_MESSAGE)
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise ImportRefusedError.from_message(NOT_UTF8_MESSAGE) from error


def _read_csv(text: str, delimiter: str) -> Sheet:
    reader = csv.reader(StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True)
    try:
        yield from reader
    except csv.Error as error:
        raise ImportRefusedError.from_message(
            "A cell is far too long. Look for a quotation mark that is never closed."
        ) from error


def _list_worksheets(content: bytes) -> list[Sheet]:
    with _refuse_damaged_workbook():
        # zipfile stops at each member's declared size, so the sum bounds what gets decompressed.
        members = ZipFile(BytesIO(content)).infolist()
    if sum(member.file_size for member in members) > MAX_UNCOMPRESSED_BYTES:
        raise ImportRefusedError.from_message(
            f"The workbook holds more than {MAX_UNCOMPRESSED_BYTES // MEGABYTE} MB of data. "
            "Copy the rows to import into a new workbook."
        )
    # Imported on first use, as it adds 4 MB to every web worker.
    from openpyxl import load_workbook

    # openpyxl warns about formatting that it would not be able to save again.
    with _refuse_damaged_workbook(), warnings.catch_warnings(action="ignore"):
        workbook = load_workbook(BytesIO(content), read_only=True, data_only=True)
    return [
        _read_worksheet(worksheet)
        for worksheet in workbook.worksheets
        if worksheet.sheet_state == "visible"
    ]


def _read_worksheet(worksheet: Any) -> Sheet:
    # Some programs declare a smaller range than they fill.
    worksheet.reset_dimensions()
    with _refuse_damaged_workbook():
        for cells in worksheet.iter_rows():
            yield [_format_cell(cell) for cell in cells]


def _format_cell(cell: Any) -> str:
    match cell.value:
        case None:
            return ""
        case bool():
            return str(cell.value)
        case datetime():
            return str(cell.value.date())
        case int() | float() if float(cell.value).is_integer():
            # A format such as 000 displays the number 7 as 007.
            is_zero_padded = set(cell.number_format) == {"0"}
            return str(int(cell.value)).zfill(len(cell.number_format) if is_zero_padded else 0)
    return str(cell.value)


@contextmanager
def _refuse_damaged_workbook() -> Iterator[None]:
    try:
        yield
    # openpyxl has no error type of its own for malformed archives, XML or values.
    except Exception as error:
        raise ImportRefusedError.from_message(
            "The file cannot be read as an Excel workbook. Save it again as .xlsx or CSV UTF-8."
        ) from error
