import json
from pathlib import Path

import pytest

CASES_DIRECTORY = Path(__file__).parents[2] / "rule-cases"


def parametrize_cases(file_name):
    """Run a test once per case of a file that the app's tests read too."""
    cases = json.loads((CASES_DIRECTORY / f"{file_name}.json").read_text())
    return pytest.mark.parametrize("case", cases, ids=[case["name"] for case in cases])
