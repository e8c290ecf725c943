"""Sends valid and invalid requests generated from the OpenAPI file.

FUZZ_EXAMPLE_COUNT makes the run longer, and FUZZ_SEED selects other requests.
"""

import os
from functools import partial
from itertools import chain, cycle, islice
from pathlib import Path
from random import Random

import hypothesis
import pytest
import schemathesis
from schemathesis import GenerationMode

from tests.release.records import create_records, substitute_real_values
from tests.support.linked_services import serve_fitness_platform
from tests.support.sessions import build_points

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "6"))
SEED = os.environ.get("FUZZ_SEED", "0")
MAX_RETRY_COUNT = 300
SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
# A generated Authorization header would replace the rider's.
SCHEMA.config.generation.update(with_security_parameters=False)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


def draw_cases(strategy):
    """Return up to EXAMPLE_COUNT cases, the same in every run with one SEED."""
    cases = []

    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.seed(SEED)
    @hypothesis.given(strategy)
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def align_column_lengths(case):
    """The OpenAPI file cannot state that the columns of a point batch have one length."""
    if case.operation.definition.raw["operationId"] == "uploadPointBatch" and isinstance(case.body, dict):
        case.body = {name: case.body[name][:1] or default for name, default in build_points(1).items()}
    return case


def send_case(case, *, rider, values_by_name, random):
    """Send a copy of `case` with real values in it, and return the status. Fail on a server error."""
    parts = {
        name: substitute_real_values(getattr(case, name), values_by_name, random)
        for name in ("path_parameters", "query", "body")
    }
    case = case.operation.Case(media_type=case.media_type, **parts)
    status = case.call(session=rider, app=rider.application).status_code
    assert status < 500, case.as_curl_command()
    return status


@pytest.fixture(autouse=True)
def platform(settings):
    with serve_fitness_platform(settings):
        yield


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_requests_reach_the_operation_without_a_server_error(app, settings, operation):
    SCHEMA.app, settings.rate_limits_enabled = app, False
    rider, values_by_name = create_records(app)
    send_request = partial(send_case, rider=rider, values_by_name=values_by_name, random=Random(operation.label + SEED))
    valid_strategy = operation.as_strategy(GenerationMode.POSITIVE)
    valid_cases = draw_cases(valid_strategy.map(align_column_lengths))
    # An operation without input has no invalid case.
    mixed_cases = draw_cases(operation.as_strategy(GenerationMode.NEGATIVE) | valid_strategy)

    statuses = [send_request(case) for case in valid_cases + mixed_cases]
    # Only some combinations of the real values fit together.
    further_statuses = map(send_request, islice(cycle(valid_cases), MAX_RETRY_COUNT))

    assert any(status < 300 for status in chain(statuses, further_statuses)), statuses
