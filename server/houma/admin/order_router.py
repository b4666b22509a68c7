from fastapi import APIRouter

from houma.admin import orders
from houma.admin.models import AuditAction
from houma.admin.schemas import AdminOrderPage, AdminOrderRead, AdminReason
from houma.auth.dependencies import CurrentAdmin
from houma.fulfillment.schemas import OrderStatusUpdate
from houma.orders.models import OrderStatus
from houma.orders.parameters import OrderId
from houma.pagination import CursorParameter
from houma.runtime import AppRuntime

router = APIRouter()


@router.get("/attention-orders")
def list_attention_orders(runtime: AppRuntime, cursor: CursorParameter = None) -> AdminOrderPage:
    with runtime.open_read_session() as session:
        return orders.list_orders_needing_attention(session, cursor)


@router.get("/orders/{orderId}")
def get_admin_order(runtime: AppRuntime, order_id: OrderId) -> AdminOrderRead:
    with runtime.open_read_session() as session:
        return orders.get_order_details_or_raise(session, order_id)


@router.post("/orders/{orderId}/cancel", status_code=204)
def cancel_admin_order(
    runtime: AppRuntime, admin: CurrentAdmin, order_id: OrderId, body: AdminReason
) -> None:
    request = OrderStatusUpdate(status=OrderStatus.CANCELLED, reason=body.reason)
    with runtime.begin_transaction() as session:
        orders.complete_order(session, admin, order_id, request, AuditAction.ORDER_CANCELLED)


@router.post("/orders/{orderId}/confirm-delivery", status_code=204)
def confirm_admin_delivery(runtime: AppRuntime, admin: CurrentAdmin, order_id: OrderId) -> None:
    """Mark a picked-up order Delivered, with its cash collected by the driver."""
    request = OrderStatusUpdate(status=OrderStatus.DELIVERED, is_cash_collected=True)
    action = AuditAction.ORDER_DELIVERY_CONFIRMED
    with runtime.begin_transaction() as session:
        orders.complete_order(session, admin, order_id, request, action)


@router.post("/orders/{orderId}/reassign", status_code=204)
def reassign_admin_order(runtime: AppRuntime, admin: CurrentAdmin, order_id: OrderId) -> None:
    """Take the order from its driver, before pickup, and look for a platform courier."""
    with runtime.begin_transaction() as session:
        orders.reassign_order(session, admin, order_id)
