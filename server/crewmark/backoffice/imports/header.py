"""Finds the header row, wherever it is and however its headings are spelled."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from itertools import islice
from typing import Any

from crewmark.backoffice.imports.cells import fold_heading, parse_text
from crewmark.backoffice.imports.errors import ImportRefusedError, Problem
from crewmark.backoffice.imports.file_formats import Sheet

MAX_HEADER_ROW_NUMBER = 30


@dataclass(frozen=True)
class Column:
    name: str
    description: str
    parse_value: Callable[[str], Any] = parse_text
    is_required: bool = False
    aliases: tuple[str, ...] = ()


@dataclass(frozen=True)
class Header:
    row_number: int
    headings: list[str]
    columns_by_index: dict[int, Column]


def select_sheet(sheets: list[Sheet], columns: Sequence[Column]) -> tuple[Sheet, Header]:
    """Return the one sheet that has `columns`, positioned below its header."""
    candidates = [(sheet, header) for sheet in sheets if (header := _find_header(sheet, columns))]
    matches = [
        (sheet, header) for sheet, header in candidates if not _check_header(header, columns)
    ]
    if len(matches) > 1:
        raise ImportRefusedError.from_message(
            "More than one sheet has these columns. Put all the rows on a single sheet."
        )
    if matches:
        return matches[0]
    if candidates:
        _, header = candidates[0]
        raise ImportRefusedError(_check_header(header, columns))
    required_names = ", ".join(column.name for column in columns if column.is_required)
    raise ImportRefusedError.from_message(
        f"The file has no header row. It needs one with the columns {required_names}."
    )


def _find_header(sheet: Sheet, columns: Sequence[Column]) -> Header | None:
    """Advance `sheet` past its first valid header. Without one, return the closest line."""
    columns_by_heading = {
        fold_heading(heading): column
        for column in columns
        for heading in (column.name, *column.aliases)
    }
    partial_headers = []
    for row_number, headings in enumerate(islice(sheet, MAX_HEADER_ROW_NUMBER), start=1):
        columns_by_index = {
            index: column
            for index, heading in enumerate(headings)
            if (column := columns_by_heading.get(fold_heading(heading)))
        }
        header = Header(row_number, headings, columns_by_index)
        if not _check_header(header, columns):
            return header
        if columns_by_index:
            partial_headers.append(header)
    return max(partial_headers, key=lambda header: len(header.columns_by_index), default=None)


def _check_header(header: Header, columns: Sequence[Column]) -> list[Problem]:
    problems = []
    for column in columns:
        heading_count = list(header.columns_by_index.values()).count(column)
        if heading_count == 0 and column.is_required:
            message = "This column is missing. Add it to the header."
            problems.append(Problem(message, header.row_number, column.name))
        elif heading_count > 1:
            message = "More than one heading means this column. Rename or remove the others."
            problems.append(Problem(message, header.row_number, column.name))
    return problems
