"""Empty files with the right header, for administrators to fill in."""

from collections.abc import Sequence
from io import BytesIO

from crewmark.backoffice.imports.cells import parse_date
from crewmark.backoffice.imports.header import Column

COLUMN_WIDTH = 22


def build_xlsx_template(columns: Sequence[Column]) -> bytes:
    # Imported on first use, as it adds 4 MB to every web worker.
    from openpyxl import Workbook
    from openpyxl.styles import Font
    from openpyxl.styles.numbers import FORMAT_DATE_YYYYMMDD2, FORMAT_TEXT

    workbook = Workbook()
    worksheet = workbook.active
    for column_number, column in enumerate(columns, start=1):
        cell = worksheet.cell(row=1, column=column_number, value=column.name)
        cell.font = Font(name="Calibri", size=11, bold=True)
        dimensions = worksheet.column_dimensions[cell.column_letter]
        dimensions.width = COLUMN_WIDTH
        # In a text column, Excel keeps the zeros of 007.
        is_date = column.parse_value is parse_date
        dimensions.number_format = FORMAT_DATE_YYYYMMDD2 if is_date else FORMAT_TEXT
    worksheet.freeze_panes = "A2"
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()
