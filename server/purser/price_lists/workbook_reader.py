"""A program that reads a workbook from stdin and writes its visible sheets to stdout as JSON.

It is a process of its own because calamine allocates a sheet's whole bounding box and aborts if that fails:
a 5 KB workbook with two distant cells would otherwise take 3 GB of the API process's memory.
"""

import io
import json
import sys
from typing import Any

from python_calamine import CalamineError, CalamineSheet, CalamineWorkbook, SheetTypeEnum, SheetVisibleEnum

from purser.price_lists.limits import (
    MAX_CELL_COUNT,
    MAX_LEADING_ROW_COUNT,
    MAX_ROW_COUNT,
    MAX_WORKBOOK_MEMORY_BYTES,
    MAX_WORKBOOK_TEXT_BYTES,
)

EXIT_UNREADABLE = 2
EXIT_TOO_LARGE = 3


def limit_memory() -> None:
    # Other systems do not enforce RLIMIT_AS.
    if sys.platform == "linux":
        import resource

        _, inherited_limit = resource.getrlimit(resource.RLIMIT_AS)
        limit = MAX_WORKBOOK_MEMORY_BYTES
        if inherited_limit != resource.RLIM_INFINITY:
            limit = min(limit, inherited_limit)
        resource.setrlimit(resource.RLIMIT_AS, (limit, limit))
        resource.setrlimit(resource.RLIMIT_CORE, (0, 0))


def read_rows(sheet: CalamineSheet) -> list[tuple[int, list[Any]]]:
    """Return the non-empty rows with their numbers."""
    if (sheet.total_height + 1) * (sheet.total_width + 1) > MAX_CELL_COUNT:
        sys.exit(EXIT_TOO_LARGE)
    rows = enumerate(sheet.to_python(skip_empty_area=False), start=1)
    filled_rows = [(number, cells) for number, cells in rows if cells.count("") < len(cells)]
    if len(filled_rows) > MAX_ROW_COUNT + MAX_LEADING_ROW_COUNT:
        sys.exit(EXIT_TOO_LARGE)
    return filled_rows


def read_sheets(content: bytes) -> dict[str, list[tuple[int, list[Any]]]]:
    workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
    return {
        sheet.name: read_rows(workbook.get_sheet_by_name(sheet.name, load_merged_cells=False))
        for sheet in workbook.sheets_metadata
        if sheet.typ == SheetTypeEnum.WorkSheet and sheet.visible == SheetVisibleEnum.Visible
    }


def convert_workbook() -> None:
    limit_memory()
    try:
        output = json.dumps(read_sheets(sys.stdin.buffer.read()), default=str).encode()
    except (CalamineError, OSError, ValueError):
        sys.exit(EXIT_UNREADABLE)
    if len(output) > MAX_WORKBOOK_TEXT_BYTES:
        sys.exit(EXIT_TOO_LARGE)
    sys.stdout.buffer.write(output)


if __name__ == "__main__":
    convert_workbook()
