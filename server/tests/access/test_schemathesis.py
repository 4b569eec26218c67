"""Generated valid and invalid requests never cause a 5xx."""

import json
import os

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from schemathesis import GenerationMode

from tests.access.operations import OPENAPI_DOCUMENT, OPERATIONS, UUID_PATTERN, Request, list_requests

SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
# Setting it also draws new examples in each run.
EXAMPLE_COUNT = os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT")


def copy_references(generated, valid):
    """Return `generated` with the ids of `valid`, so that a request gets past the lookup of its records."""
    if isinstance(generated, dict) and isinstance(valid, dict):
        return {name: copy_references(value, valid.get(name)) for name, value in generated.items()}
    if isinstance(generated, list) and isinstance(valid, list) and valid:
        return [copy_references(value, valid[index % len(valid)]) for index, value in enumerate(generated)]
    is_reference = isinstance(generated, str) and isinstance(valid, str) and UUID_PATTERN.search(valid)
    return valid if is_reference else generated


def send_case(actor, case, valid_request):
    case.path_parameters = copy_references(case.path_parameters, {"id": valid_request.id})
    case.query = copy_references(case.query, valid_request.query)
    case.body = copy_references(case.body, valid_request.body)
    options = case.as_transport_kwargs(base_url=str(actor.client.base_url))
    headers = {"Authorization": f"Bearer {actor.access_token}", "X-Organisation-Id": actor.org_id}
    if "json" in options:
        # `json.dumps` escapes lone surrogates, which the client's own encoder refuses.
        body = {
            "content": json.dumps(options["json"]),
            "headers": headers | {"Content-Type": "application/json"},
        }
    else:
        body = {"files": options.get("files"), "headers": headers}
    return actor.client.request(options["method"], options["url"], params=options["params"], **body)


@pytest.mark.parametrize("operation", OPERATIONS)
def test_no_request_causes_a_server_error(scenario, operation):
    method, path = operation.split()
    valid_request = list_requests(scenario).get(operation, Request("admin"))
    actor = scenario.members[valid_request.roles.split()[0]]
    valid_cases, invalid_cases = (
        SCHEMA[path][method].as_strategy(generation_mode=mode) for mode in GenerationMode
    )

    @settings(
        max_examples=int(EXAMPLE_COUNT or 12),
        derandomize=EXAMPLE_COUNT is None,
        deadline=None,
        database=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(valid_cases | invalid_cases)
    def check_case(case):
        response = send_case(actor, case, valid_request)
        assert response.status_code < 500, response.text

    check_case()
