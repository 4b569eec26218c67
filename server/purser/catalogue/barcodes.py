"""Assigns and removes barcodes. Each is unique within its organisation."""

from uuid import UUID

from sqlalchemy import exists, select

from purser.catalogue.errors import BarcodeInUseError
from purser.catalogue.models import Article, Barcode
from purser.catalogue.rules import normalise_barcode
from purser.catalogue.schemas import BarcodeAssignmentCreate, BarcodeRemovalCreate
from purser.organisations.context import WriteContext
from purser.organisations.records import get_record


def find_barcode(context: WriteContext, code: str) -> Barcode | None:
    return context.session.get(Barcode, (context.org_id, normalise_barcode(code)))


def assign_barcode(context: WriteContext, _doc_id: UUID, payload: BarcodeAssignmentCreate) -> Article:
    context.require_role("requester", "storekeeper", "admin")
    article = get_record(context, Article, payload.article_id)
    # A requester assigns only an article's first barcode.
    if context.session.scalar(select(exists().where(Barcode.article_id == article.id))):
        context.require_role("storekeeper", "admin")

    barcode = find_barcode(context, payload.code)
    if barcode is None:
        barcode = Barcode(
            org_id=context.org_id,
            normalised_code=normalise_barcode(payload.code),
            code=payload.code,
            article_id=article.id,
        )
    elif barcode.article_id != article.id:
        holder = get_record(context, Article, barcode.article_id)
        raise BarcodeInUseError(barcode=payload.code, name=holder.name, articleId=str(holder.id))
    barcode.piece_count = payload.piece_count
    context.session.add(barcode)
    context.stamp(article)
    return article


def remove_barcode(context: WriteContext, _doc_id: UUID, payload: BarcodeRemovalCreate) -> Article:
    context.require_role("storekeeper", "admin")
    article = get_record(context, Article, payload.article_id)
    barcode = find_barcode(context, payload.code)
    if barcode is not None and barcode.article_id == article.id:
        context.session.delete(barcode)
        context.stamp(article)
    return article
