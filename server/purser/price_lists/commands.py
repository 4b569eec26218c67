"""The `preview-price-list` and `import-price-list` commands."""

import json
from dataclasses import asdict
from datetime import datetime
from decimal import Decimal
from pathlib import Path
from typing import Annotated, Any

import typer
from pydantic import ValidationError

from purser.catalogue.models import Supplier
from purser.core.database import begin_snapshot
from purser.core.errors import convert_validation_error
from purser.core.file_storage import MAX_UPLOAD_BYTES
from purser.core.schemas import format_decimal
from purser.organisations.commands import resolve_record_id
from purser.organisations.models import Organisation
from purser.price_lists.columns import FIELDS
from purser.price_lists.numbers import DecimalSeparator
from purser.price_lists.parser import PriceListRow
from purser.price_lists.preview import count_plan
from purser.price_lists.schemas import ImportSettings
from purser.price_lists.tasks import begin_import, parse_file

app = typer.Typer()

FileArgument = Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="A CSV or XLSX file.")]
ColumnOption = Annotated[
    list[str] | None,
    typer.Option(
        "--column",
        metavar="FIELD=HEADER",
        help=f"FIELD is one of: {', '.join(FIELDS)}. An empty HEADER leaves the field out.",
    ),
]
SeparatorOption = Annotated[DecimalSeparator | None, typer.Option(help="For prices such as 1,250.")]
SheetOption = Annotated[str | None, typer.Option(help="For a workbook with several price lists.")]


def build_settings(column_options: list[str] | None, **values: Any) -> ImportSettings:
    columns = {}
    for option in column_options or []:
        field, separator, header = option.partition("=")
        if not separator or field not in FIELDS:
            message = f"{option!r} is not FIELD=HEADER with FIELD one of {', '.join(FIELDS)}"
            raise typer.BadParameter(message, param_hint="--column")
        columns[field] = header or None
    try:
        return ImportSettings.model_validate({"columns": columns, **values})
    except ValidationError as error:
        raise convert_validation_error(error) from error


def read_rows(path: Path, settings: ImportSettings) -> list[PriceListRow]:
    with path.open("rb") as stream:
        return parse_file(stream.read(MAX_UPLOAD_BYTES + 1), settings)


def format_optional_decimal(value: Decimal | None) -> str | None:
    return None if value is None else format_decimal(value)


@app.command()
def preview_price_list(
    file: FileArgument,
    columns: ColumnOption = None,
    decimal_separator: SeparatorOption = None,
    sheet: SheetOption = None,
) -> None:
    """Print one JSON line per data row. Needs no database."""
    for row in read_rows(
        file, build_settings(columns, decimal_separator=decimal_separator, sheet_name=sheet)
    ):
        line = {
            "rowNumber": row.row_number,
            "sku": row.sku,
            "name": row.name,
            "unitPrice": format_optional_decimal(row.unit_price),
            "barcode": row.normalised_barcode,
            "category": row.category,
            "taxRate": format_optional_decimal(row.tax_rate),
            "packLabel": row.pack_label,
            "unit": row.pack and row.pack.unit,
            "packSize": row.pack and format_decimal(row.pack.size),
            "piecesPerPack": row.pack and row.pack.piece_count,
            "validationErrors": [asdict(error) for error in row.errors],
        }
        print(json.dumps(line, ensure_ascii=False))


@app.command()
def import_price_list(
    file: FileArgument,
    organisation: Annotated[str, typer.Option(help="Name or id.")],
    supplier: Annotated[str, typer.Option(help="Name or id.")],
    columns: ColumnOption = None,
    decimal_separator: SeparatorOption = None,
    sheet: SheetOption = None,
    valid_from: Annotated[datetime | None, typer.Option(formats=["%Y-%m-%d"], help="Default: today.")] = None,
    deactivate_missing: Annotated[
        bool, typer.Option(help="Deactivate articles that the list lacks.")
    ] = False,
) -> None:
    """Create and update the supplier's articles by SKU, in one transaction."""
    settings = build_settings(
        columns,
        decimal_separator=decimal_separator,
        sheet_name=sheet,
        valid_from=valid_from and valid_from.date(),
        deactivate_missing=deactivate_missing,
    )
    rows = read_rows(file, settings)
    with begin_snapshot() as session:
        org_id = resolve_record_id(session, Organisation, organisation)
        supplier_id = resolve_record_id(session, Supplier, supplier, Supplier.org_id == org_id)
    with begin_import(org_id, supplier_id, rows, settings) as (_, plan):
        counts = count_plan(plan)
    for row, errors in plan.problems:
        for error in errors:
            typer.echo(f"Row {row.row_number}: {error.field} {error.value!r}: {error.code}", err=True)
    summary = (
        f"{counts.new} new, {counts.changed} changed, {counts.unchanged} unchanged, {counts.skipped} skipped"
    )
    typer.echo(f"{summary}, {counts.deactivated} deactivated" if deactivate_missing else summary)
