from decimal import Decimal

from purser.receipts.rules import is_quantity_deviation, is_temperature_deviation
from tests.rule_cases import parametrize_cases


@parametrize_cases("receiptQuantity")
def test_quantity_deviation(case):
    is_deviation = is_quantity_deviation(
        Decimal(case["qty"]),
        ordered_qty=Decimal(case["quantity"]),
        received_qty=Decimal(case["receivedQty"]),
        sold_by_weight=case["soldByWeight"],
    )
    assert is_deviation is case["expected"]


@parametrize_cases("temperature")
def test_temperature_deviation(case):
    assert is_temperature_deviation(case["storageClass"], Decimal(case["celsius"])) is case["expected"]
