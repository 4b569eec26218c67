"""Applies an import plan with set-based statements, under the sync lock."""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import uuid4

from sqlalchemy import delete, func, literal, update
from sqlalchemy.dialects.postgresql import ARRAY

from purser.catalogue.models import Article, Barcode, Category, Price
from purser.core.database import Base, match_ids
from purser.organisations.context import TenantContext
from purser.organisations.records import has_record
from purser.price_lists.plan import IMPORTED_COLUMNS, ImportPlan


def is_plan_current(context: TenantContext, plan: ImportPlan) -> bool:
    return not any(
        has_record(context, model, model.sync_version > plan.sync_version) for model in (Article, Category)
    )


def copy_rows(
    context: TenantContext, model: type[Base], columns: Sequence[str], rows: Iterable[Sequence[Any]]
) -> None:
    cursor: Any = context.session.connection().connection.cursor()
    with cursor, cursor.copy(f"COPY {model.__tablename__} ({', '.join(columns)}) FROM STDIN") as copy:
        for row in rows:
            copy.write_row(row)


def insert_articles(context: TenantContext, plan: ImportPlan) -> None:
    shared_values = {
        "org_id": context.org_id,
        "supplier_id": plan.supplier_id,
        "sync_version": context.sync_version,
        "revision": uuid4(),
        "updated_at": context.now,
        "updated_by_name": "",
        "unit": "piece",
        "sold_by_weight": False,
        "storage_class": "ambient",
    }
    own_columns = ("id", "sku", *IMPORTED_COLUMNS)
    rows = (
        (*shared_values.values(), article["pieces_per_pack"], *(article[name] for name in own_columns))
        for article in plan.new_articles
    )
    copy_rows(context, Article, (*shared_values, "pack_size", *own_columns), rows)


def update_articles(context: TenantContext, plan: ImportPlan) -> None:
    columns = ("id", *IMPORTED_COLUMNS)
    arrays = (
        literal([article[name] for article in plan.edited_articles], ARRAY(Article.__table__.c[name].type))
        for name in columns
    )
    edits = func.unnest(*arrays).table_valued(*columns).render_derived()
    connection = context.session.connection()
    connection.execute(
        update(Article)
        .where(Article.id == edits.c.id)
        .values({name: edits.c[name] for name in IMPORTED_COLUMNS})
        .values(revision=uuid4(), updated_at=context.now, updated_by_name="")
    )
    connection.execute(
        update(Article)
        .where(match_ids(Article.id, plan.changed_article_ids))
        .values(sync_version=context.sync_version)
    )


def replace_prices(context: TenantContext, plan: ImportPlan) -> None:
    context.session.connection().execute(
        delete(Price).where(
            match_ids(Price.article_id, plan.changed_article_ids & plan.prices.keys()),
            Price.valid_from == plan.valid_from,
            Price.valid_to.is_(None),
        )
    )
    rows = ((article_id, unit_price, plan.valid_from) for article_id, unit_price in plan.prices.items())
    copy_rows(context, Price, ("article_id", "unit_price", "valid_from"), rows)


def apply_import_plan(context: TenantContext, plan: ImportPlan) -> None:
    """Write `plan`. The caller has checked `is_plan_current` in the same transaction."""
    for category_id, name in plan.new_categories.items():
        context.stamp(
            Category(id=category_id, name=name, icon="general", active=True, updated_at=context.now)
        )
    context.session.flush()
    insert_articles(context, plan)
    update_articles(context, plan)
    replace_prices(context, plan)
    barcode_rows = ((context.org_id, *barcode, 1) for barcode in plan.barcodes)
    copy_rows(
        context, Barcode, ("org_id", "normalised_code", "code", "article_id", "piece_count"), barcode_rows
    )
