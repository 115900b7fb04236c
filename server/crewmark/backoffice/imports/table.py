"""Parses the rows of an uploaded file. Every import reads through here."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Any

from django.core.exceptions import ValidationError

from crewmark.backoffice.imports.cells import clean_cell
from crewmark.backoffice.imports.errors import ImportRefusedError, Problem
from crewmark.backoffice.imports.file_formats import Sheet, has_embedded_row, list_candidate_sheets
from crewmark.backoffice.imports.header import Column, Header, select_sheet

MAX_ROW_COUNT = 20_000
# A tiny file can describe billions of empty cells. The first bound is a worksheet's height.
MAX_ROW_NUMBER = 1_048_576
MAX_CELL_COUNT = 5_000_000


@dataclass(frozen=True)
class Row:
    """`values` has None for a blank cell, and no key for an invalid cell or an absent column."""

    number: int
    values: dict[str, Any]


@dataclass
class Table:
    column_names: list[str]
    ignored_headings: list[str]
    rows: list[Row] = field(default_factory=list)
    problems: list[Problem] = field(default_factory=list)

    def add_problem(self, row: Row, column_name: str, message: str) -> None:
        self.problems.append(Problem(message, row.number, column_name))

    def raise_for_problems(self) -> None:
        if self.problems:
            raise ImportRefusedError(self.problems)


def read_table(content: bytes, columns: Sequence[Column]) -> Table:
    """Return the rows below the header. Invalid cells are collected in `Table.problems`."""
    sheet, header = select_sheet(list_candidate_sheets(content), columns)
    table = Table(
        column_names=[column.name for column in header.columns_by_index.values()],
        ignored_headings=[
            heading.strip()
            for index, heading in enumerate(header.headings)
            if heading.strip() and index not in header.columns_by_index
        ],
    )
    for row_number, cells in _collect_lines(sheet, header).items():
        _append_row(table, header, row_number, cells)
    return table


def _collect_lines(sheet: Sheet, header: Header) -> dict[int, list[str]]:
    """Return the lines that are not blank, by row number."""
    lines = {}
    cell_count = 0
    for row_number, cells in enumerate(sheet, start=header.row_number + 1):
        cell_count += len(cells)
        if "".join(cells).strip():
            lines[row_number] = cells
        if len(lines) > MAX_ROW_COUNT:
            raise ImportRefusedError.from_message(
                f"The file has more than {MAX_ROW_COUNT:,} rows. Split it into smaller files."
            )
        if row_number > MAX_ROW_NUMBER or cell_count > MAX_CELL_COUNT:
            raise ImportRefusedError.from_message(
                "The file has millions of empty cells. Copy the rows to import into a new file."
            )
    if not lines:
        raise ImportRefusedError.from_message("The file has no rows below its header.")
    return lines


def _append_row(table: Table, header: Header, row_number: int, cells: list[str]) -> None:
    row = Row(row_number, {})
    if message := _check_cell_boundaries(header, cells):
        table.add_problem(row, "", message)
        return
    for index, column in header.columns_by_index.items():
        try:
            row.values[column.name] = _parse_cell(
                column, cells[index] if index < len(cells) else ""
            )
        except ValidationError as error:
            table.add_problem(row, column.name, error.messages[0])
    table.rows.append(row)


def _check_cell_boundaries(header: Header, cells: list[str]) -> str | None:
    """Describe a stray delimiter or quotation mark, either of which would misplace values."""
    if "".join(cells[len(header.headings) :]).strip():
        return (
            "The row has more cells than the header. Put a value with a comma in quotation marks."
        )
    if any(has_embedded_row(cell, len(header.headings)) for cell in cells):
        return "A cell runs on into the next rows. Close or remove its quotation mark."
    return None


def _parse_cell(column: Column, cell: str) -> Any:
    if text := clean_cell(cell):
        return column.parse_value(text)
    if column.is_required:
        raise ValidationError("This cell is required.")
    return None
