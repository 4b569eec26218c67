"""Money arithmetic. `src/domain/money.js` has the same rules; `rule-cases/money.json` tests both."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from typing import Protocol

# ISO 4217. Locale data differs from it for some currencies, so both sides use this table.
ZERO_DECIMAL_CURRENCIES = frozenset(
    {"BIF", "CLP", "DJF", "GNF", "ISK", "JPY", "KMF", "KRW", "PYG", "RWF", "UGX", "VND", "VUV"}
    | {"XAF", "XOF", "XPF"}
)
THREE_DECIMAL_CURRENCIES = frozenset({"BHD", "IQD", "JOD", "KWD", "LYD", "OMR", "TND"})


class PricedLine(Protocol):
    @property
    def quantity(self) -> Decimal: ...
    @property
    def unit_price(self) -> Decimal: ...
    @property
    def tax_rate(self) -> Decimal: ...


@dataclass(frozen=True)
class Totals:
    net: Decimal
    tax: Decimal
    total: Decimal
    tax_by_rate: dict[Decimal, Decimal]


def get_decimal_places(currency: str) -> int:
    if currency in ZERO_DECIMAL_CURRENCIES:
        return 0
    return 3 if currency in THREE_DECIMAL_CURRENCIES else 2


def round_money(amount: Decimal, currency: str) -> Decimal:
    return amount.quantize(Decimal(1).scaleb(-get_decimal_places(currency)), ROUND_HALF_UP)


def calculate_line_net(quantity: Decimal, unit_price: Decimal, currency: str) -> Decimal:
    return round_money(quantity * unit_price, currency)


def calculate_order_totals(lines: Iterable[PricedLine], currency: str) -> Totals:
    """Round each line's net amount, then round the tax once per rate (EN 16931)."""
    net_by_rate: dict[Decimal, Decimal] = defaultdict(Decimal)
    for line in lines:
        net_by_rate[line.tax_rate] += calculate_line_net(line.quantity, line.unit_price, currency)
    tax_by_rate = {rate: round_money(net * rate / 100, currency) for rate, net in sorted(net_by_rate.items())}
    zero = round_money(Decimal(0), currency)
    net = sum(net_by_rate.values(), zero)
    tax = sum(tax_by_rate.values(), zero)
    return Totals(net=net, tax=tax, total=net + tax, tax_by_rate=tax_by_rate)
