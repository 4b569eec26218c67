from decimal import Decimal

import pytest
from sqlalchemy import event, select

from purser.core.database import begin_snapshot, get_engine
from purser.orders.models import MonthlySpend, OrderLine
from tests.factories import build_change, create_id, get_error_code

MAX_STATEMENT_COUNT = 17


def count_statements(actor, change):
    """Count each parameter set of an `executemany`, which the database runs as a statement of its own."""
    counts = []

    def record_execution(_connection, _cursor, _statement, parameters, *_arguments):
        counts.append(len(parameters) if isinstance(parameters, list | tuple) else 1)

    event.listen(get_engine(), "before_cursor_execute", record_execution)
    try:
        [result] = actor.push(change)
    finally:
        event.remove(get_engine(), "before_cursor_execute", record_execution)
    assert result["status"] == "applied"
    return sum(counts)


def build_order_changes(hotel, unit_price):
    """Return an order of 2 lines and one of 20."""
    lines = [(hotel.create_article(unitPrice=unit_price), "1") for _ in range(20)]
    return [build_change("order", hotel.build_order(*lines[:line_count])) for line_count in (2, 20)]


@pytest.mark.parametrize("unit_price", ["1.00", "1000.00"], ids=["sent", "pending"])
@pytest.mark.usefixtures("approver")
def test_submission_statement_count_is_independent_of_line_count(hotel, requester, unit_price):
    small_count, large_count = (
        count_statements(requester, change) for change in build_order_changes(hotel, unit_price)
    )

    assert small_count == large_count <= MAX_STATEMENT_COUNT


def test_approval_statement_count_is_independent_of_line_count(hotel, requester, approver):
    orders = build_order_changes(hotel, "1000.00")
    requester.push(*orders)
    decisions = [
        build_change("orderDecision", {"orderId": order["docId"], "decision": "approve"}) for order in orders
    ]

    small_count, large_count = (count_statements(approver, decision) for decision in decisions)

    assert small_count == large_count <= MAX_STATEMENT_COUNT


def test_initial_spend_rounds_each_line_half_up(hotel, requester):
    article = hotel.create_article(unitPrice="0.125")

    order = requester.post("/orders", hotel.build_order((article, "1"), (article, "5")))

    with begin_snapshot() as session:
        line_spends = session.scalars(select(OrderLine.spend).filter_by(order_id=order["id"])).all()
        monthly_spends = session.scalars(select(MonthlySpend.amount).filter_by(org_id=hotel.id)).all()
    assert sorted(line_spends) == [Decimal("0.13"), Decimal("0.63")]
    assert monthly_spends == [Decimal(order["net"])] == [Decimal("0.76")]


def test_lines_keep_their_order_and_text(hotel, requester):
    notes = ['Say "hello" \\ 🙂', "", "Zwei\nZeilen"]
    payload = hotel.build_order(*[(hotel.create_article(), "1") for _ in notes])
    for line, note in zip(payload["lines"], notes, strict=True):
        line["note"] = note

    order = requester.post("/orders", payload)

    assert [line["note"] for line in order["lines"]] == notes


@pytest.mark.parametrize("field", ["supplierId", "locationId", "costCentreId"])
def test_unknown_or_foreign_reference_is_not_found(hotel, other_hotel, requester, field):
    payload = hotel.build_order((hotel.create_article(), "1"))
    foreign_id = other_hotel.build_order((other_hotel.create_article(), "1"))[field]

    responses = [
        requester.request("POST", "/orders", payload | {field: record_id})
        for record_id in (create_id(), foreign_id)
    ]

    assert [get_error_code(response) for response in responses] == ["not_found", "not_found"]
