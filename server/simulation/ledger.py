"""What the clients did and were told. The checks compare the server's state with it."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field
from typing import NamedTuple


class AcknowledgedOrder(NamedTuple):
    id: str
    total_centimes: int


@dataclass
class Ledger:
    orders_by_key: dict[str, AcknowledgedOrder] = field(default_factory=dict)
    final_statuses: dict[str, str] = field(default_factory=dict)
    # By order id: the couriers whose acceptance was acknowledged, and who have not released it.
    courier_ids: defaultdict[str, set[str]] = field(default_factory=lambda: defaultdict(set))
    # By (courier id, restaurant id): delivered subtotals minus payments.
    balances_centimes: Counter = field(default_factory=Counter)
    # By courier id.
    fees_centimes: Counter = field(default_factory=Counter)
    counts: Counter = field(default_factory=Counter)


def to_centimes(amount_mad):
    return round(amount_mad * 100)
