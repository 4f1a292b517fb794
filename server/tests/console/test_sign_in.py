from uuid import UUID

import pytest
from flask import Flask

from dev.sandbox.agents import AGENT_EMAIL, AGENT_PASSWORD
from tests.support.builders import build_cardholder
from tests.support.console import ConsoleBrowser
from tests.support.tickets import open_ticket
from zumrud.console.setup import register_console
from zumrud.settings import get_settings

QUEUE_PATH = "/console/"
SIGN_IN_PATH = "/console/sign-in"


def run_create_command(app, email="nigar@zumrud.example", password="a long passphrase"):
    arguments = ["agents", "create", email, "--name", "Nigar"]
    return app.test_cli_runner().invoke(args=arguments, input=f"{password}\n{password}\n")


@pytest.mark.parametrize("path", [QUEUE_PATH, f"/console/tickets/{UUID(int=1)}"])
def test_page_needs_a_signed_in_agent(browser, path):
    assert browser.get(path).request.path == SIGN_IN_PATH


def test_app_session_does_not_open_the_console():
    assert build_cardholder().client.get(QUEUE_PATH).location == SIGN_IN_PATH


def test_agent_cookie_does_not_open_the_api(agent_browser):
    assert agent_browser.get("/support/tickets").status_code == 401


def test_email_is_accepted_in_any_case_with_spaces(browser):
    assert browser.sign_in(email=f" {AGENT_EMAIL.upper()} ").request.path == QUEUE_PATH


@pytest.mark.parametrize(
    "credentials", [{"password": "wrong"}, {"email": "nobody@zumrud.example"}, {"email": "a\x00b"}]
)
def test_wrong_credentials_get_one_answer(browser, credentials):
    assert "The email or the password is wrong." in browser.sign_in(**credentials).text


def test_sign_in_without_a_csrf_token_is_refused(browser):
    response = browser.post(SIGN_IN_PATH, email=AGENT_EMAIL, password=AGENT_PASSWORD)

    assert (response.status_code, response.request.path) == (400, SIGN_IN_PATH)


def test_right_password_is_refused_after_five_wrong_ones(browser):
    wrong_statuses = {browser.sign_in(password="wrong").status_code for _ in range(5)}

    response = browser.sign_in()

    assert (wrong_statuses, response.status_code) == ({400}, 429)


def test_sign_in_continues_to_the_linked_ticket(browser):
    ticket_path = f"/console/tickets/{open_ticket(build_cardholder().client)['id']}"
    sign_in_path = browser.get(ticket_path).request.full_path

    assert browser.sign_in(path=sign_in_path).request.path == ticket_path


def test_sign_out_ends_a_copy_of_the_cookie(app, agent_browser):
    cookie = agent_browser.client.get_cookie("zumrud_console", path="/console")
    other_browser = ConsoleBrowser(app)
    other_browser.client.set_cookie(cookie.key, cookie.value, path="/console")

    agent_browser.post("/console/sign-out", **agent_browser.read_hidden_fields(QUEUE_PATH))

    assert other_browser.get(QUEUE_PATH).request.path == SIGN_IN_PATH


def test_cookie_is_hidden_from_scripts_and_cross_site_forms(agent_browser):
    cookie = agent_browser.client.get_cookie("zumrud_console", path="/console")

    assert (cookie.http_only, cookie.same_site) == (True, "Lax")


def test_cookie_is_secure_behind_https():
    app = Flask(__name__, static_folder=None)
    app.extensions["settings"] = get_settings().model_copy(
        update={"public_url": "https://zumrud.example"}
    )

    register_console(app)

    assert app.config["SESSION_COOKIE_SECURE"]


def test_pages_cannot_be_framed_or_cached(browser):
    headers = browser.get(SIGN_IN_PATH).headers

    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]
    assert headers["Cache-Control"] == "no-store"


def test_created_agent_can_sign_in(app, browser):
    run_create_command(app)

    assert browser.sign_in("nigar@zumrud.example", "a long passphrase").request.path == QUEUE_PATH


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        ({"password": "x" * 11}, "password: Shorter than minimum length 12."),
        ({"email": "nigar"}, "email: Not a valid email address."),
        ({"email": AGENT_EMAIL.upper()}, "An agent already has email"),
    ],
)
@pytest.mark.usefixtures("browser")
def test_create_command_refuses_bad_input(app, arguments, expected_message):
    assert expected_message in run_create_command(app, **arguments).output


def test_deleted_agent_is_signed_out(app, agent_browser):
    app.test_cli_runner().invoke(args=["agents", "delete", AGENT_EMAIL])

    assert agent_browser.get(QUEUE_PATH).request.path == SIGN_IN_PATH
