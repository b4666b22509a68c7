import asyncio
from contextlib import suppress
from uuid import uuid4

from simulation.client import RefusalError
from simulation.ledger import AcknowledgedOrder, to_centimes
from tests.order_steps import build_line

DELIVERY_FEE_MAD = 10
PICKUP_PROBABILITY = 0.15
CANCEL_PROBABILITY = 0.08
DOUBLE_TAP_PROBABILITY = 0.1
MAX_QUANTITY = 3


class Customer:
    def __init__(self, api, ledger, address, items):
        self.api = api
        self._ledger = ledger
        self._address = address
        self._items = items

    async def place_orders(self, due_times):
        """Place one order at each event loop time, or when the previous order has ended."""
        for due_time in due_times:
            await asyncio.sleep(due_time - asyncio.get_running_loop().time())
            order = await self._place_order()
            if self.api.random.random() < CANCEL_PROBABILITY:
                with suppress(RefusalError):
                    order = await self.api.set_status(order, "customer", "cancelled")
            await self.api.subscribe_to_order(order["id"])
            while order["isActive"]:
                await self.api.wait_for_update()
                order = await self.api.call_api(f"GET /orders/{order['id']}")
            self._ledger.final_statuses[order["id"]] = order["status"]

    async def _place_order(self):
        random, key = self.api.random, str(uuid4())
        item = random.choice(self._items)
        line = build_line(item, qty=random.randint(1, MAX_QUANTITY))
        body = {"restaurantId": str(item.restaurant_id), "lines": [line]}
        if random.random() < PICKUP_PROBABILITY:
            body |= {"mode": "pickup", "expectedDeliveryFeeMad": 0}
        else:
            body |= {"mode": "delivery", "expectedDeliveryFeeMad": DELIVERY_FEE_MAD}
            body["addressId"] = str(self._address.id)
        tap_count = 2 if random.random() < DOUBLE_TAP_PROBABILITY else 1
        requests = [self.api.call_api("POST /orders", key=key, **body) for _ in range(tap_count)]
        order, *_ = await asyncio.gather(*requests)
        total_mad = line["expectedLinePriceMad"] + body["expectedDeliveryFeeMad"]
        self._ledger.orders_by_key[key] = AcknowledgedOrder(order["id"], to_centimes(total_mad))
        return order
