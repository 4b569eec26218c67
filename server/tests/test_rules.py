"""The rules that also run on the phone."""

from datetime import date, datetime, time
from decimal import Decimal
from types import SimpleNamespace

from pydantic.alias_generators import to_snake

from purser.catalogue.rules import normalise_barcode, schedule_delivery
from purser.core.money import calculate_order_totals
from purser.orders.rules import calculate_outstanding_quantity, can_decide
from purser.organisations.models import Membership
from tests.rule_cases import parametrize_cases


@parametrize_cases("money")
def test_order_totals(case):
    lines = [
        SimpleNamespace(**{to_snake(key): Decimal(value) for key, value in line.items()})
        for line in case["lines"]
    ]

    totals = calculate_order_totals(lines, case["currency"])

    assert {
        "net": str(totals.net),
        "tax": str(totals.tax),
        "total": str(totals.total),
        "taxByRate": {str(rate): str(tax) for rate, tax in totals.tax_by_rate.items()},
    } == case["expected"]


@parametrize_cases("delivery")
def test_delivery_date(case):
    terms = SimpleNamespace(**{to_snake(key): value for key, value in case["terms"].items()})
    terms.cut_off_time = terms.cut_off_time and time.fromisoformat(terms.cut_off_time)
    requested_date = case["requestedDate"] and date.fromisoformat(case["requestedDate"])

    schedule = schedule_delivery(terms, datetime.fromisoformat(case["localNow"]), requested_date)

    assert {
        "deliveryDate": schedule.delivery_date.isoformat(),
        "cutOff": schedule.cut_off and schedule.cut_off.isoformat(timespec="minutes"),
    } == case["expected"]


@parametrize_cases("barcode")
def test_barcode_normalisation(case):
    assert normalise_barcode(case["code"]) == case["expected"]


@parametrize_cases("approval")
def test_decision_permission(case):
    fields = {"user_id": "approver", "roles": ["approver"], "location_ids": [], "active": True}
    member = Membership(**fields | {to_snake(key): value for key, value in case["member"].items()})
    member.decision_limit = member.decision_limit and Decimal(member.decision_limit)

    assert (
        can_decide(member, requester_id="requester", location_id="kitchen", total=Decimal(800))
        == case["expected"]
    )


@parametrize_cases("outstanding")
def test_outstanding_quantity(case):
    outstanding = calculate_outstanding_quantity(
        Decimal(case["quantity"]), Decimal(case["receivedQty"]), sold_by_weight=case["soldByWeight"]
    )

    assert outstanding == Decimal(case["expected"])
