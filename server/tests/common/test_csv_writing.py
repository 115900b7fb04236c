import csv
import io
import itertools
from decimal import Decimal

import pytest

from crewmark.common.csv_writing import CHUNK_LENGTH, build_csv_response, stream_csv


def parse_rows(chunks):
    return list(csv.reader(io.StringIO("".join(chunks), newline="")))[1:]


def test_response_is_utf_8_with_one_byte_order_mark():
    response = build_csv_response("names.csv", stream_csv(["name"], [["आशा"]]))

    assert response.getvalue() == "name\r\nआशा\r\n".encode("utf-8-sig")


@pytest.mark.parametrize("text", ["=1+1", "+91", "-Ali", "@SUM(A1)", "\t=1", "\r=1"])
def test_text_that_starts_like_a_formula_is_escaped(text):
    assert parse_rows(stream_csv(["name"], [[text]])) == [[f"'{text}"]]


def test_numbers_and_empty_cells_stay_plain():
    chunks = stream_csv("abcde", [[-5, 1234.5, Decimal("0.5"), None, ""]])

    assert "".join(chunks).splitlines()[1] == "-5,1234.5,0.5,,"


def test_separators_in_text_stay_in_one_cell():
    text = 'Rao, "Asha"\nJr'

    assert parse_rows(stream_csv(["name"], [[text]])) == [[text]]


def test_rows_are_read_only_as_chunks_are_consumed():
    rows = itertools.repeat(["x" * 98], 100_000)

    first_chunk = next(stream_csv(["text"], rows))

    assert len(first_chunk) < CHUNK_LENGTH + 100
    assert len(list(rows)) > 99_000


def test_no_row_is_lost_between_chunks():
    rows = [[str(index)] for index in range(30_000)]

    assert parse_rows(stream_csv(["index"], rows)) == rows
