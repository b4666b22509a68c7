import pytest

from tests.factories import create_restaurant


@pytest.fixture
def restaurant(runtime):
    return create_restaurant()
