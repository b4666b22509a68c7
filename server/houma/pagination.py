"""Keyset pagination. A cursor is the sort key of the previous page's last row."""

import base64
from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import AwareDatetime, TypeAdapter

from houma.errors import ApiError, ErrorCode
from houma.schemas import ApiModel

PAGE_SIZE = 20
MAX_CURSOR_LENGTH = 200

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")

CursorParameter = Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)]


class Page(ApiModel, Generic[ItemT]):
    """Subclass it (`class OrderPage(Page[OrderRead])`) to give the schema a readable name."""

    items: list[ItemT]
    next_cursor: str | None


class CursorCodec(Generic[KeyT]):
    def __init__(self, key_adapter: TypeAdapter[KeyT]) -> None:
        self._key_adapter = key_adapter

    def decode_cursor(self, cursor: str) -> KeyT:
        try:
            return self._key_adapter.validate_json(base64.urlsafe_b64decode(cursor))
        except ValueError:
            raise ApiError(ErrorCode.INVALID_INPUT, "cursor is not a nextCursor value") from None

    def split_page(
        self, rows: Sequence[ItemT], get_key: Callable[[ItemT], KeyT]
    ) -> tuple[Sequence[ItemT], str | None]:
        """Return one page and the next cursor from up to `PAGE_SIZE + 1` rows."""
        if len(rows) <= PAGE_SIZE:
            return rows, None
        key_json = self._key_adapter.dump_json(get_key(rows[PAGE_SIZE - 1]))
        return rows[:PAGE_SIZE], base64.urlsafe_b64encode(key_json).decode()


TIME_CURSOR: CursorCodec[tuple[datetime, UUID]] = CursorCodec(
    TypeAdapter(tuple[AwareDatetime, UUID])
)
