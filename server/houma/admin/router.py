from fastapi import APIRouter, Depends

from houma.admin import (
    audit,
    cash_router,
    order_router,
    overview,
    restaurant_router,
    search,
    user_router,
    zone_router,
)
from houma.auth.dependencies import require_admin

router = APIRouter(prefix="/admin", tags=["admin"], dependencies=[Depends(require_admin)])
router.include_router(overview.router)
router.include_router(search.router)
router.include_router(order_router.router)
router.include_router(user_router.router)
router.include_router(restaurant_router.router)
router.include_router(zone_router.router)
router.include_router(cash_router.router)
router.include_router(audit.router)
