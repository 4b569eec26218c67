from datetime import timedelta
from decimal import Decimal

from sqlalchemy import event

from purser.core.clock import get_current_time
from purser.core.database import get_engine
from tests.factories import Replica
from tests.stock_factories import (
    add_stock,
    build_write_off,
    get_level,
    get_quantity,
    list_movements,
    post_entries,
)


def get_past_time(hours):
    return get_current_time() - timedelta(hours=hours)


def get_average_cost(hotel, article, location=None):
    return Decimal(get_level(hotel, article, location)["averageCost"])


def count_statements(action):
    statements = []

    def record_statement(*arguments):
        statements.append(arguments[2])

    event.listen(get_engine(), "before_cursor_execute", record_statement)
    try:
        action()
    finally:
        event.remove(get_engine(), "before_cursor_execute", record_statement)
    return len(statements)


def test_last_piece_is_worth_the_moving_average(hotel, storekeeper):
    article = hotel.create_article()
    add_stock(hotel, article, "2", "50")
    add_stock(hotel, article, "18", "5")
    write_off = storekeeper.post("/write-offs", build_write_off(hotel, (article, "19")))
    assert write_off["value"] == "180.50"
    assert get_quantity(hotel, article) * get_average_cost(hotel, article) == Decimal("9.50")


def test_receipt_updates_the_average_at_every_location(hotel, bar):
    article = hotel.create_article()
    add_stock(hotel, article, "10", "2", location=bar)
    replica = Replica(hotel.admin).pull()
    add_stock(hotel, article, "10", "4")
    assert [Decimal(level["averageCost"]) for level in replica.pull().list_documents("stockLevels")] == [3, 3]


def test_receipt_into_negative_stock_sets_the_average(hotel):
    article = hotel.create_article()
    post_entries(hotel, "writeOff", (article, "-3", None))
    add_stock(hotel, article, "5", "7")
    assert get_average_cost(hotel, article) == 7


def test_goods_without_an_average_move_at_the_current_price(hotel):
    article = hotel.create_article(unitPrice="24.00", packSize="12", piecesPerPack=12)
    [movement] = post_entries(hotel, "writeOff", (article, "-3", None))
    assert movement.value == Decimal("-6.00")


def test_reversal_restores_the_average(hotel):
    article = hotel.create_article()
    add_stock(hotel, article, "10", "2")
    add_stock(hotel, article, "10", "200")
    post_entries(hotel, "reversal", (article, "-10", "200"))
    assert get_average_cost(hotel, article) == 2


def test_later_receipt_leaves_earlier_values_unchanged(hotel):
    article = hotel.create_article()
    add_stock(hotel, article, "10", "2", occurred_at=get_past_time(2))
    post_entries(hotel, "writeOff", (article, "-5", None))
    add_stock(hotel, article, "10", "8", occurred_at=get_past_time(1))
    assert [movement["value"] for movement in list_movements(hotel, article)] == ["-10.00", "80.00", "20.00"]


def test_entries_of_one_article_are_valued_in_order(hotel):
    article = hotel.create_article()
    movements = post_entries(hotel, "receipt", (article, "2", "50"), (article, "18", "5"))
    assert [movement.average_cost for movement in movements] == [50, Decimal("9.5")]
    assert get_quantity(hotel, article) == 20


def test_movement_before_a_count_is_compensated_at_the_first_count_after_it(hotel):
    article = hotel.create_article()
    add_stock(hotel, article, "10", occurred_at=get_past_time(9))
    [first_count] = post_entries(hotel, "count", (article, "-4", None), occurred_at=get_past_time(5))
    post_entries(hotel, "count", (article, "0", None), occurred_at=get_past_time(2))
    post_entries(hotel, "writeOff", (article, "-4", None), occurred_at=get_past_time(7))

    correction = list_movements(hotel, article)[1]
    assert (correction["kind"], correction["quantity"]) == ("countCorrection", "4")
    assert correction["sourceId"] == str(first_count.source_id)
    assert get_quantity(hotel, article) == 6


def test_movement_after_a_count_changes_the_level(hotel):
    article = hotel.create_article()
    post_entries(hotel, "count", (article, "6", None), occurred_at=get_past_time(5))
    post_entries(hotel, "writeOff", (article, "-4", None), occurred_at=get_past_time(4))
    assert get_quantity(hotel, article) == 2


def test_count_compensates_only_its_own_location(hotel, bar):
    article = hotel.create_article()
    post_entries(hotel, "count", (article, "6", None))
    add_stock(hotel, article, "4", location=bar, occurred_at=get_past_time(1))
    assert get_quantity(hotel, article, bar) == 4


def test_statement_count_is_independent_of_the_entry_count(hotel):
    articles = [hotel.create_article() for _ in range(6)]
    post_entries(hotel, "count", *((article, "1", None) for article in articles))

    def count_posting_statements(entry_count):
        entries = [(article, "1", "2") for article in articles[:entry_count]]
        return count_statements(
            lambda: post_entries(hotel, "receipt", *entries, occurred_at=get_past_time(1))
        )

    assert count_posting_statements(1) == count_posting_statements(6) == 6


def test_movement_pages_carry_the_running_balance(hotel):
    article = hotel.create_article()
    for pieces in ("10", "5", "2"):
        add_stock(hotel, article, pieces)
    query = {"articleId": article["id"], "locationId": hotel.location["id"], "limit": 2}
    first_page = hotel.admin.get("/stock-movements", **query)
    second_page = hotel.admin.get("/stock-movements", **query, cursor=first_page["nextCursor"])
    assert [movement["balance"] for movement in first_page["items"] + second_page["items"]] == [
        "17",
        "15",
        "10",
    ]
    assert second_page["nextCursor"] is None


def test_stock_of_other_locations_and_organisations_is_hidden(hotel, other_hotel, bar):
    article = hotel.create_article()
    add_stock(hotel, article, "10")
    barkeeper = hotel.create_member("requester", locationIds=[bar["id"]])
    query = {"articleId": article["id"], "locationId": hotel.location["id"]}
    for actor in (barkeeper, other_hotel.admin):
        assert actor.list_items("/stock-levels") == []
        assert actor.request("GET", "/stock-movements", params=query).status_code == 404
