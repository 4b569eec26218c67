from decimal import Decimal

from purser.invoices.rules import list_differences
from purser.invoices.schemas import InvoiceCharge, InvoiceLineDocument
from tests.factories import create_id
from tests.rule_cases import parametrize_cases


@parametrize_cases("invoice")
def test_differences(case):
    identity = {"orderId": create_id(), "orderLineId": create_id(), "name": "Butter"}
    lines = [InvoiceLineDocument.model_validate(identity | line) for line in case["lines"]]
    charges = [InvoiceCharge.model_validate(charge) for charge in case["charges"]]

    assert list_differences(lines, charges, Decimal(case["tax"]), "EUR") == set(case["kinds"])
