import pytest

from tests.factories import create_courier, create_restaurant


@pytest.fixture
def restaurant(runtime):
    return create_restaurant()


@pytest.fixture
def courier(runtime):
    return create_courier()
