"""Compares parsed rows with the catalogue. Runs in a snapshot, outside the sync lock."""

from dataclasses import dataclass, field, replace
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ScalarSelect, select

from purser.catalogue.models import Article, Barcode, Category, Price, Supplier
from purser.catalogue.piece_size import find_stocked_article_ids
from purser.core.schemas import strip_trailing_zeros
from purser.organisations.context import TenantContext
from purser.organisations.records import get_active_record, list_records
from purser.price_lists.packs import PACK_SIZE_DECIMALS, Pack
from purser.price_lists.parser import PriceListRow, RowError

# The article columns that a price list can set.
IMPORTED_COLUMNS = (
    "name", "category_id", "tax_rate", "unit", "pack_size", "pack_label", "pieces_per_pack", "active",
)  # fmt: skip

# `id`, `sku`, `unit_price` and `IMPORTED_COLUMNS`.
ArticleValues = dict[str, Any]


@dataclass(frozen=True, slots=True)
class PlannedArticle:
    row: PriceListRow
    # None for a new article.
    stored: ArticleValues | None
    values: ArticleValues
    has_new_barcode: bool

    @property
    def has_new_price(self) -> bool:
        return self.stored is None or self.stored["unit_price"] != self.values["unit_price"]

    def list_edited_columns(self) -> list[str]:
        stored = self.stored or self.values
        return [name for name in IMPORTED_COLUMNS if stored[name] != self.values[name]]


@dataclass
class ImportPlan:
    supplier_id: UUID
    valid_from: date
    # The plan holds while no article or category has a later version.
    sync_version: int
    deactivates_missing: bool
    new_categories: dict[UUID, str] = field(default_factory=dict)
    new_articles: list[PlannedArticle] = field(default_factory=list)
    changed_articles: list[PlannedArticle] = field(default_factory=list)
    unchanged_articles: list[PlannedArticle] = field(default_factory=list)
    # Active articles whose SKU is in no row, not even in a faulty one.
    missing_articles: list[ArticleValues] = field(default_factory=list)
    # Each row that has errors, with them. An importable one is also among the articles above.
    problems: list[tuple[PriceListRow, list[RowError]]] = field(default_factory=list)
    skipped_count: int = 0


def select_list_price(day: date) -> ScalarSelect[Decimal]:
    """The enclosing `Article`'s open-ended price on `day`. A limited offer is not what a list replaces."""
    return (
        select(Price.unit_price)
        .where(Price.article_id == Article.id, Price.valid_from <= day, Price.valid_to.is_(None))
        .order_by(Price.valid_from.desc())
        .limit(1)
        .scalar_subquery()
    )


def load_articles_by_sku(context: TenantContext, plan: ImportPlan) -> dict[str, ArticleValues]:
    statement = select(
        Article.id,
        Article.sku,
        *(Article.__table__.c[name] for name in IMPORTED_COLUMNS),
        select_list_price(plan.valid_from).label("unit_price"),
    ).where(Article.supplier_id == plan.supplier_id, Article.sku != "")
    result = context.session.connection().execute(statement)
    names = list(result.keys())
    return {row.sku: dict(zip(names, row, strict=True)) for row in result.all()}


def load_barcode_holders(context: TenantContext) -> dict[str, UUID]:
    statement = select(Barcode.normalised_code, Barcode.article_id).where(Barcode.org_id == context.org_id)
    return dict(context.session.connection().execute(statement).all())


def resolve_categories(context: TenantContext, plan: ImportPlan, rows: list[PriceListRow]) -> dict[str, UUID]:
    """Return category ids by lower-case name, and plan those that do not exist yet."""
    category_ids = {category.name.lower(): category.id for category in list_records(context, Category)}
    for row in rows:
        if row.category and row.is_importable and row.category.lower() not in category_ids:
            category_ids[row.category.lower()] = category_id = uuid4()
            plan.new_categories[category_id] = row.category
    return category_ids


def merge_pack(pack: Pack, base: ArticleValues) -> ArticleValues:
    """A bare piece count does not replace a measure: `12` turns 6 x 1 L into 12 x 1 L."""
    unit, size, base_count = pack.unit, pack.size, base["pieces_per_pack"]
    if pack.unit == "piece" and pack.size == pack.piece_count and base["unit"] != "piece":
        unit, size = base["unit"], base["pack_size"]
        if base_count > 1:
            size = (
                strip_trailing_zeros(round(size * pack.piece_count / base_count, PACK_SIZE_DECIMALS)) or size
            )
    return {"unit": unit, "pack_size": size, "pieces_per_pack": pack.piece_count}


def redefines_piece(pack: Pack, stored: ArticleValues) -> bool:
    stored_count = stored["pieces_per_pack"]
    if pack.piece_count == stored_count:
        return False
    merged = merge_pack(pack, stored)
    is_proportional = merged["pack_size"] * stored_count == stored["pack_size"] * pack.piece_count
    return merged["unit"] != stored["unit"] or not is_proportional


def find_fixed_pack_ids(
    context: TenantContext, rows: list[PriceListRow], articles: dict[str, ArticleValues]
) -> set[UUID]:
    """Return the articles that keep their pack, because their stock is counted in its present pieces."""
    redefined_ids = [
        articles[row.sku]["id"]
        for row in rows
        if row.pack and row.sku in articles and redefines_piece(row.pack, articles[row.sku])
    ]
    return find_stocked_article_ids(context, redefined_ids) if redefined_ids else set()


def merge_row(row: PriceListRow, base: ArticleValues, category_ids: dict[str, UUID]) -> ArticleValues:
    """Return `base` with the values that `row` states."""
    values = base | {"sku": row.sku, "name": row.name, "unit_price": row.unit_price, "active": True}
    if row.category:
        values["category_id"] = category_ids[row.category.lower()]
    if row.tax_rate is not None:
        values["tax_rate"] = row.tax_rate
    if row.pack:
        pack_values = merge_pack(row.pack, base)
        # The stored label would describe the previous pack.
        if not pack_values.items() <= base.items():
            values |= pack_values | {"pack_label": ""}
    if row.pack_label:
        values["pack_label"] = row.pack_label
    return values


def plan_import(
    context: TenantContext,
    supplier_id: UUID,
    rows: list[PriceListRow],
    valid_from: date | None,
    *,
    deactivate_missing: bool,
) -> ImportPlan:
    """Match `rows` to the supplier's articles by SKU. `valid_from` defaults to the organisation's today."""
    supplier = get_active_record(context, Supplier, supplier_id)
    # A file without one importable row was misread, and would otherwise empty the supplier's catalogue.
    deactivates_missing = deactivate_missing and any(row.is_importable for row in rows)
    plan = ImportPlan(supplier.id, valid_from or context.today, context.sync_version, deactivates_missing)
    category_ids = resolve_categories(context, plan, rows)
    articles = load_articles_by_sku(context, plan)
    barcode_holders = load_barcode_holders(context)
    fixed_pack_ids = find_fixed_pack_ids(context, rows, articles)
    default_values = {
        "category_id": None,
        "tax_rate": context.organisation.default_tax_rate,
        "unit": "piece",
        "pack_size": Decimal(1),
        "pack_label": "",
        "pieces_per_pack": 1,
    }

    for row in rows:
        if not row.is_importable:
            plan.skipped_count += 1
            plan.problems.append((row, row.errors))
            continue
        stored = articles.get(row.sku or "")
        base = stored or {"id": uuid4(), **default_values}
        errors = list(row.errors)
        if base["id"] in fixed_pack_ids:
            errors.append(RowError("packLabel", "in_stock", row.pack_label or ""))
            values = merge_row(replace(row, pack=None, pack_label=None), base, category_ids)
        else:
            values = merge_row(row, base, category_ids)
        holder_id = barcode_holders.get(row.normalised_barcode or "")
        if holder_id not in (None, base["id"]):
            errors.append(RowError("barcode", "in_use", row.barcode or ""))
        if errors:
            plan.problems.append((row, errors))
        article = PlannedArticle(row, stored, values, row.barcode is not None and holder_id is None)
        if stored is None:
            plan.new_articles.append(article)
        elif values != stored or article.has_new_barcode:
            plan.changed_articles.append(article)
        else:
            plan.unchanged_articles.append(article)

    listed_skus = {row.sku for row in rows}
    plan.missing_articles = [
        values for sku, values in articles.items() if values["active"] and sku not in listed_skus
    ]
    return plan
