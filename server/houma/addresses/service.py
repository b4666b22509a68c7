"""A user with addresses has exactly one default. Every change holds the user's lock."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from houma.addresses.models import Address
from houma.addresses.schemas import AddressCreate, AddressUpdate
from houma.errors import ApiError, ErrorCode, NotFoundError
from houma.users.service import lock_user_or_raise

MAX_ADDRESS_COUNT = 20


def list_addresses(session: Session, user_id: UUID) -> Sequence[Address]:
    """Return the default first, then the newest."""
    statement = (
        select(Address)
        .filter_by(user_id=user_id)
        .order_by(Address.is_default.desc(), Address.created_at.desc(), Address.id)
    )
    return session.scalars(statement).all()


def get_address_or_raise(session: Session, user_id: UUID, address_id: UUID) -> Address:
    address = session.get(Address, address_id)
    if address is None or address.user_id != user_id:
        raise NotFoundError("address", address_id)
    return address


def set_default_address(session: Session, address: Address) -> None:
    # The unique index is checked row by row, so the previous default is cleared first.
    session.execute(update(Address).filter_by(user_id=address.user_id).values(is_default=False))
    address.is_default = True


def apply_address_fields(
    session: Session, address: Address, body: AddressCreate | AddressUpdate
) -> None:
    changes = body.model_dump(by_alias=False, exclude_none=True, exclude={"is_default"})
    for name, value in changes.items():
        setattr(address, name, value)
    if body.is_default:
        set_default_address(session, address)


def create_address(
    session: Session, user_id: UUID, body: AddressCreate, idempotency_key: str | None
) -> Address:
    lock_user_or_raise(session, user_id)
    addresses = list_addresses(session, user_id)
    for address in addresses:
        if idempotency_key is not None and address.idempotency_key == idempotency_key:
            # The form stays editable after a lost response, so the retry's fields win.
            apply_address_fields(session, address, body)
            return address
    if len(addresses) >= MAX_ADDRESS_COUNT:
        message = f"a user has at most {MAX_ADDRESS_COUNT} addresses"
        raise ApiError(ErrorCode.ADDRESS_LIMIT_REACHED, message)
    fields = body.model_dump(by_alias=False, exclude={"is_default"})
    address = Address(user_id=user_id, idempotency_key=idempotency_key, **fields)
    session.add(address)
    session.flush()
    if body.is_default or not addresses:
        set_default_address(session, address)
    return address


def update_address(
    session: Session, user_id: UUID, address_id: UUID, body: AddressUpdate
) -> Address:
    lock_user_or_raise(session, user_id)
    address = get_address_or_raise(session, user_id, address_id)
    apply_address_fields(session, address, body)
    return address


def delete_address(session: Session, user_id: UUID, address_id: UUID) -> None:
    lock_user_or_raise(session, user_id)
    address = get_address_or_raise(session, user_id, address_id)
    session.delete(address)
    if address.is_default and (remaining_addresses := list_addresses(session, user_id)):
        set_default_address(session, remaining_addresses[0])
