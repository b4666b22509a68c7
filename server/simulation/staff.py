from contextlib import suppress
from uuid import uuid4

from simulation.client import RefusalError
from simulation.ledger import to_centimes

REJECT_PROBABILITY = 0.05
CANCEL_PROBABILITY = 0.03
SELF_DELIVERY_PROBABILITY = 0.1
COUNTER_PAYMENT_PROBABILITY = 0.5
SETTLEMENT_PROBABILITY = 0.03
# The minimum, with which the search for a courier starts at acceptance.
PREP_MINUTES = 5


class Staff:
    """A restaurant's owner, who works the board and is also its driver."""

    def __init__(self, api, ledger, restaurant):
        self.api = api
        self.is_working = True
        self.restaurant_id = str(restaurant.id)
        self.path = f"/restaurants/{restaurant.id}"
        self._ledger = ledger
        self._counter_visits = set()

    async def work_board(self):
        while self.is_working:
            await self.api.wait_for_update()
            orders = (await self.api.call_api(f"GET {self.path}/orders/active"))["items"]
            if placed_ids := [order["id"] for order in orders if order["status"] == "placed"]:
                await self.api.call_api(f"POST {self.path}/orders/displayed", orderIds=placed_ids)
            for order in orders:
                with suppress(RefusalError):
                    await self._advance_order(order)
            if self.api.random.random() < SETTLEMENT_PROBABILITY:
                with suppress(RefusalError):
                    await self._settle_balance()

    async def _advance_order(self, order):
        actions, draw = order["allowedActions"], self.api.random.random()
        if order["dispatch"] == "platform" and order["courierId"]:
            await self._take_counter_payment(order)
        if "reject" in actions and draw < REJECT_PROBABILITY:
            await self.api.set_status(order, "restaurant", "rejected", reasonCode="too_busy")
        elif "accept" in actions:
            dispatch = "self" if draw > 1 - SELF_DELIVERY_PROBABILITY else "platform"
            fields = {"prepMin": PREP_MINUTES, "dispatch": dispatch}
            await self.api.set_status(order, "restaurant", "accepted", **fields)
        elif "start_preparing" in actions:
            await self.api.set_status(order, "restaurant", "preparing")
        elif "mark_ready" in actions and draw < CANCEL_PROBABILITY:
            await self.api.set_status(order, "restaurant", "cancelled", reasonCode="item_sold_out")
        elif "mark_ready" in actions:
            await self.api.set_status(order, "restaurant", "ready")
        elif "mark_collected" in actions:
            await self.api.set_status(order, "restaurant", "collected", isCashCollected=True)
        elif order["hasNoCourierAlert"]:
            await self.api.call_api(f"PUT /orders/{order['id']}/dispatch", dispatch="self")
        elif order["dispatch"] == "self":
            await self.api.set_status(order, "driver", "picked_up")
            await self.api.set_status(order, "driver", "delivered", isCashCollected=True)

    async def _take_counter_payment(self, order):
        order_id, courier_id = visit = order["id"], order["courierId"]
        is_first_visit = visit not in self._counter_visits
        self._counter_visits.add(visit)
        if is_first_visit and self.api.random.random() < COUNTER_PAYMENT_PROBABILITY:
            route = f"POST {self.path}/counter-payments"
            with suppress(RefusalError):
                await self.api.call_api(route, orderId=order_id, courierId=courier_id)
                self._record_payment("Counter payments", courier_id, order["subtotalMad"])

    async def _settle_balance(self):
        statements = (await self.api.call_api(f"GET {self.path}/statements"))["items"]
        if statement := next((item for item in statements if item["dueMad"] > 0), None):
            courier_id, amount_mad = statement["courierId"], statement["dueMad"]
            route = f"POST {self.path}/statements/{courier_id}/payments"
            await self.api.call_api(route, key=str(uuid4()), amountMad=amount_mad)
            self._record_payment("Later payments", courier_id, amount_mad)

    def _record_payment(self, count_name, courier_id, amount_mad):
        self._ledger.counts[count_name] += 1
        self._ledger.balances_centimes[courier_id, self.restaurant_id] -= to_centimes(amount_mad)
