import asyncio
from contextlib import suppress

from simulation.client import RefusalError
from simulation.ledger import to_centimes
from tests.order_steps import build_ping

DECLINE_PROBABILITY = 0.25
IGNORE_PROBABILITY = 0.01
RELEASE_PROBABILITY = 0.04
FAILED_DELIVERY_PROBABILITY = 0.03
RIDE_DURATION_SECONDS = 2


class Courier:
    def __init__(self, api, ledger, position):
        self.api = api
        self.is_working = True
        self._ledger = ledger
        self._position = position
        self._seen_offer_id = None

    async def work_shift(self):
        while self.is_working:
            await self.api.wait_for_update()
            state = (await self.api.call_api("GET /couriers/me"))["courier"]
            if not state["online"]:
                await self.api.call_api("POST /couriers/me/online", **self._position)
            elif state["offer"] and state["offer"]["id"] != self._seen_offer_id:
                self._seen_offer_id = state["offer"]["id"]
                with suppress(RefusalError):
                    await self._answer_offer(f"/couriers/me/offers/{self._seen_offer_id}")

    async def _answer_offer(self, offer_path):
        draw = self.api.random.random()
        if draw < DECLINE_PROBABILITY:
            await self.api.call_api(f"POST {offer_path}/decline")
            self._ledger.counts["Offers declined"] += 1
        elif draw > 1 - IGNORE_PROBABILITY:
            self._ledger.counts["Offers ignored"] += 1
        else:
            order = await self.api.call_api(f"POST {offer_path}/accept")
            self._ledger.counts["Offers accepted"] += 1
            self._ledger.courier_ids[order["id"]].add(self.api.user_id)
            if self.api.random.random() < RELEASE_PROBABILITY:
                await self._release_job(order)
            else:
                await self._deliver_order(order)

    async def _release_job(self, order):
        self._ledger.counts["Jobs released"] += 1
        self._ledger.courier_ids[order["id"]].remove(self.api.user_id)
        await self.api.call_api(f"POST /orders/{order['id']}/release")

    async def _deliver_order(self, order):
        while order["status"] in ("accepted", "preparing"):
            await self.api.wait_for_update()
            order = await self.api.call_api(f"GET /orders/{order['id']}")
        await self.api.set_status(order, "driver", "picked_up")
        ping = build_ping(self.api.random.random())
        await self.api.call_api("POST /couriers/me/pings", pings=[ping])
        await asyncio.sleep(RIDE_DURATION_SECONDS)
        if self.api.random.random() < FAILED_DELIVERY_PROBABILITY:
            await self.api.set_status(order, "driver", "cancelled", reasonCode="customer_absent")
            return
        await self.api.set_status(order, "driver", "delivered", isCashCollected=True)
        pair = self.api.user_id, order["restaurantId"]
        self._ledger.balances_centimes[pair] += to_centimes(order["subtotalMad"])
        self._ledger.fees_centimes[self.api.user_id] += to_centimes(order["deliveryFeeMad"])
