from datetime import UTC, datetime, timedelta

import pytest
from click.testing import CliRunner

from pegwise.cli import cli
from tests.support.api import EMAIL

FREE = {"tier": "free", "period": "lifetime", "expiresAt": None}
SVIP = {"tier": "svip", "period": "lifetime", "expiresAt": None}


@pytest.fixture
def grant_entitlement(database_url):
    runner = CliRunner(env={"DATABASE_URL": database_url})
    return lambda arguments: runner.invoke(cli, f"grant-entitlement {arguments}")


def test_grant_applies_to_the_named_account_only(device, other_account_device, grant_entitlement):
    grant_entitlement(f"{EMAIL.upper()} --tier svip --period lifetime")

    assert device.get_entitlement() == SVIP
    assert other_account_device.get_entitlement() == FREE


def test_grant_by_user_id_expires_after_its_period(device, grant_entitlement):
    grant_entitlement(f"{device.user_id} --tier vip --period month")

    expires_at = datetime.fromisoformat(device.get_entitlement()["expiresAt"])

    assert timedelta(days=30) < expires_at - datetime.now(UTC) <= timedelta(days=31)


def test_grant_replaces_the_previous_entitlement(device, grant_entitlement):
    grant_entitlement(f"{EMAIL} --tier vip --period year --expires-at 2020-01-31")
    assert device.get_entitlement()["expiresAt"] == "2020-01-31T00:00:00.000Z"

    grant_entitlement(f"{EMAIL} --tier svip --period lifetime")
    assert device.get_entitlement() == SVIP


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        ("unknown@example.com --tier vip --period year", "No account has"),
        (f"{EMAIL} --tier vip --period lifetime --expires-at 2030-01-01", "cannot be combined"),
    ],
)
def test_invalid_grant_changes_nothing(device, grant_entitlement, arguments, expected_message):
    result = grant_entitlement(arguments)

    assert result.exit_code != 0
    assert expected_message in result.stderr
    assert device.get_entitlement() == FREE


def test_client_cannot_set_its_entitlement_in_production(device):
    assert device.request("PUT", "/dev/entitlement", json=SVIP).status_code == 404
    assert device.request("PUT", "/entitlement", json=SVIP).status_code == 405
    assert device.get_entitlement() == FREE
