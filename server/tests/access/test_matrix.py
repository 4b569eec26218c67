"""Each operation of the OpenAPI file and each change type, against each kind of caller.

A new route or change type fails here until `operations.py` has its row.
"""

import json
from copy import copy
from dataclasses import replace

import pytest

from purser.sync.registry import CHANGE_TYPES
from purser.sync.rest import build_path
from tests.access.operations import NEW_ID, OPERATIONS, PUBLIC_PATH_PREFIXES, UUID_PATTERN, list_requests
from tests.access.scenario import ROLES
from tests.factories import build_change

REFUSALS = {403, 404}

PRIVATE_OPERATIONS = [name for name in OPERATIONS if not name.split()[1].startswith(PUBLIC_PATH_PREFIXES)]
REST_TEMPLATES = {"create": "POST {}", "update": "PUT {}/{{id}}", "delete": "DELETE {}/{{id}}"}
CHANGE_KEYS = {REST_TEMPLATES[op].format(build_path(entity)): (entity, op) for entity, op in CHANGE_TYPES}
# These concern the user in no organisation.
USER_PATH_PREFIXES = ("/me/", "/time-zones")
# `POST /changes` is covered per change type.
REST_OPERATIONS = [
    name for name in PRIVATE_OPERATIONS if not name.split()[1].startswith((*USER_PATH_PREFIXES, "/changes"))
]


def send_rest(actor, operation, request):
    method, path = operation.split()
    files = {"file": request.file} if request.file else None
    response = actor.request(
        method, path.format(id=request.id), request.body, params=request.query, files=files
    )
    return response.status_code, response.text


def send_change(actor, operation, request):
    entity, op = CHANGE_KEYS[operation]
    change = build_change(entity, request.body, op, docId=request.id or NEW_ID)
    response = actor.request("POST", "/changes", {"schemaVersion": 1, "changes": [change]})
    error = response.json()["results"][0]["error"] if response.is_success else None
    return (error["status"] if error else response.status_code), response.text


each_operation = pytest.mark.parametrize(
    ("operation", "send"),
    [pytest.param(name, send_rest, id=name) for name in REST_OPERATIONS]
    + [pytest.param(name, send_change, id="/".join(key)) for name, key in CHANGE_KEYS.items()],
)


def list_leaked_ids(text, secret_ids, request):
    """An error may repeat an id that the request itself named."""
    return sorted((set(UUID_PATTERN.findall(text)) & secret_ids) - set(UUID_PATTERN.findall(repr(request))))


def list_mixed_requests(request, foreign_request):
    """Return `request` once per id in it, with that id replaced by its counterpart in `foreign_request`."""
    text, foreign_text = (
        json.dumps([entry.id, entry.body, entry.query]) for entry in (request, foreign_request)
    )
    mixed_values = [
        json.loads(text[: match.start()] + foreign_id + text[match.end() :])
        for match, foreign_id in zip(
            UUID_PATTERN.finditer(text), UUID_PATTERN.findall(foreign_text), strict=True
        )
        if match[0] != foreign_id
    ]
    return [replace(request, id=doc_id, body=body, query=query) for doc_id, body, query in mixed_values]


def test_the_matrix_has_exactly_the_operations_of_the_api(scenario):
    assert sorted(list_requests(scenario)) == sorted(REST_OPERATIONS)


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS)
def test_a_request_without_a_token_is_refused(client, operation):
    method, path = operation.split()

    assert client.request(method, path.format(id=NEW_ID), json={}).status_code == 401


@each_operation
def test_only_the_listed_roles_succeed(scenario, operation, send):
    request = list_requests(scenario)[operation]

    statuses = {role: send(scenario.members[role], operation, request)[0] for role in ROLES}

    outcomes = {
        role: "allowed" if status < 300 else "refused" if status in REFUSALS else status
        for role, status in statuses.items()
    }
    assert outcomes == {role: "allowed" if role in request.roles.split() else "refused" for role in ROLES}


@each_operation
def test_a_deactivated_member_is_refused(scenario, operation, send):
    status, text = send(scenario.deactivated_member, operation, list_requests(scenario)[operation])

    assert (status, json.loads(text)["code"]) == (403, "not_a_member")


@each_operation
def test_a_member_of_another_organisation_is_refused(scenario, foreign_scenario, operation, send):
    outsider = copy(foreign_scenario.hotel.admin)
    outsider.org_id = scenario.hotel.id

    status, text = send(outsider, operation, list_requests(scenario)[operation])

    assert (status, json.loads(text)["code"]) == (403, "not_a_member")


@each_operation
@pytest.mark.parametrize("member_name", ["remote_member", "competitor"])
def test_another_location_or_supplier_reaches_none_of_the_documents(scenario, member_name, operation, send):
    request = list_requests(scenario)[operation]

    status, text = send(getattr(scenario, member_name), operation, request)

    assert list_leaked_ids(text, scenario.located_ids, request) == []
    assert status in REFUSALS or not request.is_located


@each_operation
def test_an_id_of_another_organisation_is_refused_or_matches_nothing(
    scenario, foreign_scenario, operation, send
):
    request = list_requests(scenario)[operation]
    actor = scenario.members[request.roles.split()[0]]

    for mixed_request in list_mixed_requests(request, list_requests(foreign_scenario)[operation]):
        status, text = send(actor, operation, mixed_request)

        is_filter = operation.startswith("GET") and request.id is None
        assert 400 <= status < 500 or (status < 300 and (is_filter or request.ignores_unknown_ids)), (
            mixed_request
        )
        assert list_leaked_ids(text, foreign_scenario.ids, mixed_request) == []
