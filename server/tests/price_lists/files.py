"""Builds the files that the tests import."""

import io
import zipfile

import openpyxl

SHEET_PATH = "xl/worksheets/sheet1.xml"


def create_workbook(rows, **further_sheets):
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for name, sheet_rows in ({"Prices": rows} | further_sheets).items():
        sheet = workbook.create_sheet(name)
        for row in sheet_rows:
            sheet.append(row)
    stream = io.BytesIO()
    workbook.save(stream)
    return stream.getvalue()


def replace_members(workbook, chunks_by_path):
    """Return `workbook` with each given member written from its chunks."""
    stream = io.BytesIO()
    with (
        zipfile.ZipFile(io.BytesIO(workbook)) as source,
        zipfile.ZipFile(stream, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as target,
    ):
        for path in sorted({*source.namelist(), *chunks_by_path}):
            with target.open(path, "w") as member:
                member.writelines(chunks_by_path.get(path) or [source.read(path)])
    return stream.getvalue()


def wrap_sheet_data(*chunks):
    namespace = b"http://schemas.openxmlformats.org/spreadsheetml/2006/main"
    return [b'<worksheet xmlns="%s"><sheetData>' % namespace, *chunks, b"</sheetData></worksheet>"]


def create_long_list(row_count):
    rows = (f"{index:06d};Article {index};{1 + index % 90},40;6 x 1 L" for index in range(row_count))
    return "\n".join(["SKU;Name;Price;Pack", *rows]).encode()
