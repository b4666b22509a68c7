"""Imports every domain's models, so that `metadata` is complete."""

# ruff: noqa: F401
from houma.addresses import models as address_models
from houma.admin import models as admin_models
from houma.auth import models as auth_models
from houma.cash import models as cash_models
from houma.couriers import models as courier_models
from houma.database import Base
from houma.dispatch import models as dispatch_models
from houma.menus import models as menu_models
from houma.orders import models as order_models

metadata = Base.metadata
