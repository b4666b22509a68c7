from datetime import timedelta

from sqlalchemy.orm import Session

from houma.addresses.models import Address
from houma.clock import get_current_time
from houma.couriers.models import Courier, VehicleType
from houma.users.models import Role, User, Verification


def create_user(session: Session, phone: str, name: str, *extra_roles: Role) -> User:
    user = User(phone=phone, name=name, roles=[Role.CUSTOMER, *extra_roles])
    session.add(user)
    session.flush()
    return user


def create_customer(session: Session) -> Address:
    """Return the customer's default address."""
    user = create_user(session, "+212600000001", "Salma Bennani")
    home = Address(
        user_id=user.id,
        label="Maison",
        text="Maârif, Casablanca",
        details="24, rue des Orangers, 3e étage",
        instructions="Sonner à Bennani",
        lat=33.5850,
        lng=-7.6330,
        is_default=True,
    )
    office = Address(
        user_id=user.id,
        label="Travail",
        text="Gauthier, Casablanca",
        details="Immeuble Atlas, 5e étage",
        lat=33.5915,
        lng=-7.6265,
    )
    session.add_all([home, office])
    return home


def create_verified_courier(session: Session) -> User:
    user = create_user(session, "+212600000003", "Youssef Amrani", Role.COURIER)
    session.add(
        Courier(
            user_id=user.id,
            vehicle_type=VehicleType.MOPED,
            city="Casablanca",
            verification=Verification.VERIFIED,
            applied_at=get_current_time() - timedelta(days=45),
        )
    )
    return user


def create_courier_applications(session: Session) -> None:
    for phone, name, vehicle_type, city, age_hours in [
        ("+212600000007", "Anas Mansouri", VehicleType.MOPED, "Casablanca", 26),
        ("+212600000008", "Imane Raji", VehicleType.BICYCLE, "Rabat", 3),
    ]:
        session.add(
            Courier(
                user_id=create_user(session, phone, name).id,
                vehicle_type=vehicle_type,
                city=city,
                applied_at=get_current_time() - timedelta(hours=age_hours),
            )
        )
