from dataclasses import dataclass
from typing import Self

MAX_LISTED_PROBLEM_COUNT = 100


@dataclass(frozen=True)
class Problem:
    """One reason to refuse a file, worded for the administrator who has to fix it."""

    message: str
    row_number: int | None = None
    column: str = ""

    def __str__(self) -> str:
        if self.row_number is None:
            return self.message
        column_suffix = f", column {self.column}" if self.column else ""
        return f"Row {self.row_number}{column_suffix}: {self.message}"


class ImportRefusedError(Exception):
    """Nothing was imported. `problems` holds the first of `problem_count` problems, by row."""

    def __init__(self, problems: list[Problem]) -> None:
        ordered_problems = sorted(problems, key=lambda problem: problem.row_number or 0)
        self.problems = ordered_problems[:MAX_LISTED_PROBLEM_COUNT]
        self.problem_count = len(problems)
        super().__init__("\n".join(map(str, self.problems)))

    @classmethod
    def from_message(cls, message: str, row_number: int | None = None) -> Self:
        return cls([Problem(message, row_number)])
