"""Creates the restaurants and accounts, with a client for each."""

from dataclasses import dataclass
from random import Random

from simulation.client import ApiClient
from simulation.courier import Courier
from simulation.customer import DELIVERY_FEE_MAD, Customer
from simulation.staff import Staff
from tests import factories

RESTAURANT_COUNT = 50
COURIER_COUNT = 100
CUSTOMER_COUNT = 200
TOWN_LENGTH_KM = 5
PRICE_RANGE_CENTIMES = (1500, 9000)


@dataclass
class Population:
    staff: list[Staff]
    couriers: list[Courier]
    customers: list[Customer]

    def list_clients(self):
        return [user.api for user in (*self.staff, *self.couriers, *self.customers)]


def create_population(stack, ledger, seed):
    random = Random(seed)

    def create_client(user):
        return ApiClient(stack.api_port, user, Random(random.random()), ledger.counts)

    def generate_point():
        return factories.get_point_north(random.uniform(0, TOWN_LENGTH_KM))

    with stack.open_runtime() as runtime:
        factories.bind_runtime(runtime)
        zone = factories.create_zone(delivery_fee_mad=DELIVERY_FEE_MAD)
        population, items = Population([], [], []), []
        for _ in range(RESTAURANT_COUNT):
            values = {"zone_id": zone.id, "self_delivery_enabled": True} | generate_point()
            restaurant = factories.create_restaurant(**values)
            price_mad = random.randint(*PRICE_RANGE_CENTIMES) / 100
            items.append(factories.create_item(restaurant, price_mad=price_mad))
            population.staff.append(Staff(create_client(restaurant.owner), ledger, restaurant))
        for _ in range(COURIER_COUNT):
            user = factories.create_courier(online=False)
            population.couriers.append(Courier(create_client(user), ledger, generate_point()))
        for _ in range(CUSTOMER_COUNT):
            user = factories.create_user()
            address = factories.create_address(user, **generate_point())
            population.customers.append(Customer(create_client(user), ledger, address, items))
    return population
