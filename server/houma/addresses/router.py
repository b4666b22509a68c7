from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Path

from houma.addresses import service
from houma.addresses.schemas import AddressCreate, AddressRead, AddressUpdate
from houma.auth.dependencies import CurrentUser
from houma.runtime import AppRuntime
from houma.schemas import IDEMPOTENCY_KEY_PATTERN

AddressId = Annotated[UUID, Path(alias="addressId")]
AddressKey = Annotated[str | None, Header(alias="Idempotency-Key", pattern=IDEMPOTENCY_KEY_PATTERN)]

router = APIRouter(prefix="/addresses", tags=["addresses"])


@router.get("")
def list_addresses(runtime: AppRuntime, user: CurrentUser) -> list[AddressRead]:
    """Return the default first, then the newest."""
    with runtime.open_read_session() as session:
        return list(map(AddressRead.model_validate, service.list_addresses(session, user.id)))


@router.post("", status_code=201)
def create_address(
    runtime: AppRuntime, user: CurrentUser, body: AddressCreate, idempotency_key: AddressKey = None
) -> AddressRead:
    """A repeated Idempotency-Key updates the address that it created."""
    with runtime.begin_transaction() as session:
        address = service.create_address(session, user.id, body, idempotency_key)
        return AddressRead.model_validate(address)


@router.get("/{addressId}")
def get_address(runtime: AppRuntime, user: CurrentUser, address_id: AddressId) -> AddressRead:
    with runtime.open_read_session() as session:
        address = service.get_address_or_raise(session, user.id, address_id)
        return AddressRead.model_validate(address)


@router.patch("/{addressId}")
def update_address(
    runtime: AppRuntime, user: CurrentUser, address_id: AddressId, body: AddressUpdate
) -> AddressRead:
    with runtime.begin_transaction() as session:
        address = service.update_address(session, user.id, address_id, body)
        return AddressRead.model_validate(address)


@router.delete("/{addressId}", status_code=204)
def delete_address(runtime: AppRuntime, user: CurrentUser, address_id: AddressId) -> None:
    """Deleting the default makes the newest remaining address the default."""
    with runtime.begin_transaction() as session:
        service.delete_address(session, user.id, address_id)
