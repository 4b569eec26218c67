"""The `preview-price-list` and `import-price-list` commands."""

import json
from dataclasses import asdict
from datetime import datetime
from pathlib import Path
from typing import Annotated

import typer

from purser.catalogue.models import Supplier
from purser.core.database import begin_snapshot
from purser.core.schemas import format_decimal
from purser.organisations.commands import resolve_record_id
from purser.organisations.models import Organisation
from purser.price_lists.columns import FIELDS
from purser.price_lists.numbers import DecimalSeparator
from purser.price_lists.parser import PriceListRow, parse_price_list
from purser.price_lists.table import MAX_FILE_BYTES
from purser.price_lists.tasks import import_rows

app = typer.Typer()

FileArgument = Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="The price list.")]
ColumnOption = Annotated[
    list[str] | None,
    typer.Option("--column", metavar="FIELD=HEADER", help=f"FIELD is one of: {', '.join(FIELDS)}."),
]
SeparatorOption = Annotated[DecimalSeparator | None, typer.Option(help="For prices such as 1,250.")]


def parse_column_options(options: list[str]) -> dict[str, str]:
    chosen_headers = {}
    for option in options:
        field, separator, header = option.partition("=")
        if not separator or field not in FIELDS:
            message = f"{option!r} is not FIELD=HEADER with FIELD one of {', '.join(FIELDS)}"
            raise typer.BadParameter(message, param_hint="--column")
        chosen_headers[field] = header
    return chosen_headers


def parse_file(
    path: Path, columns: list[str] | None, separator: DecimalSeparator | None
) -> list[PriceListRow]:
    with path.open("rb") as stream:
        content = stream.read(MAX_FILE_BYTES + 1)
    return parse_price_list(content, parse_column_options(columns or []), separator)


@app.command()
def preview_price_list(
    file: FileArgument, columns: ColumnOption = None, decimal_separator: SeparatorOption = None
) -> None:
    """Print one JSON line per data row. Needs no database."""
    for row in parse_file(file, columns, decimal_separator):
        line = {
            "rowNumber": row.row_number,
            "sku": row.sku,
            "name": row.name,
            "unitPrice": None if row.unit_price is None else format_decimal(row.unit_price),
            "barcode": row.normalised_barcode,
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
    valid_from: Annotated[datetime | None, typer.Option(formats=["%Y-%m-%d"], help="Default: today.")] = None,
) -> None:
    """Create and update the supplier's articles by SKU, in one transaction."""
    rows = parse_file(file, columns, decimal_separator)
    with begin_snapshot() as session:
        org_id = resolve_record_id(session, Organisation, organisation)
        supplier_id = resolve_record_id(session, Supplier, supplier, Supplier.org_id == org_id)
    plan = import_rows(org_id, supplier_id, rows, valid_from.date() if valid_from else None)
    for row_number, error in plan.problems:
        typer.echo(f"Row {row_number}: {error.field} {error.value!r}: {error.code}", err=True)
    typer.echo(
        f"{len(plan.new_articles)} new, {len(plan.changed_article_ids)} changed, "
        f"{plan.unchanged_count} unchanged, {plan.skipped_count} skipped"
    )
