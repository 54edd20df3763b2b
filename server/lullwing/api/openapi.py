"""Builds the OpenAPI document from the endpoint declarations. Run as a module to print it."""

import json
import re
from inspect import getdoc
from typing import Any

from apispec import APISpec
from flask import Flask
from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from werkzeug.routing import Rule

from lullwing.api.blueprints import register_blueprints
from lullwing.api.endpoint import Access, EndpointDefinition, get_endpoint_definition
from lullwing.api.errors import ErrorResponse
from lullwing.api.shared_rules import SHARED_RULES

type JsonObject = dict[str, Any]

API_VERSION = "1.0.0"
PATH_PARAMETER_PATTERN = re.compile(r"<(?:\w+:)?(\w+)>")
IMPLICIT_METHODS = {"HEAD", "OPTIONS"}


def _build_schema(spec: APISpec, model: type[BaseModel]) -> JsonObject:
    """Return the JSON schema of `model`, and register the schemas that it references."""
    schema = model.model_json_schema(ref_template="#/components/schemas/{model}")
    spec.components.schemas.update(schema.pop("$defs", {}))
    return schema


def _build_content(spec: APISpec, model: type[BaseModel]) -> JsonObject:
    spec.components.schemas[model.__name__] = _build_schema(spec, model)
    return {"content": {"application/json": {"schema": model.__name__}}}


def _build_parameters(spec: APISpec, rule: Rule, endpoint: EndpointDefinition) -> list[JsonObject]:
    parameters: list[JsonObject] = [
        {"name": to_camel(name), "in": "path", "required": True, "schema": {"type": "string"}}
        for name in sorted(rule.arguments)
    ]
    if endpoint.query_model:
        query_schema = _build_schema(spec, endpoint.query_model)
        required_names = query_schema.get("required", [])
        parameters += [
            {"name": name, "in": "query", "required": name in required_names, "schema": schema}
            for name, schema in query_schema["properties"].items()
        ]
    return parameters


def _build_operation(spec: APISpec, rule: Rule, endpoint: EndpointDefinition) -> JsonObject:
    responses = {"default": {"description": "Error", **_build_content(spec, ErrorResponse)}}
    if endpoint.response_model:
        responses["200"] = {"description": "OK", **_build_content(spec, endpoint.response_model)}
    else:
        responses["204"] = {"description": "No content"}
    blueprint_name, view_name = rule.endpoint.split(".")
    operation: JsonObject = {
        "operationId": to_camel(view_name),
        "tags": [blueprint_name],
        "security": [{"bearerToken": []}] if endpoint.access is Access.TOKEN else [],
        "parameters": _build_parameters(spec, rule, endpoint),
        "responses": responses,
    }
    if endpoint.body_model:
        operation["requestBody"] = {"required": True, **_build_content(spec, endpoint.body_model)}
    return operation


def build_openapi_document() -> JsonObject:
    app = Flask(__name__)
    register_blueprints(app)
    spec = APISpec(title="Lullwing API", version=API_VERSION, openapi_version="3.1.0")
    spec.components.security_scheme("bearerToken", {"type": "http", "scheme": "bearer"})
    for rule in app.url_map.iter_rules():
        view = app.view_functions[rule.endpoint]
        endpoint = get_endpoint_definition(view)
        if endpoint is None:
            continue
        operation = {"summary": getdoc(view), **_build_operation(spec, rule, endpoint)}
        (method,) = (rule.methods or set()) - IMPLICIT_METHODS
        path = PATH_PARAMETER_PATTERN.sub(lambda match: f"{{{to_camel(match[1])}}}", rule.rule)
        spec.path(path=path, operations={method.lower(): operation})
    return {**spec.to_dict(), "x-shared-rules": SHARED_RULES}


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2, sort_keys=True))
