"""Compares parsed rows with the catalogue. Runs in a snapshot, outside the sync lock."""

from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select

from purser.catalogue.models import Article, Barcode, Category, Supplier
from purser.catalogue.prices import select_price_on
from purser.organisations.context import TenantContext
from purser.organisations.records import get_record, list_records
from purser.price_lists.parser import PriceListRow, RowError

# The article columns that a price list can set.
IMPORTED_COLUMNS = ("name", "category_id", "tax_rate", "pack_label", "pieces_per_pack", "active")

ArticleValues = dict[str, Any]


@dataclass
class ImportPlan:
    supplier_id: UUID
    valid_from: date
    # The plan holds while no article or category has a later version.
    sync_version: int
    new_categories: dict[UUID, str] = field(default_factory=dict)
    new_articles: list[ArticleValues] = field(default_factory=list)
    edited_articles: list[ArticleValues] = field(default_factory=list)
    # Existing articles that change in any way, prices and barcodes included.
    changed_article_ids: set[UUID] = field(default_factory=set)
    prices: dict[UUID, Decimal] = field(default_factory=dict)
    barcodes: list[tuple[str, str, UUID]] = field(default_factory=list)
    unchanged_count: int = 0
    skipped_count: int = 0
    problems: list[tuple[int, RowError]] = field(default_factory=list)


def load_articles_by_sku(context: TenantContext, plan: ImportPlan) -> dict[str, ArticleValues]:
    statement = select(
        Article.id,
        Article.sku,
        *(Article.__table__.c[name] for name in IMPORTED_COLUMNS),
        select_price_on(plan.valid_from).label("unit_price"),
    ).where(Article.supplier_id == plan.supplier_id, Article.sku != "")
    return {row["sku"]: dict(row) for row in context.session.connection().execute(statement).mappings()}


def load_barcode_holders(context: TenantContext) -> dict[str, UUID]:
    statement = select(Barcode.normalised_code, Barcode.article_id).where(Barcode.org_id == context.org_id)
    return dict(context.session.connection().execute(statement).all())


def resolve_categories(context: TenantContext, plan: ImportPlan, rows: list[PriceListRow]) -> dict[str, UUID]:
    """Return category ids by lower-case name, and plan those that do not exist yet."""
    category_ids = {category.name.lower(): category.id for category in list_records(context, Category)}
    for row in rows:
        if row.category and row.category.lower() not in category_ids:
            category_ids[row.category.lower()] = category_id = uuid4()
            plan.new_categories[category_id] = row.category
    return category_ids


def get_stated_values(row: PriceListRow, category_ids: dict[str, UUID]) -> ArticleValues:
    values = {
        "name": row.name,
        "category_id": category_ids[row.category.lower()] if row.category else None,
        "tax_rate": row.tax_rate,
        "pack_label": row.pack_label,
        "pieces_per_pack": row.pieces_per_pack,
        "active": True,
    }
    return {name: value for name, value in values.items() if value is not None}


def plan_barcode(plan: ImportPlan, row: PriceListRow, article_id: UUID, holders: dict[str, UUID]) -> bool:
    """Plan the row's barcode unless an article holds it. Return whether it was planned."""
    normalised_code = row.normalised_barcode
    if row.barcode is None or normalised_code is None:
        return False
    if normalised_code not in holders:
        plan.barcodes.append((normalised_code, row.barcode, article_id))
        return True
    if holders[normalised_code] != article_id:
        plan.problems.append((row.row_number, RowError("barcode", "in_use", row.barcode)))
    return False


def plan_import(
    context: TenantContext, supplier_id: UUID, rows: list[PriceListRow], valid_from: date
) -> ImportPlan:
    supplier = get_record(context, Supplier, supplier_id)
    plan = ImportPlan(supplier_id=supplier.id, valid_from=valid_from, sync_version=context.sync_version)
    importable_rows = [row for row in rows if row.is_importable]
    plan.skipped_count = len(rows) - len(importable_rows)
    plan.problems = [(row.row_number, error) for row in rows for error in row.errors]
    category_ids = resolve_categories(context, plan, importable_rows)
    articles = load_articles_by_sku(context, plan)
    barcode_holders = load_barcode_holders(context)
    default_values = {
        "category_id": None,
        "tax_rate": context.organisation.default_tax_rate,
        "pack_label": "",
        "pieces_per_pack": 1,
    }

    for row in importable_rows:
        assert row.sku is not None and row.unit_price is not None  # noqa: PT018
        stated_values = get_stated_values(row, category_ids)
        stored = articles.get(row.sku)
        article_id = stored["id"] if stored else uuid4()
        has_new_barcode = plan_barcode(plan, row, article_id, barcode_holders)
        has_new_price = stored is None or stored["unit_price"] != row.unit_price
        if has_new_price:
            plan.prices[article_id] = row.unit_price
        if stored is None:
            plan.new_articles.append({"id": article_id, "sku": row.sku, **default_values, **stated_values})
            continue
        is_edited = any(stored[name] != value for name, value in stated_values.items())
        if is_edited:
            plan.edited_articles.append(stored | stated_values)
        if is_edited or has_new_price or has_new_barcode:
            plan.changed_article_ids.add(article_id)
        else:
            plan.unchanged_count += 1
    plan.problems.sort(key=lambda problem: problem[0])
    return plan
