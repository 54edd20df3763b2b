"""The installed wheel and the production processes, with no fake."""

import re
from contextlib import ExitStack
from datetime import UTC, datetime, timedelta
from types import SimpleNamespace
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
import requests

from dev.database import create_temporary_database
from dev.settings import DevSettings
from dev.state import DevState
from lullwing.adapters.file_store import DirectoryStore, open_file_store
from lullwing.settings import Settings
from lullwing.tasks.celery_app import QUEUE_BY_MODULE
from tests.support.accounts import EMAIL
from tests.support.bucket import DUMMY_CREDENTIALS, create_bucket, run_bucket_server
from tests.support.deployment import (
    SERVER_DIRECTORY,
    Installation,
    read_python_commands,
    read_section,
)
from tests.support.model_runs import write_synthetic_run
from tests.support.observation_files import (
    build_coords,
    build_report_xml,
    build_sigmet,
    write_reports,
    write_sigmets,
)
from tests.support.polling import wait_until
from tests.support.smtp import LOOPBACK_HOST, find_free_port, run_smtp_server

NOW = datetime.now(UTC)
RUN_AT = NOW.replace(minute=0, second=0, microsecond=0) - timedelta(hours=6 + NOW.hour % 6)
FORECAST_HOURS = (6, 12, 18)
STATIC_DIRECTORY = SERVER_DIRECTORY / "lullwing" / "static"


def upload_inputs(directory, store_url):
    """Upload a model run, and one report and one advisory between KUL and SGN."""
    write_synthetic_run(directory, RUN_AT, FORECAST_HOURS)
    write_reports(directory, build_report_xml(observed_at=NOW, latitude=6.8, longitude=104.2))
    coords = build_coords((103, 6), (105, 6), (105, 8), (103, 8))
    valid_until = int((NOW + timedelta(hours=6)).timestamp())
    write_sigmets(directory, build_sigmet(NOW, coords=coords, validTimeTo=valid_until))
    store = open_file_store(store_url)
    for key in DirectoryStore(directory).list_keys():
        store.upload_file(directory / key, key)


def build_leg_input():
    departure = (NOW + timedelta(hours=1)).astimezone(ZoneInfo("Asia/Kuala_Lumpur"))
    arrival = (NOW + timedelta(hours=3)).astimezone(ZoneInfo("Asia/Ho_Chi_Minh"))
    times = {"departureTime": f"{departure:%H:%M}", "arrivalTime": f"{arrival:%H:%M}"}
    schedule = {"date": f"{departure:%F}", "cruiseFl": 350, **times}
    return {"kind": "manual", "origin": "KUL", "destination": "SGN", "schedule": schedule}


def read_health_status(url, processes):
    assert [process.args for process in processes if process.poll() is not None] == []
    try:
        return requests.get(f"{url}/health").json()["status"]
    except requests.ConnectionError:
        return None


@pytest.fixture(scope="module")
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture(scope="module")
def weather_variables(tmp_path_factory):
    with run_bucket_server() as endpoint_url:
        bucket_url, query = f"s3://{create_bucket(endpoint_url)}", f"endpoint_url={endpoint_url}"
        upload_inputs(tmp_path_factory.mktemp("input"), f"{bucket_url}/input?{query}")
        yield DUMMY_CREDENTIALS | {
            "AWS_EC2_METADATA_DISABLED": "true",
            "WEATHER_INPUT_URL": f"{bucket_url}/input?{query}",
            "OBSERVATION_INPUT_URL": f"{bucket_url}/input?{query}",
            "WEATHER_DERIVED_URL": f"{bucket_url}/derived?{query}",
            "WEATHER_HORIZON_HOURS": str(FORECAST_HOURS[-1]),
        }


@pytest.fixture(scope="module")
def variables(smtp_server, weather_variables):
    settings = DevSettings(redis_key_prefix=f"lullwing_test_{uuid4().hex}")
    address = f"{LOOPBACK_HOST}:{find_free_port()}"
    with create_temporary_database(settings.database_url) as database_url:
        yield weather_variables | {
            "GUNICORN_CMD_ARGS": f"--bind {address}",
            "DATABASE_URL": database_url,
            "REDIS_URL": settings.redis_url,
            "REDIS_KEY_PREFIX": settings.redis_key_prefix,
            "SECRET_KEY": uuid4().hex,
            "PUBLIC_URL": f"http://{address}",
            "MAIL_SERVER": LOOPBACK_HOST,
            "MAIL_PORT": str(smtp_server.port),
            "MAIL_SECURITY": "none",
            "MAIL_SENDER": settings.mail_sender,
        }
    DevState(settings).delete_all_keys()


@pytest.fixture(scope="module")
def installation(tmp_path_factory, variables):
    installation = Installation(tmp_path_factory.mktemp("installation"), variables)
    installation.install_wheel()
    installation.run_section("Migrate")
    return installation


@pytest.fixture(scope="module")
def url(installation, variables):
    with ExitStack() as stack:
        commands = read_python_commands("Processes")
        processes = [stack.enter_context(installation.run_process(line)) for line in commands]
        wait_until(lambda: read_health_status(variables["PUBLIC_URL"], processes) == "ok")
        yield variables["PUBLIC_URL"]


@pytest.fixture(scope="module")
def user(url, smtp_server):
    requests.post(f"{url}/auth/codes", json={"email": EMAIL}).raise_for_status()
    text = smtp_server.handler.parse_last_message().get_body(["plain"]).get_content()
    credentials = {"email": EMAIL, "code": re.search(r"\b\d{6}\b", text)[0]}
    token = requests.post(f"{url}/auth/session", json=credentials).json()["token"]
    return SimpleNamespace(token=token, headers={"Authorization": f"Bearer {token}"}, **credentials)


@pytest.fixture(scope="module")
def detail(url, user):
    body = {"leg": build_leg_input()}
    return requests.post(f"{url}/flights", json=body, headers=user.headers).json()["detail"]


@pytest.fixture(scope="module")
def page_url(url, user, detail):
    share_url = f"{url}/flights/{detail['flight']['id']}/share"
    return requests.post(share_url, headers=user.headers).json()["url"]


def test_page_lists_every_setting():
    documented_names = set(re.findall(r"`([A-Z_]+)`", read_section("Settings")))

    assert {name.upper() for name in Settings.model_fields} <= documented_names


def test_page_starts_one_worker_per_queue():
    queues = re.findall(r"--queues (\S+)", read_section("Processes"))

    assert sorted(queues) == sorted(set(QUEUE_BY_MODULE.values()))


def test_installation_has_no_dev_package(installation):
    assert "No module named 'dev'" in installation.run_command("python -c 'import dev'").stderr


def test_entered_flight_gets_a_forecast_from_the_ingested_run(detail):
    forecast = detail["forecast"]

    assert datetime.fromisoformat(forecast["modelRunAt"]) == RUN_AT
    assert forecast["segments"] != []
    assert forecast["coverageGaps"] == []


def test_forecast_has_the_polled_observations(detail):
    forecast = detail["forecast"]

    assert [report["intensity"] for report in forecast["pilotReports"]] == ["moderate"]
    assert [advisory["minDistanceKm"] for advisory in forecast["stormAdvisories"]] == [0]


def test_shared_page_shows_the_flight(page_url):
    assert "Kuala Lumpur" in requests.get(page_url).text


def test_every_static_file_is_served(url):
    store = DirectoryStore(STATIC_DIRECTORY)

    served_files = {key: requests.get(f"{url}/static/{key}").content for key in store.list_keys()}

    assert "live/page.js" in served_files
    assert [key for key, data in served_files.items() if data != store.read_bytes(key)] == []


def test_log_has_info_records_and_no_secret(installation, user, page_url):
    secrets = [user.email, user.code, user.token, page_url.rpartition("/")[2]]

    log_text = installation.log_path.read_text()

    assert re.search(r"INFO lullwing\.\S+ model run \S+ is published", log_text)
    assert [secret for secret in secrets if re.search(rf"\b{secret}\b", log_text)] == []
