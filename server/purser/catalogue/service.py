"""Edits suppliers, categories, units and articles."""

from typing import Any
from uuid import UUID

from sqlalchemy import func, update

from purser.catalogue.errors import UnknownUnitError
from purser.catalogue.models import BUILT_IN_UNITS, Article, Category, Supplier, Unit
from purser.catalogue.piece_size import require_stable_piece_size
from purser.catalogue.prices import add_price
from purser.catalogue.schemas import ArticleCreate, ArticleEdit, CategoryEdit, SupplierEdit, UnitEdit
from purser.core.file_storage import IMAGE_TYPES
from purser.organisations.attachments import attach_file
from purser.organisations.context import WriteContext
from purser.organisations.errors import DuplicateValueError
from purser.organisations.master_data import create_master_record, update_master_record
from purser.organisations.records import get_entity_name, get_record, has_record


def derive_supplier_columns(context: WriteContext, edit: SupplierEdit) -> dict[str, Any]:
    return {
        "language": edit.language or context.organisation.default_language,
        "delivery_weekdays": sorted(set(edit.delivery_weekdays)),
    }


def create_supplier(context: WriteContext, supplier_id: UUID, edit: SupplierEdit) -> Supplier:
    status = "granted" if edit.customer_number else "none"
    columns = derive_supplier_columns(context, edit)
    return create_master_record(
        context, Supplier, supplier_id, edit, customer_number_status=status, **columns
    )


def update_supplier(context: WriteContext, supplier_id: UUID, edit: SupplierEdit) -> Supplier:
    context.require_role("admin")
    supplier = get_record(context, Supplier, supplier_id)
    update_master_record(context, supplier, edit, **derive_supplier_columns(context, edit))
    if supplier.customer_number:
        supplier.customer_number_status = "granted"
    elif supplier.customer_number_status == "granted":
        supplier.customer_number_status = "none"
    return supplier


def require_unique_name(
    context: WriteContext, model: type[Category | Unit], record_id: UUID, name: str
) -> None:
    is_built_in = model is Unit and name.lower() in BUILT_IN_UNITS
    if is_built_in or has_record(
        context, model, func.lower(model.name) == func.lower(name), model.id != record_id
    ):
        raise DuplicateValueError(entity=get_entity_name(model), field="name", value=name)


def create_category(context: WriteContext, category_id: UUID, edit: CategoryEdit) -> Category:
    context.require_role("admin")
    require_unique_name(context, Category, category_id, edit.name)
    return create_master_record(context, Category, category_id, edit)


def update_category(context: WriteContext, category_id: UUID, edit: CategoryEdit) -> Category:
    context.require_role("admin")
    category = get_record(context, Category, category_id)
    require_unique_name(context, Category, category_id, edit.name)
    update_master_record(context, category, edit)
    return category


def create_unit(context: WriteContext, unit_id: UUID, edit: UnitEdit) -> Unit:
    context.require_role("admin")
    require_unique_name(context, Unit, unit_id, edit.name)
    return create_master_record(context, Unit, unit_id, edit)


def update_unit(context: WriteContext, unit_id: UUID, edit: UnitEdit) -> Unit:
    context.require_role("admin")
    unit = get_record(context, Unit, unit_id)
    require_unique_name(context, Unit, unit_id, edit.name)
    previous_name = unit.name
    update_master_record(context, unit, edit)
    if unit.name != previous_name:
        context.session.execute(
            update(Article)
            .where(Article.org_id == context.org_id, Article.unit == previous_name)
            .values(unit=unit.name, sync_version=context.sync_version)
        )
    return unit


def validate_article(context: WriteContext, article_id: UUID, edit: ArticleEdit) -> None:
    get_record(context, Supplier, edit.supplier_id)
    if edit.category_id:
        get_record(context, Category, edit.category_id)
    if edit.unit not in BUILT_IN_UNITS and not has_record(context, Unit, Unit.name == edit.unit):
        raise UnknownUnitError(unit=edit.unit)
    has_same_sku = (Article.supplier_id == edit.supplier_id) & (Article.sku == edit.sku) & (Article.sku != "")
    if has_record(context, Article, has_same_sku, Article.id != article_id):
        raise DuplicateValueError(entity="article", field="sku", value=edit.sku)


def derive_article_columns(context: WriteContext, edit: ArticleEdit) -> dict[str, Any]:
    return {"tax_rate": context.organisation.default_tax_rate if edit.tax_rate is None else edit.tax_rate}


def attach_photo(context: WriteContext, article: Article, edit: ArticleEdit) -> None:
    """Also for an edit that loses, so that another admin can restore its photo."""
    if edit.image_url:
        attach_file(context, edit.image_url, article, IMAGE_TYPES)


def create_article(context: WriteContext, article_id: UUID, edit: ArticleCreate) -> Article:
    context.require_role("admin")
    validate_article(context, article_id, edit)
    article = create_master_record(
        context, Article, article_id, edit, **derive_article_columns(context, edit)
    )
    attach_photo(context, article, edit)
    if edit.unit_price is not None:
        context.session.flush()
        edit_date = context.convert_to_local_time(context.occurred_at).date()
        add_price(context, article, edit.unit_price, valid_from=edit_date, valid_to=None)
    return article


def update_article(context: WriteContext, article_id: UUID, edit: ArticleEdit) -> Article:
    context.require_role("admin")
    article = get_record(context, Article, article_id)
    validate_article(context, article_id, edit)
    require_stable_piece_size(
        context, article, pack_size=edit.pack_size, pieces_per_pack=edit.pieces_per_pack
    )
    attach_photo(context, article, edit)
    update_master_record(context, article, edit, **derive_article_columns(context, edit))
    return article
