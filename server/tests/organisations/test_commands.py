import subprocess
import sys
from pathlib import Path

from tests.factories import create_email

PURSER = Path(sys.executable).parent / "purser"


def run_create_organisation(time_zone):
    options = ["--name", "Harbour", "--currency", "aud", "--time-zone", time_zone, "--default-tax-rate", "10"]
    command = [PURSER, "create-organisation", *options, "--admin-email", create_email()]
    return subprocess.run(command, capture_output=True, text=True)


def test_create_organisation_prints_its_id(environment):
    assert len(run_create_organisation("Australia/Sydney").stdout.strip()) == 36


def test_create_organisation_names_an_unknown_time_zone(environment):
    result = run_create_organisation("Sydney")

    assert result.stderr.startswith(
        "Error: Invalid input: time_zone: Value error, 'Sydney' is not an IANA time zone"
    )
