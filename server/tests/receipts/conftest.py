import pytest


@pytest.fixture
def storekeeper(hotel):
    return hotel.create_member("storekeeper", displayName="Storekeeper")


@pytest.fixture
def order(hotel, requester):
    """A sent order for 10 packs of butter at 10.00."""
    return requester.post("/orders", hotel.build_order((hotel.create_article(), "10")))


@pytest.fixture
def chilled_order(hotel, requester):
    article = hotel.create_article(name="Milk", storageClass="chilled")
    return requester.post("/orders", hotel.build_order((article, "2")))
