from sqlalchemy import ColumnElement, true

from purser.catalogue import barcodes, documents, prices, schemas, service
from purser.catalogue.models import Article, Category, Supplier, Unit
from purser.organisations.context import MemberContext
from purser.organisations.replication import ALL_ROLES, ChangeType, Collection


def build_supplier_filter(context: MemberContext) -> ColumnElement[bool]:
    return Supplier.id == context.member.supplier_id if context.member.has_role("supplier") else true()


SUPPLIERS = Collection(
    model=Supplier,
    document_type=schemas.SupplierDocument,
    roles=ALL_ROLES,
    build_visibility_filter=build_supplier_filter,
)
CATEGORIES = Collection(model=Category, document_type=schemas.CategoryDocument)
UNITS = Collection(model=Unit, document_type=schemas.UnitDocument)
ARTICLES = Collection(
    model=Article,
    document_type=schemas.ArticleDocument,
    query_documents=documents.query_article_documents,
    page_size=4000,
)

COLLECTIONS = [SUPPLIERS, CATEGORIES, UNITS, ARTICLES]

CHANGE_TYPES = [
    ChangeType("supplier", "create", schemas.SupplierEdit, service.create_supplier, SUPPLIERS),
    ChangeType("supplier", "update", schemas.SupplierEdit, service.update_supplier, SUPPLIERS),
    ChangeType("category", "create", schemas.CategoryEdit, service.create_category, CATEGORIES),
    ChangeType("category", "update", schemas.CategoryEdit, service.update_category, CATEGORIES),
    ChangeType("unit", "create", schemas.UnitEdit, service.create_unit, UNITS),
    ChangeType("unit", "update", schemas.UnitEdit, service.update_unit, UNITS),
    ChangeType("article", "create", schemas.ArticleCreate, service.create_article, ARTICLES),
    ChangeType("article", "update", schemas.ArticleEdit, service.update_article, ARTICLES),
    ChangeType("price", "create", schemas.PriceCreate, prices.set_price, ARTICLES),
    ChangeType("priceRemoval", "create", schemas.PriceValidity, prices.remove_price, ARTICLES),
    ChangeType(
        "barcodeAssignment", "create", schemas.BarcodeAssignmentCreate, barcodes.assign_barcode, ARTICLES
    ),
    ChangeType("barcodeRemoval", "create", schemas.BarcodeRemovalCreate, barcodes.remove_barcode, ARTICLES),
]
