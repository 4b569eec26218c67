"""Sets thresholds, writes goods off, and lists movements."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import func, select, tuple_

from purser.catalogue.models import Article
from purser.core.pagination import Page, decode_cursor, encode_cursor
from purser.organisations.context import MemberContext, WriteContext
from purser.organisations.models import STAFF_ROLES, Location
from purser.organisations.records import (
    allocate_document_number,
    get_matching_record,
    get_record,
    list_records,
    require_records,
    require_unused_id,
)
from purser.stock import ledger
from purser.stock.lines import build_lines
from purser.stock.models import StockLevel, StockMovement, WriteOff, WriteOffLine
from purser.stock.rules import build_level_id
from purser.stock.schemas import MovementDocument, MovementQuery, StockThresholdCreate, WriteOffCreate

MOVEMENT_SORT_KEY = TypeAdapter(tuple[datetime, int])


def set_thresholds(context: WriteContext, _doc_id: UUID, payload: StockThresholdCreate) -> StockLevel:
    context.require_role("storekeeper", "admin")
    context.require_location(get_record(context, Location, payload.location_id))
    require_records(context, Article, [payload.article_id])
    levels = list_records(context, StockLevel, StockLevel.article_id == payload.article_id)
    level = next((level for level in levels if level.location_id == payload.location_id), None) or StockLevel(
        id=build_level_id(payload.article_id, payload.location_id),
        article_id=payload.article_id,
        location_id=payload.location_id,
        quantity=Decimal(0),
        average_cost=levels[0].average_cost if levels else None,
    )
    level.min_quantity = payload.min_quantity
    level.par_quantity = payload.par_quantity
    level.updated_at = context.now
    context.stamp(level)
    return level


def write_off_stock(context: WriteContext, write_off_id: UUID, payload: WriteOffCreate) -> WriteOff:
    context.require_role("storekeeper")
    require_unused_id(context, WriteOff, write_off_id)
    location = get_record(context, Location, payload.location_id)
    context.require_location(location)
    lines = build_lines(context, WriteOffLine, payload.lines)
    entries = [
        ledger.MovementInput(line.article_id, location.id, -line.qty, context.occurred_at) for line in lines
    ]
    if not payload.allow_negative_stock:
        ledger.require_stock(context, entries)

    write_off = WriteOff(
        id=write_off_id,
        number=allocate_document_number(context, "W"),
        location_id=location.id,
        location_name=location.name,
        reason=payload.reason,
        note=payload.note,
        by_name=context.member.display_name,
        document_date=context.convert_to_local_time(context.occurred_at).date(),
        created_at=context.occurred_at,
        closed_at=context.now,
        lines=lines,
    )
    for line, movement in zip(
        lines, ledger.post_movements(context, "writeOff", write_off, entries), strict=True
    ):
        line.value = abs(movement.value)
    write_off.value = sum((line.value for line in lines), Decimal(0))
    context.stamp(write_off)
    return write_off


def list_movements(context: MemberContext, query: MovementQuery) -> Page[MovementDocument]:
    context.require_role(*STAFF_ROLES)
    get_matching_record(context, Location, query.location_id, context.build_location_filter(Location.id))
    sort_key = (StockMovement.occurred_at, StockMovement.sequence)
    statement = select(
        StockMovement.__table__, func.sum(StockMovement.quantity).over(order_by=sort_key).label("balance")
    ).where(StockMovement.article_id == query.article_id, StockMovement.location_id == query.location_id)
    if query.cursor:
        statement = statement.where(tuple_(*sort_key) < decode_cursor(MOVEMENT_SORT_KEY, query.cursor))
    statement = statement.order_by(*(column.desc() for column in sort_key)).limit(query.limit + 1)
    rows = context.session.execute(statement).all()
    next_cursor = None
    if len(rows) > query.limit:
        last_row = rows[query.limit - 1]
        next_cursor = encode_cursor(MOVEMENT_SORT_KEY, (last_row.occurred_at, last_row.sequence))
    return Page(
        items=[MovementDocument.model_validate(row) for row in rows[: query.limit]], next_cursor=next_cursor
    )
