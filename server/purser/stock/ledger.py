"""The only code that changes stock: it appends movements, values them and updates the levels.

It reads and writes with Core statements, whose number does not depend on the number of entries.
"""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass, fields
from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Row, Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY

from purser.catalogue.models import Article
from purser.catalogue.prices import select_price_on
from purser.core.bulk_inserts import build_bulk_insert, insert_rows
from purser.core.database import match_ids
from purser.core.money import round_money
from purser.organisations.context import TenantContext, WriteContext
from purser.organisations.models import TenantRecord
from purser.organisations.records import get_entity_name
from purser.stock.errors import InsufficientStockError
from purser.stock.models import MovementKind, StockLevel, StockMovement
from purser.stock.rules import build_level_id, calculate_average_cost, round_cost


@dataclass(frozen=True)
class MovementInput:
    article_id: UUID
    location_id: UUID
    # In pieces; negative for goods that leave.
    quantity: Decimal
    occurred_at: datetime
    # The cost per piece of a receipt or its reversal. Without it, goods move at the average cost.
    unit_cost: Decimal | None = None


@dataclass(slots=True)
class PostedMovement:
    """The columns of a `StockMovement` that differ within one posting."""

    id: UUID
    kind: str
    source_entity: str
    source_id: UUID
    article_id: UUID
    location_id: UUID
    quantity: Decimal
    unit_cost: Decimal
    value: Decimal
    average_cost: Decimal
    occurred_at: datetime


@dataclass(slots=True)
class LevelState:
    """The columns of a `StockLevel` that the ledger owns."""

    id: UUID
    article_id: UUID
    location_id: UUID
    quantity: Decimal
    average_cost: Decimal | None
    counted_at: datetime | None


LevelsByLocation = dict[UUID, LevelState]


INSERT_MOVEMENTS = build_bulk_insert(StockMovement, PostedMovement, ("org_id", "by_name", "recorded_at"))
INSERT_LEVELS = build_bulk_insert(StockLevel, LevelState, ("org_id", "sync_version", "updated_at"))
UPSERT_LEVELS = INSERT_LEVELS.on_conflict_do_update(
    index_elements=["article_id", "location_id"],
    set_={
        name: INSERT_LEVELS.excluded[name]
        for name in ("quantity", "average_cost", "counted_at", "sync_version", "updated_at")
    },
)
ARTICLE_IDS = any_(bindparam("article_ids", type_=ARRAY(Uuid)))
SELECT_LEVELS = select(*(getattr(StockLevel, field.name) for field in fields(LevelState))).where(
    StockLevel.org_id == bindparam("org_id"), StockLevel.article_id == ARTICLE_IDS
)
SELECT_PACK_PRICES = select(Article.id, select_price_on(bindparam("today")), Article.pieces_per_pack).where(
    Article.id == ARTICLE_IDS
)


def load_levels(context: TenantContext, article_ids: Collection[UUID]) -> dict[UUID, LevelsByLocation]:
    """Return each article's levels at all locations."""
    levels: dict[UUID, LevelsByLocation] = defaultdict(dict)
    parameters = {"org_id": context.org_id, "article_ids": list(article_ids)}
    for row in context.session.connection().execute(SELECT_LEVELS, parameters):
        level = LevelState(*row)
        levels[level.article_id][level.location_id] = level
    return levels


def find_average_cost(levels: LevelsByLocation) -> Decimal | None:
    return next((level.average_cost for level in levels.values() if level.average_cost is not None), None)


def load_piece_prices(context: TenantContext, article_ids: Collection[UUID]) -> dict[UUID, Decimal]:
    """Today's price per piece of each article, or 0 if it has no price."""
    if not article_ids:
        return {}
    parameters = {"today": context.today, "article_ids": list(article_ids)}
    rows = context.session.connection().execute(SELECT_PACK_PRICES, parameters)
    return {
        article_id: round_cost((unit_price or Decimal(0)) / pieces_per_pack)
        for article_id, unit_price, pieces_per_pack in rows
    }


def resolve_piece_costs(
    context: TenantContext, levels_by_article: dict[UUID, LevelsByLocation], article_ids: Collection[UUID]
) -> dict[UUID, Decimal]:
    averages = {article_id: find_average_cost(levels_by_article[article_id]) for article_id in article_ids}
    prices = load_piece_prices(context, [article_id for article_id, cost in averages.items() if cost is None])
    return {article_id: prices[article_id] if cost is None else cost for article_id, cost in averages.items()}


def load_piece_costs(context: TenantContext, article_ids: Collection[UUID]) -> dict[UUID, Decimal]:
    """The cost per piece at which each article would move now: its average, or else today's price."""
    return resolve_piece_costs(context, load_levels(context, article_ids), article_ids)


def require_stock(context: TenantContext, entries: Sequence[MovementInput]) -> None:
    """Raise `InsufficientStockError` if the outgoing `entries` of one level together exceed its quantity."""
    required_quantities: dict[tuple[UUID, UUID], Decimal] = defaultdict(Decimal)
    for entry in entries:
        if entry.quantity < 0:
            required_quantities[entry.article_id, entry.location_id] -= entry.quantity
    levels_by_article = load_levels(context, {article_id for article_id, _ in required_quantities})
    for (article_id, location_id), required in required_quantities.items():
        level = levels_by_article[article_id].get(location_id)
        available = level.quantity if level else Decimal(0)
        if required > available:
            name = context.session.get_one(Article, article_id).name
            raise InsufficientStockError(name=name, required=f"{required:f}", available=f"{available:f}")


class Posting:
    """Applies the movements of one document to levels in memory, then saves both."""

    def __init__(self, context: WriteContext, entries: Sequence[MovementInput]) -> None:
        article_ids = {entry.article_id for entry in entries}
        self.context = context
        self.levels_by_article = load_levels(context, article_ids)
        self.average_costs = resolve_piece_costs(context, self.levels_by_article, article_ids)
        self.changed_levels: dict[UUID, LevelState] = {}
        self.movements: list[PostedMovement] = []

    def get_level(self, entry: MovementInput) -> LevelState:
        levels = self.levels_by_article[entry.article_id]
        if entry.location_id not in levels:
            level_id = build_level_id(entry.article_id, entry.location_id)
            levels[entry.location_id] = LevelState(
                level_id, entry.article_id, entry.location_id, Decimal(0), None, None
            )
        return levels[entry.location_id]

    def add_movement(
        self, entry: MovementInput, kind: MovementKind, source_entity: str, source_id: UUID
    ) -> PostedMovement:
        moved_level = self.get_level(entry)
        levels = self.levels_by_article[entry.article_id].values()
        unit_cost = average_cost = self.average_costs[entry.article_id]
        if entry.unit_cost is not None:
            unit_cost = round_cost(entry.unit_cost)
            prior_quantity = sum((level.quantity for level in levels), Decimal(0))
            average_cost = calculate_average_cost(prior_quantity, average_cost, entry.quantity, unit_cost)

        self.average_costs[entry.article_id] = average_cost
        moved_level.quantity += entry.quantity
        for level in levels:
            if level is moved_level or level.average_cost != average_cost:
                level.average_cost = average_cost
                self.changed_levels[level.id] = level

        movement = PostedMovement(
            id=uuid4(),
            kind=kind,
            source_entity=source_entity,
            source_id=source_id,
            article_id=entry.article_id,
            location_id=entry.location_id,
            quantity=entry.quantity,
            unit_cost=unit_cost,
            value=round_money(entry.quantity * unit_cost, self.context.organisation.currency),
            average_cost=average_cost,
            occurred_at=entry.occurred_at,
        )
        self.movements.append(movement)
        return movement

    def save(self) -> None:
        context = self.context
        levels = list(self.changed_levels.values())
        level_values = {"sync_version": context.sync_version, "updated_at": context.now}
        insert_rows(context.session, UPSERT_LEVELS, levels, org_id=context.org_id, **level_values)
        movement_values = {"by_name": context.member.display_name, "recorded_at": context.now}
        insert_rows(
            context.session, INSERT_MOVEMENTS, self.movements, org_id=context.org_id, **movement_values
        )


def is_before_count(entry: MovementInput, level: LevelState) -> bool:
    return level.counted_at is not None and entry.occurred_at <= level.counted_at


def load_later_counts(context: TenantContext, entries: Sequence[MovementInput]) -> dict[UUID, list[Row[Any]]]:
    """Return by level id, oldest first, the count movements since the earliest of `entries`."""
    counts: dict[UUID, list[Row[Any]]] = defaultdict(list)
    if not entries:
        return counts
    columns = StockMovement.__table__.c
    statement = (
        select(*columns["article_id", "location_id", "occurred_at", "source_entity", "source_id"])
        .where(
            match_ids(StockMovement.article_id, {entry.article_id for entry in entries}),
            StockMovement.kind == "count",
            StockMovement.occurred_at >= min(entry.occurred_at for entry in entries),
        )
        .order_by(StockMovement.occurred_at, StockMovement.sequence)
    )
    for count in context.session.connection().execute(statement):
        counts[build_level_id(count.article_id, count.location_id)].append(count)
    return counts


def post_movements(
    context: WriteContext, kind: MovementKind, source: TenantRecord, entries: Sequence[MovementInput]
) -> list[PostedMovement]:
    """Post `entries`, which the document `source` caused, and return their movements in the same order.

    The caller has checked that their articles and locations belong to the organisation. A `count` entry is
    posted even with quantity 0, because it marks the time up to which stock is known. An entry that
    occurred before a signed count is cancelled by a `countCorrection`, since that count included its effect.
    """
    if not entries:
        return []
    posting = Posting(context, entries)
    counts_by_level = load_later_counts(
        context, [entry for entry in entries if is_before_count(entry, posting.get_level(entry))]
    )
    source_entity = get_entity_name(type(source))
    movements = []
    for entry in entries:
        movements.append(posting.add_movement(entry, kind, source_entity, source.id))
        level = posting.get_level(entry)
        counts = counts_by_level.get(level.id, [])
        count = next((count for count in counts if count.occurred_at >= entry.occurred_at), None)
        if count and entry.quantity:
            correction = MovementInput(
                level.article_id, level.location_id, -entry.quantity, count.occurred_at
            )
            posting.add_movement(correction, "countCorrection", count.source_entity, count.source_id)
        elif kind == "count" and not is_before_count(entry, level):
            level.counted_at = entry.occurred_at
    posting.save()
    return movements
