import json

import pytest

from tests.support.api import EMAIL, get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def create_body(byte_count):
    return json.dumps({"email": EMAIL}).ljust(byte_count).encode()


def post_body(client, content):
    return client.post("/auth/request-code", content=content, headers=JSON_HEADERS)


@pytest.mark.parametrize("path", ["/missing", "/entitlement/", "/static/missing.css"])
def test_unknown_path_is_not_found(client, path):
    assert get_error(client.get(path)) == (404, "not_found")


def test_wrong_method_is_not_allowed(client):
    assert get_error(client.put("/entitlement")) == (405, "method_not_allowed")


@pytest.mark.parametrize("content", [b"", b"{", b"[]", b"{}", rb'{"email": "\ud800@example.com"}'])
def test_malformed_json_is_an_invalid_request(client, content):
    assert get_error(post_body(client, content)) == (422, "invalid_request")


def test_undecodable_body_is_an_invalid_request(client):
    assert get_error(post_body(client, b'{"email": "\xff"}')) == (400, "invalid_request")


def test_validation_message_names_the_field(api):
    assert api.verify_code("12").json()["message"] == "body.code: must be 6 digits"


def test_accepts_a_body_of_16_kb(client):
    assert post_body(client, create_body(16_384)).status_code == 204


def test_refuses_a_body_over_16_kb(client):
    assert get_error(post_body(client, create_body(16_385))) == (413, "payload_too_large")


def test_refuses_an_oversized_form(client):
    response = client.post("/account/delete", data={"email": "a" * 16_385})

    assert get_error(response) == (413, "payload_too_large")


def test_unexpected_error_reveals_no_detail(api, mailer, monkeypatch):
    monkeypatch.setattr(mailer, "send_mail", lambda mail: 1 / 0)

    response = api.request_code()

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "message": "Internal server error."}
