import pytest
from openapi_spec_validator import OpenAPIV31SpecValidator

from lullwing.api.openapi import build_openapi_document


@pytest.fixture(scope="module")
def document():
    return build_openapi_document()


def get_schema_reference(element):
    return element["content"]["application/json"]["schema"]["$ref"]


def test_document_is_valid_openapi(document):
    assert list(OpenAPIV31SpecValidator(document).iter_errors()) == []


def test_security_follows_the_declared_access(document):
    operations = document["paths"]["/auth/session"]

    assert operations["post"]["security"] == []
    assert operations["delete"]["security"] == [{"bearerToken": []}]


def test_operation_references_its_request_result_and_error_schemas(document):
    operation = document["paths"]["/account"]["patch"]
    responses = operation["responses"]

    assert get_schema_reference(operation["requestBody"]) == "#/components/schemas/AccountChanges"
    assert get_schema_reference(responses["200"]) == "#/components/schemas/Account"
    assert get_schema_reference(responses["default"]) == "#/components/schemas/ErrorResponse"


def test_operation_without_a_result_documents_204(document):
    assert set(document["paths"]["/account"]["delete"]["responses"]) == {"204", "default"}


def test_path_parameter_is_camel_case(document):
    (parameter,) = document["paths"]["/flights/{flightId}"]["delete"]["parameters"]

    assert (parameter["name"], parameter["in"]) == ("flightId", "path")
