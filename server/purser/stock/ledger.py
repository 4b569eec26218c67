"""The only code that changes stock: it appends movements, values them and updates the levels."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from purser.catalogue.models import Article
from purser.catalogue.prices import select_price_on
from purser.core.database import match_ids
from purser.core.money import round_money
from purser.organisations.context import TenantContext, WriteContext
from purser.organisations.models import TenantRecord
from purser.organisations.records import get_entity_name, list_records
from purser.stock.models import MovementKind, StockLevel, StockMovement
from purser.stock.rules import build_level_id, calculate_average_cost, round_cost

LevelsByLocation = dict[UUID, StockLevel]


@dataclass(frozen=True)
class MovementInput:
    article_id: UUID
    location_id: UUID
    # In pieces; negative for goods that leave.
    quantity: Decimal
    occurred_at: datetime
    # The cost per piece of a receipt or its reversal. Without it, goods move at the average cost.
    unit_cost: Decimal | None = None


def load_levels(context: TenantContext, article_ids: Collection[UUID]) -> dict[UUID, LevelsByLocation]:
    """Return each article's levels at all locations."""
    levels: dict[UUID, LevelsByLocation] = defaultdict(dict)
    for level in list_records(context, StockLevel, match_ids(StockLevel.article_id, article_ids)):
        levels[level.article_id][level.location_id] = level
    return levels


def find_average_cost(levels: LevelsByLocation) -> Decimal | None:
    return next((level.average_cost for level in levels.values() if level.average_cost is not None), None)


def get_or_create_level(
    context: TenantContext, levels: LevelsByLocation, article_id: UUID, location_id: UUID
) -> StockLevel:
    """`levels` are the article's. The caller has checked that both ids belong to the organisation."""
    if location_id not in levels:
        levels[location_id] = StockLevel(
            id=build_level_id(article_id, location_id),
            article_id=article_id,
            location_id=location_id,
            quantity=Decimal(0),
            average_cost=find_average_cost(levels),
            updated_at=context.now,
        )
    context.stamp(levels[location_id])
    return levels[location_id]


def load_piece_prices(context: TenantContext, article_ids: Collection[UUID]) -> dict[UUID, Decimal]:
    """Today's price per piece of each article, or 0 if it has no price."""
    if not article_ids:
        return {}
    statement = select(Article.id, select_price_on(context.today), Article.pieces_per_pack).where(
        match_ids(Article.id, article_ids)
    )
    return {
        article_id: round_cost((unit_price or Decimal(0)) / pieces_per_pack)
        for article_id, unit_price, pieces_per_pack in context.session.execute(statement)
    }


def apply_movement(
    context: WriteContext, levels: LevelsByLocation, entry: MovementInput, prior_cost: Decimal
) -> StockMovement:
    """Update the article's `levels`, and return the movement without its kind and source."""
    unit_cost = average_cost = prior_cost
    if entry.unit_cost is not None:
        unit_cost = round_cost(entry.unit_cost)
        prior_quantity = sum((level.quantity for level in levels.values()), Decimal(0))
        average_cost = calculate_average_cost(prior_quantity, prior_cost, entry.quantity, unit_cost)

    moved_level = get_or_create_level(context, levels, entry.article_id, entry.location_id)
    moved_level.quantity += entry.quantity
    moved_level.updated_at = context.now
    for level in levels.values():
        if level.average_cost != average_cost:
            level.average_cost = average_cost
            context.stamp(level)

    return StockMovement(
        org_id=context.org_id,
        article_id=entry.article_id,
        location_id=entry.location_id,
        quantity=entry.quantity,
        unit_cost=unit_cost,
        value=round_money(entry.quantity * unit_cost, context.organisation.currency),
        average_cost=average_cost,
        by_name=context.member.display_name,
        occurred_at=entry.occurred_at,
        recorded_at=context.now,
    )


def build_count_correction(
    context: WriteContext, levels: LevelsByLocation, late_movement: StockMovement
) -> StockMovement:
    """Cancel `late_movement`, whose effect the first count after it already included."""
    count = context.session.scalars(
        select(StockMovement)
        .where(
            StockMovement.article_id == late_movement.article_id,
            StockMovement.location_id == late_movement.location_id,
            StockMovement.kind == "count",
            StockMovement.occurred_at >= late_movement.occurred_at,
        )
        .order_by(StockMovement.occurred_at, StockMovement.sequence)
        .limit(1)
    ).one()
    entry = MovementInput(count.article_id, count.location_id, -late_movement.quantity, count.occurred_at)
    correction = apply_movement(context, levels, entry, late_movement.average_cost)
    correction.kind = "countCorrection"
    correction.source_entity, correction.source_id = count.source_entity, count.source_id
    return correction


def post_movements(
    context: WriteContext, kind: MovementKind, source: TenantRecord, entries: Sequence[MovementInput]
) -> list[StockMovement]:
    """Post `entries`, which the document `source` caused, and return their movements in the same order.

    A `count` entry is posted even with quantity 0, because it marks the time up to which stock is known.
    """
    levels_by_article = load_levels(context, {entry.article_id for entry in entries})
    piece_prices = load_piece_prices(
        context,
        {
            entry.article_id
            for entry in entries
            if find_average_cost(levels_by_article[entry.article_id]) is None
        },
    )
    movements = []
    for entry in entries:
        levels = levels_by_article[entry.article_id]
        prior_cost = find_average_cost(levels)
        movement = apply_movement(
            context, levels, entry, piece_prices[entry.article_id] if prior_cost is None else prior_cost
        )
        movement.kind = kind
        movement.source_entity, movement.source_id = get_entity_name(type(source)), source.id
        context.session.add(movement)
        movements.append(movement)

        level = levels[entry.location_id]
        is_before_count = level.counted_at is not None and entry.occurred_at <= level.counted_at
        if is_before_count and entry.quantity:
            context.session.add(build_count_correction(context, levels, movement))
        elif kind == "count" and not is_before_count:
            level.counted_at = entry.occurred_at
    return movements
