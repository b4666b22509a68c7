from fastapi import APIRouter, Response

from houma.auth.dependencies import CurrentUser, UnverifiedToken
from houma.auth.tokens import authenticate_token
from houma.couriers.models import Courier
from houma.couriers.pings import record_pings
from houma.couriers.schemas import (
    CourierApplication,
    CourierState,
    PingBatch,
    PingResponse,
    Position,
)
from houma.couriers.service import submit_application, update_position
from houma.couriers.views import build_courier_state
from houma.geometry import Coordinate
from houma.responses import build_json_response
from houma.runtime import AppRuntime

router = APIRouter(prefix="/couriers/me", tags=["couriers"])


@router.get("")
def get_courier_state(runtime: AppRuntime, user: CurrentUser) -> CourierState:
    with runtime.open_read_session() as session:
        return build_courier_state(session, session.get(Courier, user.id))


@router.put("/application")
def submit_courier_application(
    runtime: AppRuntime, user: CurrentUser, body: CourierApplication
) -> CourierState:
    with runtime.begin_transaction() as session:
        return build_courier_state(session, submit_application(session, user.id, body))


@router.put("/position")
def update_courier_position(runtime: AppRuntime, user: CurrentUser, body: Position) -> CourierState:
    with runtime.begin_transaction() as session:
        courier = update_position(session, user.id, Coordinate(body.lat, body.lng))
        return build_courier_state(session, courier)


@router.post("/pings", response_model=PingResponse)
def upload_pings(runtime: AppRuntime, token: UnverifiedToken, body: PingBatch) -> Response:
    """Open to staff drivers too. Without an active delivery, it tells the tracker to stop."""
    with runtime.begin_transaction(is_single_statement=True) as session:
        # The most frequent request: `CurrentUser` would take a second thread and connection.
        user = authenticate_token(session, runtime.settings, token)
        is_tracking = record_pings(session, user.id, body)
    return build_json_response(PingResponse(commands=[] if is_tracking else [["stop"]]))
