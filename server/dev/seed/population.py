from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.seed.orders import create_order_history
from dev.seed.restaurants import create_restaurants
from dev.seed.users import (
    create_courier_applications,
    create_customer,
    create_user,
    create_verified_courier,
)
from houma.config import Settings
from houma.restaurants.models import MemberRole
from houma.restaurants.team import add_member
from houma.users.models import Role, User


def seed_if_empty(session: Session, settings: Settings) -> None:
    if session.scalar(select(User.id).limit(1)) is not None:
        return
    restaurants = create_restaurants(session, settings)
    home_address = create_customer(session)
    courier = create_verified_courier(session)
    create_user(session, "+212600000004", "Nadia Lahlou", Role.ADMIN)
    colleague = create_user(session, "+212600000005", "Hamza Berrada")
    add_member(session, restaurants[0].id, colleague, MemberRole.STAFF)
    create_courier_applications(session)
    create_order_history(session, home_address, courier.id)
