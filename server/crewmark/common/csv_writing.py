"""Streams CSV files that a spreadsheet opens correctly and safely."""

import csv
import io
from collections.abc import Iterable, Iterator

from django.http import StreamingHttpResponse
from django.utils.http import content_disposition_header

# Without it, Excel decodes the file in the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = {"=", "+", "-", "@", "\t", "\r"}
CHUNK_LENGTH = 64 * 1024


def stream_csv(header: Iterable[str], rows: Iterable[Iterable[object]]) -> Iterator[str]:
    """Yield the file in chunks, reading `rows` only as far as needed. None is an empty cell."""
    buffer = io.StringIO()
    writer = csv.writer(buffer)
    buffer.write(BYTE_ORDER_MARK)
    writer.writerow(header)
    for row in rows:
        writer.writerow(_escape_formulas(row))
        if buffer.tell() >= CHUNK_LENGTH:
            yield buffer.getvalue()
            buffer.seek(0)
            buffer.truncate()
    yield buffer.getvalue()


def build_csv_response(file_name: str, chunks: Iterable[str]) -> StreamingHttpResponse:
    return StreamingHttpResponse(
        chunks,
        content_type="text/csv; charset=utf-8",
        headers={"Content-Disposition": content_disposition_header(True, file_name)},
    )


def _escape_formulas(row: Iterable[object]) -> list[object]:
    """Prefix an apostrophe to text that a spreadsheet would evaluate."""
    return [
        f"'{cell}" if isinstance(cell, str) and cell[:1] in FORMULA_PREFIXES else cell
        for cell in row
    ]
