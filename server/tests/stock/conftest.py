import pytest


@pytest.fixture
def storekeeper(hotel):
    return hotel.create_member("storekeeper", displayName="Storekeeper", approvalLimit=None)


@pytest.fixture
def bar(hotel):
    return hotel.create_location()
