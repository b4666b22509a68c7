from unittest.mock import patch

from hypothesis import HealthCheck, Phase, seed, settings
from hypothesis.stateful import run_state_machine_as_test

from houma.orders.models import DispatchMode, OrderStatus
from tests.lifecycle.machine import MarketplaceMachine

SETTINGS = settings(
    max_examples=14,
    stateful_step_count=40,
    deadline=None,
    database=None,
    # Shrinking replays hundreds of runs against the database.
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


def test_invariants_hold_after_every_step(runtime, clock):
    outcomes = set()

    @seed(1)
    def create_machine():
        return MarketplaceMachine(runtime, clock, outcomes)

    with patch("houma.orders.sweeps.logger") as sweep_logger:
        run_state_machine_as_test(create_machine, settings=SETTINGS)

    # A sweep logs an order's exception instead of raising it.
    sweep_logger.exception.assert_not_called()
    # Without completed orders, the cash and ping invariants would hold trivially.
    assert outcomes >= {
        (OrderStatus.DELIVERED, DispatchMode.PLATFORM),
        (OrderStatus.DELIVERED, DispatchMode.SELF),
        (OrderStatus.COLLECTED, DispatchMode.NONE),
        (OrderStatus.CANCELLED, DispatchMode.PLATFORM),
    }
