"""The temperatures measured at goods receipt, for a food-safety inspection."""

from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import select, tuple_

from purser.core.pagination import Page, decode_cursor, encode_cursor
from purser.organisations.context import MemberContext
from purser.organisations.models import STAFF_ROLES
from purser.receipts.documents import build_receipt_filter
from purser.receipts.models import GoodsReceipt, GoodsReceiptLine, Measurement
from purser.receipts.schemas import TemperatureReading, TemperatureReadingQuery

SORT_KEY: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[AwareDatetime, UUID])

SELECT_READINGS = (
    select(
        Measurement.id,
        GoodsReceipt.at,
        Measurement.receipt_id,
        GoodsReceipt.number.label("receipt_number"),
        GoodsReceipt.order_id,
        GoodsReceipt.order_number,
        GoodsReceipt.supplier_id,
        GoodsReceipt.supplier_name,
        GoodsReceipt.location_id,
        GoodsReceipt.location_name,
        Measurement.article_id,
        GoodsReceiptLine.name.label("article_name"),
        GoodsReceiptLine.storage_class,
        GoodsReceiptLine.lot,
        GoodsReceiptLine.qty,
        Measurement.value,
        Measurement.source,
        Measurement.device_id,
        Measurement.device_name,
        Measurement.is_deviation,
        GoodsReceiptLine.note,
        GoodsReceipt.received_by_name,
        (GoodsReceipt.status == "reversed").label("is_reversed"),
    )
    .join_from(Measurement, GoodsReceipt)
    .join(GoodsReceiptLine, GoodsReceiptLine.id == Measurement.line_id)
    .where(Measurement.kind == "temperature")
    .order_by(GoodsReceipt.at.desc(), Measurement.id.desc())
)


def list_temperature_readings(
    context: MemberContext, query: TemperatureReadingQuery
) -> Page[TemperatureReading]:
    context.require_role(*STAFF_ROLES)
    statement = SELECT_READINGS.where(
        GoodsReceipt.org_id == context.org_id,
        GoodsReceipt.received_date.between(query.start_date, query.end_date),
        build_receipt_filter(context),
    )
    if query.location_id:
        statement = statement.where(GoodsReceipt.location_id == query.location_id)
    if query.deviations_only:
        statement = statement.where(Measurement.is_deviation)
    if query.cursor:
        statement = statement.where(
            tuple_(GoodsReceipt.at, Measurement.id) < decode_cursor(SORT_KEY, query.cursor)
        )
    rows = context.session.execute(statement.limit(query.limit + 1)).all()
    items = [TemperatureReading.model_validate(row) for row in rows[: query.limit]]
    return Page(
        items=items,
        next_cursor=encode_cursor(SORT_KEY, (items[-1].at, items[-1].id)) if rows[query.limit :] else None,
    )
