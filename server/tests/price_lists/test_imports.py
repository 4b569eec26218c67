"""The import as the app runs it: upload, preview, start, job."""

from concurrent.futures import ThreadPoolExecutor, wait
from datetime import date, timedelta
from uuid import UUID

import pytest
import time_machine
from sqlalchemy import event

from purser.core.clock import get_current_time
from purser.core.database import get_engine
from purser.price_lists import service, staging, tasks
from tests.factories import build_change, create_id, get_error_code, get_success
from tests.price_lists.files import create_long_list, create_workbook

PATH = "/price-list-imports"
ORDER_INTERVAL_SECONDS = 0.5
BUTTER = "SKU;Name;Price\n00417;Butter;2,40"


def send_file(actor, supplier, content):
    data = content.encode() if isinstance(content, str) else content
    params = {"supplierId": supplier["id"], "fileName": "prices.csv"}
    return actor.request("POST", PATH, params=params, files={"file": ("upload", data)})


def upload_file(hotel, content):
    return get_success(send_file(hotel.admin, hotel.supplier, content))


def preview_file(hotel, content, **settings):
    return hotel.admin.post(f"{PATH}/{upload_file(hotel, content)['id']}/preview", settings)


def start_import(hotel, content, **settings):
    return UUID(hotel.admin.post(f"{PATH}/{upload_file(hotel, content)['id']}/start", settings)["id"])


def get_job(hotel, import_id):
    return hotel.admin.get(f"{PATH}/{import_id}")


def import_file(hotel, content, **settings):
    import_id = start_import(hotel, content, **settings)
    tasks.run_import_job(import_id)
    return get_job(hotel, import_id)


def list_articles_by_sku(hotel):
    return {article["sku"]: article for article in hotel.admin.list_items("/articles")}


def test_upload_lists_every_column_that_could_be_the_price(hotel):
    [sheet] = upload_file(hotel, "SKU,Name,Bottle cost,Case cost\n1,Gin,15.00,90.00")["sheets"]

    assert sheet["candidates"]["unitPrice"] == ["Bottle cost", "Case cost"]
    assert sheet["columns"][3] == {"header": "Case cost", "samples": ["90.00"]}


def test_mapping_is_remembered_for_its_supplier_only(hotel):
    text = "SKU,Name,Bottle cost,Case cost\n1,Gin,15.00,90.00"
    import_file(hotel, text, columns={"unitPrice": "Case cost"})

    [own_sheet] = upload_file(hotel, text.upper())["sheets"]
    [other_sheet] = get_success(send_file(hotel.admin, hotel.create_supplier(name="Other"), text))["sheets"]

    assert (own_sheet["isRemembered"], own_sheet["candidates"]["unitPrice"]) == (True, ["CASE COST"])
    assert other_sheet["isRemembered"] is False


def test_preview_counts_each_kind_of_row_and_writes_nothing(hotel):
    import_file(hotel, "SKU,Name,Price\n1,Butter,2.40\n2,Milk,1.10\n3,Cream,3.00")
    articles = list_articles_by_sku(hotel)

    preview = preview_file(hotel, "SKU,Name,Price\n1,Butter,2.50\n2,Milk,1.10\n4,Eggs,4.00\n5,Quark,")

    expected = {
        "new": 1,
        "changed": 1,
        "unchanged": 1,
        "missing": 1,
        "deactivated": 0,
        "skipped": 1,
        "problems": 1,
    }
    assert preview["counts"] == expected
    assert list_articles_by_sku(hotel) == articles


def test_preview_lists_the_largest_price_move_first(hotel):
    import_file(hotel, "SKU,Name,Price\n1,Butter,100.00\n2,Milk,1.00\n3,Cream,3.00")

    preview = preview_file(hotel, "SKU,Name,Price\n1,Butter,110.00\n2,Milk,0.50\n3,Double cream,3.00")

    assert [(row["sku"], row["previousPrice"], row["changes"]) for row in preview["changed"]] == [
        ("2", "1.00", ["price"]),
        ("1", "100.00", ["price"]),
        ("3", "3.00", ["name"]),
    ]


def test_preview_names_the_holder_of_a_barcode(hotel):
    hotel.admin.post("/barcode-assignments", {"articleId": hotel.create_article()["id"], "code": "96385074"})

    [problem] = preview_file(hotel, "SKU,Name,Price,EAN\n1,Milk,1.10,96385074")["problems"]

    assert (problem["rowNumber"], problem["isImported"], problem["barcodeHolderName"]) == (2, True, "Butter")


def test_job_imports_every_field_of_the_chosen_sheet(hotel):
    headers = ["SKU", "Name", "Price", "EAN", "VAT", "Pack", "Category"]
    workbook = create_workbook(
        [headers, ["1", "Butter", 2.4]],
        Drinks=[headers, ["02", "Tonic", 7.9, 96385074, 19, "6 x 1 L", "Mixers"]],
    )

    import_file(hotel, workbook, sheetName="Drinks")

    [article] = hotel.admin.list_items("/articles")
    expected = {
        "sku": "02",
        "taxRate": "19",
        "barcodes": ["96385074"],
        "packLabel": "6 × 1 L",
        "unit": "l",
        "packSize": "6",
        "piecesPerPack": 6,
    }
    assert article.items() >= expected.items()
    assert hotel.admin.get(f"/categories/{article['categoryId']}")["name"] == "Mixers"


def test_importing_again_changes_nothing(hotel):
    text = "SKU;Name;Price;Pack;EAN;Category;VAT\n00417;Butter;2,40;40 x 250 g;96385074;Dairy;7"
    import_file(hotel, text)
    cursor = hotel.admin.get("/sync")["cursor"]

    job = import_file(hotel, text)

    assert job["counts"]["unchanged"] == 1
    assert not any(hotel.admin.get("/sync", since=cursor)["documents"].values())


def test_new_price_reaches_the_replicas(hotel):
    import_file(hotel, BUTTER)
    cursor = hotel.admin.get("/sync")["cursor"]

    import_file(hotel, BUTTER.replace("2,40", "2,60"))

    [article] = hotel.admin.get("/sync", since=cursor)["documents"]["articles"]
    assert [price["unitPrice"] for price in article["prices"]] == ["2.60"]


def test_future_prices_leave_the_current_ones(hotel):
    import_file(hotel, BUTTER)

    import_file(hotel, BUTTER.replace("2,40", "2,60"), validFrom="2099-01-01")

    assert [price["unitPrice"] for price in list_articles_by_sku(hotel)["00417"]["prices"]] == [
        "2.40",
        "2.60",
    ]


def test_limited_offer_is_not_a_price_change(hotel):
    import_file(hotel, BUTTER)
    article = list_articles_by_sku(hotel)["00417"]
    start = article["prices"][0]["validFrom"]
    end = (date.fromisoformat(start) + timedelta(days=7)).isoformat()
    hotel.admin.post(
        "/prices", {"articleId": article["id"], "unitPrice": "1.99", "validFrom": start, "validTo": end}
    )

    assert preview_file(hotel, BUTTER)["counts"]["unchanged"] == 1


@pytest.mark.parametrize(
    ("deactivate_missing", "expected"), [(True, {"1", "2", ""}), (False, {"1", "2", "3", ""})]
)
def test_only_articles_in_no_row_are_deactivated_on_request(hotel, deactivate_missing, expected):
    for sku in ("1", "2", "3", ""):
        hotel.create_article(sku=sku)

    import_file(
        hotel, "SKU,Name,Price\n1,Butter,2.40\n2,Milk,on request", deactivateMissing=deactivate_missing
    )

    assert {sku for sku, article in list_articles_by_sku(hotel).items() if article["active"]} == expected


def test_file_without_an_importable_row_deactivates_nothing(hotel):
    hotel.create_article(sku="1")

    job = import_file(hotel, "SKU,Name,Price\n,Butter,2.40", deactivateMissing=True)

    assert (job["counts"]["deactivated"], list_articles_by_sku(hotel)["1"]["active"]) == (0, True)


def test_sheet_name_may_end_in_a_space(hotel):
    upload = upload_file(
        hotel, create_workbook([], **{"Dairy ": [["SKU", "Name", "Price"], ["1", "Butter", 2.4]]})
    )

    preview = hotel.admin.post(f"{PATH}/{upload['id']}/preview", {"sheetName": upload["sheets"][0]["name"]})

    assert preview["counts"]["new"] == 1


def test_piece_count_scales_a_measured_pack(hotel):
    hotel.create_article(sku="1", unit="l", packSize="6", piecesPerPack=6, packLabel="6 × 1 L")

    import_file(hotel, "SKU,Name,Price,Pieces per pack\n1,Milk,13.20,12")

    article = list_articles_by_sku(hotel)["1"]
    assert (article["unit"], article["packSize"], article["piecesPerPack"], article["packLabel"]) == (
        "l",
        "12",
        12,
        "",
    )


def test_stocked_article_keeps_its_piece_and_gets_its_price(hotel):
    article = hotel.create_article(sku="1")
    order = hotel.admin.post("/orders", hotel.build_order((article, "3")))
    line = {"id": create_id(), "orderLineId": order["lines"][0]["id"], "qty": "3"}
    hotel.admin.post(
        "/goods-receipts", {"orderId": order["id"], "locationId": hotel.location["id"], "lines": [line]}
    )

    job = import_file(hotel, "SKU,Name,Price,Pack\n1,Butter,13.20,12 x 1 L")

    stored = list_articles_by_sku(hotel)["1"]
    assert (stored["piecesPerPack"], stored["prices"][0]["unitPrice"], job["counts"]["problems"]) == (
        1,
        "13.20",
        1,
    )


def test_import_is_audited_with_its_author(hotel):
    import_file(hotel, BUTTER)

    [entry] = hotel.admin.get("/audit-entries", topic="prices")["items"]
    assert (entry["action"], entry["authorName"]) == ("priceListImported", "Admin")


def test_job_reports_each_stage(hotel, monkeypatch):
    import_id = start_import(hotel, BUTTER)
    statuses = [get_job(hotel, import_id)["status"]]

    def record_status_before(module, name):
        original = getattr(module, name)

        def record_status(*arguments, **options):
            statuses.append(get_job(hotel, import_id)["status"])
            return original(*arguments, **options)

        monkeypatch.setattr(module, name, record_status)

    record_status_before(tasks, "parse_file")
    record_status_before(tasks, "plan_import")
    record_status_before(staging, "apply_staged_plan")
    tasks.run_import_job(import_id)

    assert [*statuses, get_job(hotel, import_id)["status"]] == [
        "queued",
        "reading",
        "comparing",
        "saving",
        "completed",
    ]


def raise_connection_error(*_arguments):
    raise ConnectionError


def test_failure_in_the_last_statement_saves_nothing(hotel, monkeypatch):
    monkeypatch.setattr(staging, "insert_barcodes", raise_connection_error)

    with pytest.raises(ConnectionError):
        import_file(hotel, BUTTER)

    assert hotel.admin.list_items("/articles") == []


def test_sweep_repeats_a_job_whose_worker_was_lost(hotel, monkeypatch):
    import_id = start_import(hotel, BUTTER)
    tasks.claim_job(import_id)
    queued_ids = []
    monkeypatch.setattr(tasks, "enqueue_task", lambda _name, queued_id: queued_ids.append(queued_id))

    with time_machine.travel(get_current_time() + timedelta(minutes=4)):
        tasks.sweep_imports()
        tasks.run_import_job(import_id)

    assert (str(import_id) in queued_ids, get_job(hotel, import_id)["status"]) == (True, "completed")


def test_running_job_is_not_claimed_twice(hotel):
    import_id = start_import(hotel, BUTTER)
    tasks.claim_job(import_id)

    assert tasks.claim_job(import_id) is None


def test_job_that_keeps_losing_its_worker_fails(hotel):
    import_id = start_import(hotel, BUTTER)

    for attempt_index in range(3):
        with time_machine.travel(get_current_time() + timedelta(minutes=4 * attempt_index)):
            tasks.claim_job(import_id)
    with time_machine.travel(get_current_time() + timedelta(minutes=12)):
        tasks.run_import_job(import_id)

    assert get_job(hotel, import_id)["error"]["code"] == "price_list_import_interrupted"


def test_failed_job_can_be_started_with_other_settings(hotel):
    failed_job = import_file(hotel, "SKU;Name;Price\n1;Caviar;1,250")

    hotel.admin.post(f"{PATH}/{failed_job['id']}/start", {"decimalSeparator": "."})
    tasks.run_import_job(UUID(failed_job["id"]))

    assert failed_job["error"]["code"] == "price_list_number_ambiguous"
    assert list_articles_by_sku(hotel)["1"]["prices"][0]["unitPrice"] == "1250.00"


def test_repeated_start_does_not_queue_a_completed_job(hotel):
    job = import_file(hotel, BUTTER)

    assert hotel.admin.post(f"{PATH}/{job['id']}/start", {})["status"] == "completed"


def test_article_created_during_the_comparison_is_not_duplicated(hotel, monkeypatch):
    stage_plan = staging.stage_plan

    def create_article_first(session, plan):
        if plan.new_articles:
            hotel.create_article(sku="00417")
        stage_plan(session, plan)

    monkeypatch.setattr(staging, "stage_plan", create_article_first)

    assert import_file(hotel, BUTTER)["counts"].items() >= {"new": 0, "changed": 1}.items()


def test_sweep_deletes_an_upload_that_nobody_imported(hotel):
    import_id = UUID(upload_file(hotel, BUTTER)["id"])

    with time_machine.travel(get_current_time() + timedelta(hours=25)):
        tasks.sweep_imports()

    assert not service.get_file_path(UUID(hotel.id), import_id).exists()
    assert get_error_code(hotel.admin.request("GET", f"{PATH}/{import_id}")) == "not_found"


def test_only_an_admin_uploads(hotel, requester):
    assert get_error_code(send_file(requester, hotel.supplier, BUTTER)) == "forbidden"


def test_supplier_of_another_organisation_is_not_found(hotel, other_hotel):
    assert get_error_code(send_file(hotel.admin, other_hotel.supplier, BUTTER)) == "not_found"


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/preview"), ("POST", "/start")])
def test_import_is_closed_to_other_roles_and_organisations(hotel, other_hotel, requester, method, suffix):
    path = f"{PATH}/{upload_file(hotel, BUTTER)['id']}{suffix}"

    codes = [get_error_code(actor.request(method, path, {})) for actor in (requester, other_hotel.admin)]

    assert codes == ["forbidden", "not_found"]


def test_statement_count_does_not_depend_on_the_row_count(hotel, other_hotel):
    def count_statements(target_hotel, row_count):
        import_id = start_import(target_hotel, create_long_list(row_count))
        statements = []

        def record_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(get_engine(), "before_cursor_execute", record_statement)
        tasks.run_import_job(import_id)
        event.remove(get_engine(), "before_cursor_execute", record_statement)
        return len(statements)

    assert count_statements(hotel, 2) == count_statements(other_hotel, 500) > 0


@pytest.mark.parametrize(
    ("module", "step_name"), [(tasks, "parse_file"), (tasks, "plan_import"), (staging, "stage_plan")]
)
def test_sync_lock_is_free_until_the_plan_is_staged(hotel, requester, monkeypatch, module, step_name):
    order = hotel.build_order((hotel.create_article(), "1"))
    run_step = getattr(module, step_name)
    status_codes = []

    def run_step_and_submit_order(*arguments, **options):
        result = run_step(*arguments, **options)
        status_codes.append(requester.request("POST", "/orders", order).status_code)
        return result

    monkeypatch.setattr(module, step_name, run_step_and_submit_order)

    assert import_file(hotel, BUTTER)["status"] == "completed"
    assert status_codes == [201]


def push_until_answered(actor, change):
    """Repeat `change` after each 503, as the phone does."""
    body = {"schemaVersion": 1, "changes": [change]}
    while (response := actor.request("POST", "/changes", body)).status_code == 503:
        pass
    get_success(response)


def test_orders_succeed_during_an_import_of_50000_rows(hotel, requester):
    article = hotel.create_article()
    import_id = start_import(hotel, create_long_list(50_000))
    order_ids = []

    with ThreadPoolExecutor(1) as executor:
        job = executor.submit(tasks.run_import_job, import_id)
        while wait([job], timeout=ORDER_INTERVAL_SECONDS).not_done or not order_ids:
            change = build_change("order", hotel.build_order((article, "1")))
            push_until_answered(requester, change)
            order_ids.append(change["docId"])
        job.result()

    assert sorted(order["id"] for order in requester.list_items("/orders")) == sorted(order_ids)
    assert get_job(hotel, import_id)["counts"]["new"] == 50_000
