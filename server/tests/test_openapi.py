import json

from dev.export_openapi import OPENAPI_PATH, render_openapi


def get_operations():
    paths = json.loads(render_openapi())["paths"]
    return {
        f"{method.upper()} {path}": operation
        for path, operations in paths.items()
        for method, operation in operations.items()
    }


def test_committed_document_is_current():
    assert OPENAPI_PATH.read_text() == render_openapi(), "Run python -m dev.export_openapi"


def test_production_operations_are_exactly_the_contract():
    assert {name: operation["operationId"] for name, operation in get_operations().items()} == {
        "POST /auth/request-code": "requestCode",
        "POST /auth/verify": "verifyCode",
        "POST /auth/signout": "signOut",
        "DELETE /account": "deleteAccount",
        "GET /entitlement": "getEntitlement",
        "POST /entitlement/restore": "restoreEntitlement",
        "GET /health": "getHealth",
    }


def test_every_declared_error_is_an_error_response():
    references = {
        response["content"]["application/json"]["schema"]["$ref"]
        for operation in get_operations().values()
        for status, response in operation["responses"].items()
        if int(status) >= 400
    }

    assert references == {"#/components/schemas/ErrorResponse"}
