"""The conditions under which an active order needs an administrator."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import ColumnElement, func

from houma.orders.actions import COURIER_SILENCE_TIMEOUT
from houma.orders.models import DispatchMode, Order


class AttentionReason(StrEnum):
    NO_COURIER = "no_courier"
    COURIER_OFFLINE = "courier_offline"
    COURIER_SILENT = "courier_silent"
    LATE = "late"


def build_attention_conditions(now: datetime) -> dict[AttentionReason, ColumnElement[bool]]:
    """Return one condition per reason, most urgent first. They apply to active orders only."""
    last_contact_at = func.coalesce(Order.courier_seen_at, Order.assigned_at)
    return {
        AttentionReason.NO_COURIER: Order.no_courier_alert_at.is_not(None),
        AttentionReason.COURIER_OFFLINE: Order.is_courier_offline.is_(True),
        # A staff driver may deliver with location denied, so only couriers count as silent.
        AttentionReason.COURIER_SILENT: (Order.dispatch == DispatchMode.PLATFORM)
        & (last_contact_at <= now - COURIER_SILENCE_TIMEOUT),
        AttentionReason.LATE: Order.late_at <= now,
    }
