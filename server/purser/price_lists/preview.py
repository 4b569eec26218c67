"""Describes an uploaded file's columns, and what an import plan would change."""

import heapq
from decimal import Decimal

from sqlalchemy import select

from purser.catalogue.models import Article, Barcode
from purser.organisations.context import TenantContext
from purser.price_lists import schemas
from purser.price_lists.columns import ChosenHeaders, Layout, format_column_letter, list_candidates
from purser.price_lists.plan import ImportPlan, PlannedArticle

SAMPLE_COUNT = 3
MAX_ARTICLE_COUNT = 200
MAX_PROBLEM_COUNT = 2000

ASPECTS_BY_COLUMN: dict[str, schemas.ChangedAspect] = {
    "name": "name",
    "category_id": "category",
    "tax_rate": "taxRate",
    "unit": "pack",
    "pack_size": "pack",
    "pack_label": "pack",
    "pieces_per_pack": "pack",
    "active": "active",
}


def describe_layout(layout: Layout, remembered_headers: ChosenHeaders) -> schemas.SheetLayout:
    """`remembered_headers` apply only if the sheet still has all of them."""
    named_headers = [header for header in remembered_headers.values() if header]
    is_remembered = bool(named_headers) and all(map(layout.find_header, named_headers))
    return schemas.SheetLayout(
        name=layout.sheet_name,
        row_count=len(layout.rows),
        columns=[
            schemas.ColumnSample(header=header, samples=list(dict.fromkeys(samples))[:SAMPLE_COUNT])
            for index, header in enumerate(layout.headers)
            # Leaves out the columns that have neither a header nor values.
            if (samples := layout.list_samples(header)) or header != format_column_letter(index)
        ],
        candidates=list_candidates(layout, remembered_headers if is_remembered else {}),
        is_remembered=is_remembered,
    )


def count_plan(plan: ImportPlan) -> schemas.ImportCounts:
    return schemas.ImportCounts(
        new=len(plan.new_articles),
        changed=len(plan.changed_articles),
        unchanged=len(plan.unchanged_articles),
        missing=len(plan.missing_articles),
        deactivated=len(plan.missing_articles) if plan.deactivates_missing else 0,
        skipped=plan.skipped_count,
        problems=len(plan.problems),
    )


def calculate_price_move(article: PlannedArticle) -> Decimal:
    """Return the size of the relative change. Any price in place of none or of zero counts as 100%."""
    previous_price = article.stored and article.stored["unit_price"]
    if not previous_price:
        return Decimal(article.has_new_price)
    return Decimal(abs(article.values["unit_price"] / previous_price - 1))


def describe_change(article: PlannedArticle) -> schemas.PreviewArticle:
    changes = [ASPECTS_BY_COLUMN[name] for name in article.list_edited_columns()]
    if article.has_new_price:
        changes.insert(0, "price")
    if article.has_new_barcode:
        changes.append("barcode")
    previous_price = article.stored["unit_price"] if article.stored else None
    return schemas.PreviewArticle.model_validate(
        article.values | {"previous_price": previous_price, "changes": list(dict.fromkeys(changes))}
    )


def describe_problems(context: TenantContext, plan: ImportPlan) -> list[schemas.PreviewProblem]:
    problems = sorted(plan.problems, key=lambda problem: problem[0].is_importable)[:MAX_PROBLEM_COUNT]
    held_codes = [row.normalised_barcode for row, _ in problems if row.barcode]
    statement = (
        select(Barcode.normalised_code, Article.name)
        .join(Article)
        .where(Barcode.org_id == context.org_id, Barcode.normalised_code.in_(held_codes))
    )
    holder_names = dict(context.session.connection().execute(statement).all())
    return [
        schemas.PreviewProblem(
            row_number=row.row_number,
            sku=row.sku,
            name=row.name,
            is_imported=row.is_importable,
            errors=[schemas.PreviewError.model_validate(error) for error in errors],
            barcode_holder_name=holder_names.get(row.normalised_barcode or ""),
        )
        for row, errors in problems
    ]


def describe_plan(context: TenantContext, plan: ImportPlan) -> schemas.ImportPreview:
    describe_article = schemas.PreviewArticle.model_validate
    largest_moves = heapq.nlargest(MAX_ARTICLE_COUNT, plan.changed_articles, key=calculate_price_move)
    missing_articles = heapq.nsmallest(
        MAX_ARTICLE_COUNT, plan.missing_articles, key=lambda values: values["name"]
    )
    return schemas.ImportPreview(
        valid_from=plan.valid_from,
        counts=count_plan(plan),
        new_category_count=len(plan.new_categories),
        new=[describe_article(article.values) for article in plan.new_articles[:MAX_ARTICLE_COUNT]],
        changed=[describe_change(article) for article in largest_moves],
        unchanged=[
            describe_article(article.values) for article in plan.unchanged_articles[:MAX_ARTICLE_COUNT]
        ],
        missing=[describe_article(values) for values in missing_articles],
        problems=describe_problems(context, plan),
    )
