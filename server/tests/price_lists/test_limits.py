"""Runs `purser preview-price-list` under a memory cap, on files that would exceed it if they were loaded."""

import subprocess
import sys
from pathlib import Path

import pytest

from tests.price_lists.files import (
    SHEET_PATH,
    create_long_list,
    create_workbook,
    replace_members,
    wrap_sheet_data,
)

MEGABYTE = 1024 * 1024
MEMORY_CAP_KILOBYTES = 900 * 1024
CPU_LIMIT_SECONDS = 15


def create_inflating_workbook():
    return replace_members(
        create_workbook([["SKU"]]), {SHEET_PATH: wrap_sheet_data(*[b" " * MEGABYTE] * 210)}
    )


def create_sparse_workbook():
    """Two cells span a range of 90 million."""
    cells = b'<row r="1"><c r="A1"><v>1</v></c></row><row r="1000000"><c r="CL1000000"><v>1</v></c></row>'
    return replace_members(create_workbook([["SKU"]]), {SHEET_PATH: wrap_sheet_data(cells)})


def create_shared_string_workbook():
    """90,000 cells refer to one string of 30,000 characters: 2.7 GB of text."""
    rows = [b'<row><c t="s"><v>0</v></c></row>'] * 90_000
    strings = [b"<sst><si><t>", b"x" * 30_000, b"</t></si></sst>"]
    members = {SHEET_PATH: wrap_sheet_data(*rows), "xl/sharedStrings.xml": strings}
    return replace_members(create_workbook([["SKU"]]), members)


@pytest.mark.skipif(sys.platform != "linux", reason="Only Linux enforces RLIMIT_AS.")
@pytest.mark.parametrize(
    "create_content",
    [
        pytest.param(lambda: b"x" * (25 * MEGABYTE + 1), id="bytes"),
        pytest.param(lambda: create_long_list(100_001), id="rows"),
        pytest.param(lambda: b"SKU,Name,Price\n" + b"," * (20 * MEGABYTE), id="cells"),
        pytest.param(create_inflating_workbook, id="inflating"),
        pytest.param(create_sparse_workbook, id="sparse"),
        pytest.param(create_shared_string_workbook, id="shared-string"),
    ],
)
def test_oversized_file_is_refused_within_the_memory_cap(tmp_path, create_content):
    path = tmp_path / "prices"
    path.write_bytes(create_content())
    script = f'ulimit -v {MEMORY_CAP_KILOBYTES} && ulimit -t {CPU_LIMIT_SECONDS} && exec "$@"'
    program = Path(sys.executable).with_name("purser")

    result = subprocess.run(
        ["sh", "-c", script, "sh", program, "preview-price-list", path],
        capture_output=True,
        text=True,
        check=False,
    )

    assert result.stderr == "Error: A price list may have at most 100000 rows and 25 MB.\n"
