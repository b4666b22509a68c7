from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from houma.auth.dependencies import CurrentUser
from houma.couriers.schemas import CourierState, Position
from houma.couriers.views import build_courier_state
from houma.dispatch.answers import accept_offer, decline_offer
from houma.dispatch.availability import put_courier_offline, put_courier_online
from houma.geometry import Coordinate
from houma.orders.models import Actor
from houma.orders.schemas import OrderRead
from houma.orders.views import build_order_read
from houma.runtime import AppRuntime

OfferId = Annotated[UUID, Path(alias="offerId")]

router = APIRouter(prefix="/couriers/me", tags=["couriers"])


@router.post("/online")
def set_courier_online(runtime: AppRuntime, user: CurrentUser, body: Position) -> CourierState:
    with runtime.begin_transaction() as session:
        courier = put_courier_online(session, user.id, Coordinate(body.lat, body.lng))
        return build_courier_state(session, courier)


@router.post("/offline")
def set_courier_offline(runtime: AppRuntime, user: CurrentUser) -> CourierState:
    with runtime.begin_transaction() as session:
        return build_courier_state(session, put_courier_offline(session, user.id))


@router.post("/offers/{offerId}/accept")
def accept_job_offer(runtime: AppRuntime, user: CurrentUser, offer_id: OfferId) -> OrderRead:
    with runtime.begin_transaction() as session:
        return build_order_read(accept_offer(session, offer_id, user.id), Actor.DRIVER)


@router.post("/offers/{offerId}/decline")
def decline_job_offer(runtime: AppRuntime, user: CurrentUser, offer_id: OfferId) -> CourierState:
    with runtime.begin_transaction() as session:
        return build_courier_state(session, decline_offer(session, offer_id, user.id))
